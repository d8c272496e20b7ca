import { SHORT_SAINT, shortenSaints } from './saint';
import { manufacturersOfSerial, isFiller, isNumberLabel } from './vocabulary';
import { foldWords, isNumber } from './words';

/** The limits on a query's size are far more than the fields of any turbine hold together. */
const MAX_WORDS = 64;
const MAX_CHARACTERS = 1000;

const REGISTER_PREFIX = 'see';
/** "See" is also German for lake, and every register number goes on with a 9. */
const MIN_DIGITS_AFTER_PREFIX = 3;
/** Serial numbers have up to eight digits, and occur in register numbers by chance. */
const MIN_DIGITS_ALONE = 9;
/** A manufacturer's letter before fewer digits names a type, such as V112. */
const MIN_SERIAL_DIGITS = 4;
/**
 * A grouped number has five digits or more. Fewer are separate numbers, as in "WEA 1 2" or "3.2
 * MW".
 */
const GROUPED_NUMBER = /\d(?:[\s.]*\d){4,}/g;

/** A term is a part of a query that a turbine has to match. Each kind has an example beside it. */
export interface SearchTerm {
  kind:
    | 'word' // Nordfeld
    | 'saint' // St. Wendel
    | 'number' // 100
    | 'turbineNumber' // the 7 of "WEA 7"
    | 'designation' // E-82
    | 'serial' // E 824598
    | 'registerNumber'; // SEE912345678901
  /** The prefix is the word before the value if the two form one term, and is otherwise empty. */
  prefix: string;
  value: string;
  /** The last word may still be being typed, so a number there also matches longer ones. */
  isLast: boolean;
}

export interface SearchQuery {
  /** `words` holds all typed words, including filler words such as "Windpark". */
  words: string[];
  terms: SearchTerm[];
}

/** Returns null for a text that no turbine can match. */
export function parseQuery(text: string): SearchQuery | null {
  if (text.length > MAX_CHARACTERS) return null;

  const words = foldWords(text);
  if (words.length === 0 || words.length > MAX_WORDS) return null;

  return queryOf(words);
}

/** Turns "E 824 598" into "E 824598", and "1.150.846" into "1150846". */
export function joinDigitGroups(text: string): string {
  return text.replace(GROUPED_NUMBER, (groups) => groups.replace(/\D/g, ''));
}

export function queryOf(foldedWords: string[]): SearchQuery {
  const words = shortenSaints(foldedWords);
  const terms = toTerms(words, 0);
  const essential = terms.filter(({ value }) => !isFiller(value));

  return { words, terms: essential.length > 0 ? essential : terms };
}

function toTerms(words: string[], index: number): SearchTerm[] {
  const word = words[index];
  if (word === undefined) return [];

  const next = words[index + 1] ?? '';
  const pairKind = kindOfPair(word, next);
  const term = pairKind
    ? { kind: pairKind, prefix: word, value: next }
    : { kind: kindOfWord(word, words[index - 1] ?? ''), prefix: '', value: word };
  const end = index + (pairKind ? 2 : 1);

  return [{ ...term, isLast: end === words.length }, ...toTerms(words, end)];
}

function kindOfPair(word: string, next: string): SearchTerm['kind'] | null {
  if (isNumber(word) || next === '') return null;
  if (!isNumber(next)) return word === SHORT_SAINT ? 'saint' : null;

  if (word === REGISTER_PREFIX && next.length >= MIN_DIGITS_AFTER_PREFIX) return 'registerNumber';
  if (manufacturersOfSerial(word).length > 0 && next.length >= MIN_SERIAL_DIGITS) return 'serial';
  return word.length === 1 ? 'designation' : null;
}

function kindOfWord(word: string, previous: string): SearchTerm['kind'] {
  if (!isNumber(word)) return 'word';
  if (word.length >= MIN_DIGITS_ALONE) return 'registerNumber';

  return isNumberLabel(previous) && word.length < MIN_SERIAL_DIGITS ? 'turbineNumber' : 'number';
}
