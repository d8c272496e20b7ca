import { NEARNESS, nearnessAt } from './nearest';
import { FIELD_END } from './rows';
import { anyOf, isInNameOrFarm, isWholeWord, isWordOf, type Bind } from './searchSql';
import { NATURAL_ORDER } from './turbines';
import type { SearchQuery, SearchTerm } from '../../rules/search/query';
import { spellingsOf } from '../../rules/search/vocabulary';
import { compact, spaced } from '../../rules/search/words';

const ON_SITE_M = 10_000;
const NEXT_DOOR_M = 500;

/** The keys of ORDER BY. Each one only breaks the ties of those before it. */
export function rankSql(query: SearchQuery, bind: Bind, hasPosition: boolean): string {
  const isExactName = isExactNameSql(query, bind);
  const lesserMatches = [`(isNoted AND ${isExactName})`, ...lesserKeys(query, bind)]
    .map((key) => `${key} DESC`)
    .join(', ');
  if (!hasPosition) return `${isExactName} DESC, ${lesserMatches}, ${NATURAL_ORDER}`;

  // On site, "WEA 7" also means the one that is registered as "Lochtum WKA 07 (1150546)".
  const isOnSite = `${NEARNESS} < ${nearnessAt(ON_SITE_M)}`;
  const isCalledSo = `(${isExactName} OR (${isOnSite} AND ${isPhraseOfName(query.words, bind)}))`;

  // Among those the distance decides. A longer name counts as twice as far and no nearer than next door,
  // so that "WEA 7" comes before its neighbour "WEA 7a".
  const weighed = `iif(${isExactName}, ${NEARNESS}, 4 * (${NEARNESS}) + ${nearnessAt(NEXT_DOOR_M)})`;

  return `${isCalledSo} DESC, iif(${isCalledSo}, ${weighed}, 0), ${lesserMatches}, ${NEARNESS}, ${NATURAL_ORDER}`;
}

function isExactNameSql({ words, terms }: SearchQuery, bind: Bind): string {
  return anyOf([
    ...phrasesOf(words).map((phrase) => beginsName(compact(phrase) + FIELD_END, bind)),
    ...valuesOf('serial', terms).map((serial) => isWordOf('nameWords', serial, bind)),
  ]);
}

function lesserKeys({ words, terms }: SearchQuery, bind: Bind): string[] {
  const phrases = phrasesOf(words);
  const count = (counted: string[], test: (word: string, bind: Bind) => string) =>
    [...new Set(counted)].map((word) => test(word, bind)).join(' + ');
  const isInName = (word: string) => isWordOf('nameWords', word, bind);
  const typed = bind(phrases.map(spaced).join(FIELD_END));
  const typedInFull = (column: string) => `(instr(${typed}, ${column}) > 0) * length(${column})`;

  return [
    anyOf(phrases.map((phrase) => beginsName(compact(phrase), bind))),
    count(
      terms.map(({ value }) => value),
      isWholeWord,
    ),
    ...valuesOf('turbineNumber', terms).map(isInName),
    count(words, isInNameOrFarm),
    `${typedInFull('nameWords')} + ${typedInFull('farmWords')}`,
    count(words, isInName),
  ];
}

/** A query always says "st", while the register also writes "Sankt". */
function phrasesOf(words: string[]): string[][] {
  if (!words.includes('st')) return [words];

  return [words, words.map((word) => (word === 'st' ? 'sankt' : word))];
}

function valuesOf(kind: SearchTerm['kind'], terms: SearchTerm[]): string[] {
  return terms.filter((term) => term.kind === kind).map(({ value }) => value);
}

/** The haystack begins with the name. */
function beginsName(text: string, bind: Bind): string {
  return `instr(haystack, ${bind(text)}) = 1`;
}

function isPhraseOfName([first = '', ...rest]: string[], bind: Bind): string {
  const phrases = spellingsOf(first).map((spelling) => spaced([spelling, ...rest]));

  return anyOf(phrases.map((phrase) => `instr(nameWords, ${bind(phrase)})`));
}
