import { FIELD_SEPARATOR } from './rows';
import type { SearchQuery, SearchTerm } from '../../rules/search/query';
import { LONG_SAINT, SHORT_SAINT } from '../../rules/search/saint';
import { manufacturersOfSerial, isManufacturer, spellingsOf } from '../../rules/search/vocabulary';
import { joinPadded } from '../../rules/search/words';

const NON_DIGIT = '[^0-9]';

/** Hands a text to SQLite as a parameter, and returns the name to write in its place. */
export type Bind = (text: string) => string;

/** Builds the condition that a turbine matches every term, each in any of its fields. */
export function matchesSql({ terms }: SearchQuery, bind: Bind): string {
  // SQLite stops at the first term that fails, and a long one fails most often, unless it is a manufacturer.
  const rarity = ({ value }: SearchTerm) => (isManufacturer(value) ? 0 : value.length);
  const rarestFirst = [...terms].sort((a, b) => rarity(b) - rarity(a));

  return rarestFirst.map((term) => matchesTerm(term, bind)).join(' AND ');
}

export function matchesTerm(term: SearchTerm, bind: Bind): string {
  switch (term.kind) {
    case 'word':
      return anyOf(spellingsOf(term.value).map((spelling) => contains(spelling, bind)));
    case 'saint':
      return matchesSaint(term, bind);
    case 'number':
      return matchesNumber(term, bind);
    case 'turbineNumber':
      return matchesTurbineNumber(term, bind);
    case 'designation':
      return matchesDesignation(term, bind);
    case 'serial':
      return matchesSerial(term, bind);
    case 'registerNumber':
      return matchesRegisterNumber(term, bind);
  }
}

// The conditions below look for the bare value first, which spares most rows the slower tests.

/** "St. Wendel" matches "Sankt Wendel". */
function matchesSaint({ value }: SearchTerm, bind: Bind): string {
  return allOf([
    contains(value, bind),
    anyOf([
      contains(SHORT_SAINT + value, bind),
      contains(LONG_SAINT + value, bind),
      isInNameOrFarm(SHORT_SAINT, bind),
    ]),
  ]);
}

/** "100" matches "Vensys 100", but not "2100". */
function matchesNumber(term: SearchTerm, bind: Bind): string {
  return allOf([
    contains(term.value, bind),
    containsPattern(NON_DIGIT + digitsPattern(term), bind),
  ]);
}

/** "WEA 11" matches "WPN-11". At a query's end it also matches "WEA 112", but not a serial such as 110234. */
function matchesTurbineNumber({ value, isLast }: SearchTerm, bind: Bind): string {
  const startsNumber = isLast
    ? spellingsOf('wea').map((label) => contains(label + value, bind))
    : [];

  return allOf([contains(value, bind), anyOf([isInNameOrFarm(value, bind), ...startsNumber])]);
}

/** "E 82" matches the type "E-82", and a name or farm that has both as words. */
function matchesDesignation(term: SearchTerm, bind: Bind): string {
  const { prefix, value } = term;
  const standTogether = containsPattern(prefix + digitsPattern(term), bind);
  const standApart = allOf([isInNameOrFarm(prefix, bind), isInNameOrFarm(value, bind)]);

  return allOf([contains(value, bind), anyOf([standTogether, standApart])]);
}

/** "E 824598" matches "E-824598", and an Enercon that is named "824598". */
function matchesSerial(term: SearchTerm, bind: Bind): string {
  const isOfMaker = anyOf(
    manufacturersOfSerial(term.prefix).map((manufacturer) =>
      contains(FIELD_SEPARATOR + manufacturer + FIELD_SEPARATOR, bind),
    ),
  );

  return allOf([
    contains(term.value, bind),
    anyOf([matchesDesignation(term, bind), allOf([isOfMaker, matchesNumber(term, bind)])]),
  ]);
}

/** "SEE910690" matches that part of a register number, also where a name quotes one. */
function matchesRegisterNumber({ prefix, value }: SearchTerm, bind: Bind): string {
  const typedWords = prefix === '' ? [value] : [value, prefix];

  return anyOf([
    `instr(id, ${bind((prefix + value).toUpperCase())}) > 0`,
    allOf(typedWords.map((word) => contains(word, bind))),
  ]);
}

function digitsPattern({ value, isLast }: SearchTerm): string {
  return isLast ? value : value + NON_DIGIT;
}

/** The spaces let NON_DIGIT match at both ends of the haystack. */
function containsPattern(glob: string, bind: Bind): string {
  const anywhere = bind(`*${glob}*`);

  return `(' ' || haystack || ' ') GLOB ${anywhere}`;
}

function allOf(conditions: string[]): string {
  return `(${conditions.join(' AND ')})`;
}

export function anyOf(conditions: string[]): string {
  return `(${conditions.join(' OR ')})`;
}

export function contains(text: string, bind: Bind): string {
  return `instr(haystack, ${bind(text)}) > 0`;
}

/** Builds the condition that the word is a whole word of the name or farm, or is the municipality. */
export function isWholeWord(word: string, bind: Bind): string {
  // The haystack ends with the municipality.
  const ending = FIELD_SEPARATOR + word;

  return anyOf([
    isInNameOrFarm(word, bind),
    `substr(haystack, -${ending.length}) = ${bind(ending)}`,
  ]);
}

export function isInNameOrFarm(word: string, bind: Bind): string {
  return anyOf([isWordOf('nameWords', word, bind), isWordOf('farmWords', word, bind)]);
}

export function isWordOf(column: 'nameWords' | 'farmWords', word: string, bind: Bind): string {
  return anyOf(
    spellingsOf(word).map((spelling) => `instr(${column}, ${bind(joinPadded([spelling]))}) > 0`),
  );
}
