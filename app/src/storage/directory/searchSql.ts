import { FIELD_END } from './rows';
import type { SearchQuery, SearchTerm } from '../../rules/search/query';
import { brandsOfSerial, isBrand, spellingsOf } from '../../rules/search/vocabulary';
import { spaced } from '../../rules/search/words';

/** Hands a text to SQLite as a parameter, and returns the name to write in its place. */
export type Bind = (text: string) => string;

/** The condition that a turbine matches every term, each in any of its fields. */
export function matchesSql({ terms }: SearchQuery, bind: Bind): string {
  // SQLite stops at the first term that fails, and a long one fails most often, unless it is a brand.
  const rarity = ({ value }: SearchTerm) => (isBrand(value) ? 0 : value.length);
  const rarestFirst = [...terms].sort((a, b) => rarity(b) - rarity(a));

  return rarestFirst.map((term) => matchesTerm(term, bind)).join(' AND ');
}

export function matchesTerm(term: SearchTerm, bind: Bind): string {
  return anyOf(waysToMatch(term, bind));
}

function waysToMatch({ kind, prefix, value, isLast }: SearchTerm, bind: Bind): string[] {
  const has = (text: string) => contains(text, bind);
  const hasNumberAfter = (before: string) =>
    `(' ' || haystack || ' ') GLOB ${bind(`*${before}${value}${isLast ? '' : '[^0-9]'}*`)}`;
  // Looking for the bare digits first spares most rows the slower tests.
  const withDigits = (ways: string[]) => [`${has(value)} AND ${anyOf(ways)}`];
  const asTyped = () => [
    hasNumberAfter(prefix),
    // Anywhere else, the "e" and the "82" of E-82 would be found in most turbines.
    `${isInNameOrFarm(prefix, bind)} AND ${isInNameOrFarm(value, bind)}`,
  ];

  switch (kind) {
    case 'word':
      return spellingsOf(value).map(has);
    case 'saint':
      return [
        has(`st${value}`),
        has(`sankt${value}`),
        `${has(value)} AND ${isInNameOrFarm(prefix, bind)}`,
      ];
    case 'number':
      return withDigits([hasNumberAfter('[^0-9]')]);
    case 'turbineNumber':
      return withDigits([
        isInNameOrFarm(value, bind),
        // "WEA 11" may be the start of "WEA 112", but not of a serial elsewhere in a name.
        ...(isLast ? spellingsOf('wea').map((label) => has(label + value)) : []),
      ]);
    case 'designation':
      return withDigits(asTyped());
    case 'serial': {
      const isOfMaker = brandsOfSerial(prefix).map((brand) => has(FIELD_END + brand + FIELD_END));
      return withDigits([...asTyped(), `${anyOf(isOfMaker)} AND ${hasNumberAfter('[^0-9]')}`]);
    }
    case 'registerNumber':
      return [
        `instr(id, ${bind((prefix + value).toUpperCase())}) > 0`,
        `${has(value)} AND ${has(prefix)}`,
      ];
  }
}

export function anyOf(conditions: string[]): string {
  return `(${conditions.join(' OR ')})`;
}

export function contains(text: string, bind: Bind): string {
  return `instr(haystack, ${bind(text)}) > 0`;
}

/** The condition that the word stands whole in the name or the farm, or is the municipality. */
export function isWholeWord(word: string, bind: Bind): string {
  // The haystack ends with the municipality.
  const ending = FIELD_END + word;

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
    spellingsOf(word).map((spelling) => `instr(${column}, ${bind(spaced([spelling]))}) > 0`),
  );
}
