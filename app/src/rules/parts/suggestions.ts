import type { EarlierPart } from '../../types/part';
import type { LabelPart } from '../search/highlight';
import { foldCompact } from '../search/words';

/** Three rows fit between the field and the keyboard. */
const MAX_SUGGESTIONS = 3;

/** The texts are folded once, so that a keystroke only has to compare them. */
export interface FoldedPart {
  part: EarlierPart;
  folded: string;
}

export function foldParts(parts: EarlierPart[]): FoldedPart[] {
  return parts.map((part) => ({
    part,
    folded: `${foldCompact(part.name)} ${foldCompact(part.articleNumber)}`,
  }));
}

/** A part must contain every typed word. Names that begin with the first word come first. */
export function suggestParts(earlier: FoldedPart[], typed: string): EarlierPart[] {
  const words = typedWords(typed);
  const [firstWord] = words;
  if (firstWord === undefined) return [];

  const matches = earlier.filter(({ folded }) => words.every((word) => folded.includes(word)));
  const leading = matches.filter(({ folded }) => folded.startsWith(firstWord));
  const others = matches.filter(({ folded }) => !folded.startsWith(firstWord));

  return [...leading, ...others].slice(0, MAX_SUGGESTIONS).map(({ part }) => part);
}

/** Cuts a name around the letters that the first typed word matched, also inside a compound. */
export function highlightMatch(name: string, typed: string): LabelPart[] {
  const [word = ''] = typedWords(typed);
  const hasWord = (text: string) => foldCompact(text).includes(word);
  if (word === '' || !hasWord(name)) return [{ text: name, matched: false }];

  // Folding changes a text's length, so the loops look for the shortest piece that has the word.
  let end = 1;
  while (!hasWord(name.slice(0, end))) end++;
  let start = end - 1;
  while (!hasWord(name.slice(start, end))) start--;

  return [
    { text: name.slice(0, start), matched: false },
    { text: name.slice(start, end), matched: true },
    { text: name.slice(end), matched: false },
  ];
}

function typedWords(typed: string): string[] {
  return typed.split(/\s+/).map(foldCompact).filter(Boolean);
}
