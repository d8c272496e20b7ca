import { htmlEscape } from 'escape-goat';

/** Markup that `html` made. Any other text is escaped on its way in. */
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
