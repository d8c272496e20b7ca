import { parseQuery, type SearchQuery } from './query';
import { joinCompact, foldWords } from './words';

export interface LabelPart {
  text: string;
  matched: boolean;
}

interface Span {
  start: number;
  end: number;
}

const WORD = /(\d+|[a-zA-ZÀ-ÖØ-öø-žẞ\u0300-\u036f]+)/;

/** Cuts a label into the words that the query matched and the text between them. */
export function highlight(text: string, query: string): LabelPart[] {
  const parsed = parseQuery(query);
  if (parsed === null) return [{ text, matched: false }];

  const pieces = text.split(WORD).filter((piece) => piece !== '');
  const hits = findHits(joinCompact(pieces.flatMap(foldWords)), parsed);

  const parts: LabelPart[] = [];
  const wordsSoFar: string[] = [];
  for (const piece of pieces) {
    const words = foldWords(piece);
    wordsSoFar.push(...words);

    const folded = joinCompact(words);
    const end = joinCompact(wordsSoFar).length;
    const span = { start: end - folded.length, end };
    const matched = parsed.words.includes(folded) || hits.some((hit) => spansOverlap(hit, span));

    const last = parts.at(-1);
    if (last?.matched === matched) last.text += piece;
    else parts.push({ text: piece, matched });
  }
  return parts;
}

function findHits(label: string, query: SearchQuery): Span[] {
  // A lone letter or a turbine's number is inside many words, so it counts only as a whole word.
  const needles = query.terms
    .filter(({ kind }) => kind !== 'turbineNumber')
    .map(({ prefix, value }) => prefix + value)
    .filter(isMoreThanALetter);

  const hits: Span[] = [];
  for (const needle of needles) {
    for (let start = label.indexOf(needle); start >= 0; start = label.indexOf(needle, start + 1)) {
      hits.push({ start, end: start + needle.length });
    }
  }
  return hits;
}

function isMoreThanALetter(needle: string): boolean {
  return !/^[a-z]$/.test(needle);
}

function spansOverlap(a: Span, b: Span): boolean {
  return Math.max(a.start, b.start) < Math.min(a.end, b.end);
}
