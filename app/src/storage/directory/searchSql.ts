import { nearnessAt } from './nearest';
import { FIELD_END } from './rows';
import { spellingsOf, type SearchQuery, type SearchTerm } from '../../rules/search/query';
import { compact, spaced } from '../../rules/search/words';

const ON_SITE_M = 10_000;
const NEXT_DOOR_M = 500;

/** Hands a text to SQLite as a parameter, and returns the name to write in its place. */
export type Bind = (text: string) => string;

/** The condition that a turbine matches every term, each in any of its fields. */
export function matchesSql(query: SearchQuery, bind: Bind): string {
  // SQLite stops at the first term that fails, and a long one fails most often.
  const longestFirst = [...query.terms].sort(
    (a, b) => compact(b.words).length - compact(a.words).length,
  );

  return longestFirst.map((term) => `(${matchesTerm(term, bind)})`).join(' AND ');
}

/** The keys of ORDER BY. Each one only breaks the ties of those before it. */
export function rankSql({ words }: SearchQuery, bind: Bind, nearness: string | null): string {
  const distinct = [...new Set(words)];
  const phrase = bind(spaced(words));

  // The haystack begins with the name.
  const isExactName = `instr(haystack, ${bind(compact(words) + FIELD_END)}) = 1`;
  const isNamePrefix = `instr(haystack, ${bind(compact(words))}) = 1`;
  const wholeWords = distinct.map((word) => isInNameOrFarm(word, bind)).join(' + ');
  const wholeWordsOfName = distinct.map((word) => isWordOf('nameWords', word, bind)).join(' + ');
  const typedInFull = (column: string) => `(instr(${phrase}, ${column}) > 0) * length(${column})`;

  const lesserMatches = [
    isNamePrefix,
    wholeWords,
    `${typedInFull('nameWords')} + ${typedInFull('farmWords')}`,
    wholeWordsOfName,
  ]
    .map((key) => `${key} DESC`)
    .join(', ');
  if (nearness === null) return `${isExactName} DESC, ${lesserMatches}`;

  // On site, "WEA 7" also means the one that is registered as "Lochtum WKA 07 (1150546)".
  const isOnSite = `${nearness} < ${nearnessAt(ON_SITE_M)}`;
  const isCalledSo = `(${isExactName} OR (${isOnSite} AND ${isPhraseOfName(words, bind)}))`;

  // Among those the distance decides. A longer name counts as twice as far and no nearer than next door,
  // so that "WEA 7" comes before its neighbour "WEA 7a".
  const weighed = `iif(${isExactName}, ${nearness}, 4 * (${nearness}) + ${nearnessAt(NEXT_DOOR_M)})`;

  return `${isCalledSo} DESC, iif(${isCalledSo}, ${weighed}, 0), ${lesserMatches}, ${nearness}`;
}

function isPhraseOfName([first = '', ...rest]: string[], bind: Bind): string {
  const phrases = spellingsOf(first).map((spelling) => spaced([spelling, ...rest]));

  return `(${phrases.map((phrase) => `instr(nameWords, ${bind(phrase)})`).join(' OR ')})`;
}

function matchesTerm({ kind, words }: SearchTerm, bind: Bind): string {
  const contains = (text: string) => `instr(haystack, ${bind(text)})`;

  switch (kind) {
    case 'word':
      return words.flatMap(spellingsOf).map(contains).join(' OR ');
    case 'designation': {
      // Apart, the "e" and the "82" of E-82 would be found in most turbines.
      const wholeWords = words.map((word) => isInNameOrFarm(word, bind)).join(' AND ');
      return `${contains(compact(words))} OR (${wholeWords})`;
    }
    case 'registerNumber': {
      const isInId = `instr(id, ${bind(compact(words).toUpperCase())})`;
      return `${isInId} OR (${words.map(contains).join(' AND ')})`;
    }
  }
}

function isInNameOrFarm(word: string, bind: Bind): string {
  return `(${isWordOf('nameWords', word, bind)} OR ${isWordOf('farmWords', word, bind)})`;
}

function isWordOf(column: 'nameWords' | 'farmWords', word: string, bind: Bind): string {
  const tests = spellingsOf(word).map(
    (spelling) => `instr(${column}, ${bind(spaced([spelling]))}) > 0`,
  );

  return `(${tests.join(' OR ')})`;
}
