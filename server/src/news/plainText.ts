import { compile } from 'html-to-text';

/** Publishers allow a very short extract. */
const MAX_LENGTH = 200;
/** Some feeds carry whole articles, of which only the start matters. */
const READ_HTML_LENGTH = 10_000;

const toText = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    ...['img', 'figure', 'hr'].map((selector) => ({ selector, format: 'skip' })),
    { selector: 'a', format: 'inline' },
    // By default these get capitals, bullets and quote marks.
    ...['h1', 'h2', 'h3', 'h4', 'h5', 'h6', 'ul', 'ol', 'li', 'blockquote'].map((selector) => ({
      selector,
      format: 'block',
    })),
  ],
});

/** The first paragraph as one short line. Later ones hold "The post … appeared first on …". */
export function plainText(html = ''): string {
  const [paragraph = ''] = toText(html.slice(0, READ_HTML_LENGTH)).trim().split('\n\n');

  return shortened(paragraph.replaceAll(/\s+/g, ' ').trim());
}

function shortened(text: string): string {
  if (text.length <= MAX_LENGTH) return text;

  const wholeWords = text.slice(0, MAX_LENGTH - 1).replace(/ \S*$/, '');
  return `${wholeWords.toWellFormed()}…`;
}
