import { htmlEscape } from 'escape-goat';

/** `Html` is trusted markup. The `html` tag inserts it unchanged, and escapes all other text. */
export interface Html {
  markup: string;
}

type Part = Html | Html[] | string | number | null | false;

export function html(literals: TemplateStringsArray, ...parts: Part[]): Html {
  return { markup: String.raw({ raw: literals }, ...parts.map(toMarkup)) };
}

function toMarkup(part: Part): string {
  if (part === null || part === false) return '';
  if (Array.isArray(part)) return part.map(toMarkup).join('');

  return typeof part === 'object' ? part.markup : htmlEscape(String(part));
}
