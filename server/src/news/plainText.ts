import { compile } from 'html-to-text';

/** Publishers allow a very short extract. */
const MAX_LENGTH = 200;
/** Some feeds carry whole articles, of which only the start matters. */
const MAX_HTML_LENGTH = 10_000;

/** The pattern matches a "<" that opens no tag, as in the title "P<Pmax". */
const LONE_LESS_THAN = /<(?![^<]*>)/g;
/** Drupal puts the title, the author and a time of day before the text. */
const BYLINE = /\d\d:\d\d\s*$/;

const toText = compile({
  wordwrap: false,
  limits: { maxDepth: 50 },
  selectors: [
    ...['img', 'figure', 'hr', 'h1', 'h2', 'h3', 'h4', 'h5', 'h6'].map((selector) => ({
      selector,
      format: 'skip',
    })),
    { selector: 'a', format: 'inline' },
    // By default, lists and quotations would get bullets and quote marks.
    ...['ul', 'ol', 'li', 'blockquote'].map((selector) => ({
      selector,
      format: 'block',
    })),
  ],
});

/** Returns the first paragraph as one short line. Later ones hold "The post … appeared first on …". */
export function plainText(html = ''): string {
  const text = toText(html.replace(LONE_LESS_THAN, '&lt;').slice(0, MAX_HTML_LENGTH)).trim();
  const paragraph = text.split('\n\n').find((candidate) => !BYLINE.test(candidate)) ?? text;

  return truncate(paragraph.replaceAll(/\s+/g, ' ').trim());
}

function truncate(text: string): string {
  if (text.length <= MAX_LENGTH) return text;

  const wholeWords = text.slice(0, MAX_LENGTH - 1).replace(/ \S*$/, '');
  return `${wholeWords.toWellFormed()}…`;
}
