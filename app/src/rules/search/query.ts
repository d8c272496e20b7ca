import { foldWords, isNumber } from './words';

/** Far more than the fields of any turbine hold together. */
const MAX_WORDS = 64;

const REGISTER_PREFIX = 'see';
/** "See" is also German for lake, and every register number goes on with a 9. */
const MIN_DIGITS_AFTER_PREFIX = 3;
/** Fewer digits occur in many register numbers by chance. */
const MIN_DIGITS_ALONE = 6;
const SPACED_REGISTER_NUMBER = /\bsee(\s*\d){12}\b/i;

/** Operators write these either way, even within one farm. */
const SYNONYMS = [
  ['wp', 'windpark'],
  ['wea', 'wka'],
];

/** A part of a query that a turbine has to match. A designation is a letter and a number: E-82. */
export interface SearchTerm {
  kind: 'word' | 'designation' | 'registerNumber';
  words: string[];
}

export interface SearchQuery {
  words: string[];
  terms: SearchTerm[];
}

/** Null for a text that no turbine can match. */
export function parseQuery(text: string): SearchQuery | null {
  const words = foldWords(
    text.replace(SPACED_REGISTER_NUMBER, (found) => found.replace(/\s/g, '')),
  );
  if (words.length === 0 || words.length > MAX_WORDS) return null;

  return { words, terms: toTerms(words) };
}

export function spellingsOf(word: string): string[] {
  return SYNONYMS.find((synonyms) => synonyms.includes(word)) ?? [word];
}

function toTerms(words: string[]): SearchTerm[] {
  const [word, next = ''] = words;
  if (word === undefined) return [];

  const term = firstTerm(word, next);
  return [term, ...toTerms(words.slice(term.words.length))];
}

function firstTerm(word: string, next: string): SearchTerm {
  if (isNumber(word)) {
    return { kind: word.length >= MIN_DIGITS_ALONE ? 'registerNumber' : 'word', words: [word] };
  }
  if (word === REGISTER_PREFIX && isNumber(next) && next.length >= MIN_DIGITS_AFTER_PREFIX) {
    return { kind: 'registerNumber', words: [word, next] };
  }
  if (word.length === 1 && isNumber(next)) return { kind: 'designation', words: [word, next] };

  return { kind: 'word', words: [word] };
}
