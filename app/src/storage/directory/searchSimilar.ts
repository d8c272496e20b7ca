import { isPlaceLike } from './placeWords';
import { anyOf, contains, isWholeWord, isWordOf, matchesTerm, type Bind } from './searchSql';
import type { SearchQuery, SearchTerm } from '../../rules/search/query';
import { isManufacturer, isFiller } from '../../rules/search/vocabulary';
import { isNumber } from '../../rules/search/words';

const POINTS = {
  registerNumber: 200,
  serial: 100,
  place: 20,
  everyTerm: 15,
  turbineNumber: 10,
  partOfNumber: 5,
  wholePlaceWord: 2,
  anyTerm: 1,
};

/** A number of four digits without a manufacturer's letters is more often a year or a power. */
const MIN_BARE_SERIAL_DIGITS = 5;

/** `type` maps each misspelt word of a query to the place words that it may stand for. */
export type Corrections = Map<string, string[]>;

export function isPlaceTerm({ value }: SearchTerm): boolean {
  return isPlaceLike(value) && !isManufacturer(value) && !isFiller(value);
}

function isSerialTerm({ kind, value }: SearchTerm): boolean {
  return kind === 'serial' || (isNumber(value) && value.length >= MIN_BARE_SERIAL_DIGITS);
}

/**
 * Builds the condition that a turbine has a place or serial number of the query, or the digits of a
 * lone number.
 */
export function isSimilarSql({ terms }: SearchQuery, corrections: Corrections, bind: Bind): string {
  const conditions = terms.flatMap((term) => {
    if (isPlaceTerm(term))
      return readingsOf(term, corrections).map((place) => contains(place, bind));
    if (isSerialTerm(term)) return [holdsDigits(term.value, bind)];

    return terms.length === 1 && term.kind === 'number' ? [contains(term.value, bind)] : [];
  });

  return conditions.length > 0 ? anyOf(conditions) : 'FALSE';
}

/** Builds the SQL that adds up the points for everything that a turbine shares with the query. */
export function scoreSql({ terms }: SearchQuery, corrections: Corrections, bind: Bind): string {
  const turbineNumber =
    terms.find(({ kind }) => kind === 'turbineNumber') ??
    terms.find(({ kind }) => kind === 'number');

  const matches = (term: SearchTerm) =>
    anyOf(readingsOf(term, corrections).map((value) => matchesTerm({ ...term, value }, bind)));

  function extraPoints(term: SearchTerm): string[] {
    if (term.kind === 'registerNumber') return [`${POINTS.registerNumber} * ${matches(term)}`];
    if (isSerialTerm(term)) {
      return [
        `${POINTS.serial} * ${isWordOf('nameWords', term.value, bind)}`,
        `${POINTS.partOfNumber} * ${holdsDigits(term.value, bind)}`,
      ];
    }
    if (isPlaceTerm(term)) {
      const places = readingsOf(term, corrections);
      return [
        `${POINTS.place} * ${matches(term)}`,
        `${POINTS.wholePlaceWord} * ${anyOf(places.map((place) => isWholeWord(place, bind)))}`,
      ];
    }
    return term === turbineNumber
      ? [`${POINTS.turbineNumber} * ${isWordOf('nameWords', term.value, bind)}`]
      : [];
  }

  return [
    ...terms.map((term) => `${POINTS.anyTerm} * ${matches(term)}`),
    ...terms.flatMap(extraPoints),
    `iif(${terms.map(matches).join(' AND ')}, ${POINTS.everyTerm}, 0)`,
  ].join(' + ');
}

function readingsOf({ value }: SearchTerm, corrections: Corrections): string[] {
  return [value, ...(corrections.get(value) ?? [])];
}

function holdsDigits(digits: string, bind: Bind): string {
  return anyOf([contains(digits, bind), `instr(id, ${bind(digits)}) > 0`]);
}
