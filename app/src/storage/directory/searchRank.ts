import { NEARNESS, nearnessAt } from './nearest';
import { FIELD_SEPARATOR } from './rows';
import { anyOf, isInNameOrFarm, isWholeWord, isWordOf, type Bind } from './searchSql';
import { NATURAL_ORDER } from './turbines';
import type { SearchQuery, SearchTerm } from '../../rules/search/query';
import { saintSpellingsOf } from '../../rules/search/saint';
import { spellingsOf } from '../../rules/search/vocabulary';
import { joinCompact, joinPadded } from '../../rules/search/words';

const ON_SITE_M = 10_000;
const NEXT_DOOR_M = 500;
const LONGER_NAME_FACTOR = 2;

/** Returns the keys for ORDER BY. Each key only breaks the ties of those before it. */
export function rankSql(query: SearchQuery, bind: Bind, hasPosition: boolean): string {
  const isExactName = isExactNameSql(query, bind);
  const isExactTowerId = `(isTowerIdRow AND ${isExactName})`;
  const byTieBreakers = [isExactTowerId, ...tieBreakers(query, bind)]
    .map((key) => `${key} DESC`)
    .join(', ');
  if (!hasPosition) return `${isExactName} DESC, ${byTieBreakers}, ${NATURAL_ORDER}`;

  const isExactOrOnSiteName = anyOf([isExactName, isOnSiteName(query, bind)]);

  // Among exact and on-site names the distance decides. A longer name counts as twice as far and no
  // nearer than next door, so that "WEA 7" comes before its neighbour "WEA 7a". NEARNESS is the
  // square of a distance.
  const longerNameNearness = `${LONGER_NAME_FACTOR ** 2} * (${NEARNESS}) + ${nearnessAt(NEXT_DOOR_M)}`;
  const weighed = `iif(${isExactName}, ${NEARNESS}, ${longerNameNearness})`;

  return `${isExactOrOnSiteName} DESC, iif(${isExactOrOnSiteName}, ${weighed}, 0), ${byTieBreakers}, ${NEARNESS}, ${NATURAL_ORDER}`;
}

/** For a lone word, the turbines that meet this condition rank before all others. */
export function ranksFirstSql(query: SearchQuery, bind: Bind, hasPosition: boolean): string {
  const startsName = startsNameSql(query.words, bind);

  return hasPosition ? anyOf([startsName, isOnSiteName(query, bind)]) : startsName;
}

/** On site, "WEA 7" also means the one that is registered as "Lochtum WKA 07 (1150546)". */
function isOnSiteName({ words }: SearchQuery, bind: Bind): string {
  return `(${NEARNESS} < ${nearnessAt(ON_SITE_M)} AND ${isPhraseOfName(words, bind)})`;
}

function isExactNameSql({ words, terms }: SearchQuery, bind: Bind): string {
  return anyOf([
    ...saintSpellingsOf(words).map((phrase) =>
      beginsName(joinCompact(phrase) + FIELD_SEPARATOR, bind),
    ),
    ...valuesOf('serial', terms).map((serial) => isWordOf('nameWords', serial, bind)),
  ]);
}

function tieBreakers({ words, terms }: SearchQuery, bind: Bind): string[] {
  const phrases = saintSpellingsOf(words);
  const typed = bind(phrases.map(joinPadded).join(FIELD_SEPARATOR));

  const startsName = startsNameSql(words, bind);
  const wholeTermCount = countTrue(terms.map(({ value }) => isWholeWord(value, bind)));
  const hasTurbineNumber = valuesOf('turbineNumber', terms).map((number) =>
    isWordOf('nameWords', number, bind),
  );
  const wordsInNameOrFarm = countTrue(words.map((word) => isInNameOrFarm(word, bind)));
  const lengthTypedInFull = ['nameWords', 'farmWords']
    .map((column) => `iif(instr(${typed}, ${column}), length(${column}), 0)`)
    .join(' + ');
  const wordsInName = countTrue(words.map((word) => isWordOf('nameWords', word, bind)));

  return [
    startsName,
    wholeTermCount,
    ...hasTurbineNumber,
    wordsInNameOrFarm,
    lengthTypedInFull,
    wordsInName,
  ];
}

/** A word that was typed twice counts once. */
function countTrue(conditions: string[]): string {
  return [...new Set(conditions)].join(' + ');
}

function valuesOf(kind: SearchTerm['kind'], terms: SearchTerm[]): string[] {
  return terms.filter((term) => term.kind === kind).map(({ value }) => value);
}

function startsNameSql(words: string[], bind: Bind): string {
  return anyOf(saintSpellingsOf(words).map((phrase) => beginsName(joinCompact(phrase), bind)));
}

/** The haystack begins with the name. */
function beginsName(text: string, bind: Bind): string {
  return `instr(haystack, ${bind(text)}) = 1`;
}

function isPhraseOfName([first = '', ...rest]: string[], bind: Bind): string {
  const phrases = spellingsOf(first).map((spelling) => joinPadded([spelling, ...rest]));

  return anyOf(phrases.map((phrase) => `instr(nameWords, ${bind(phrase)})`));
}
