import type { Turbine } from '@turmlog/contract';

import { distanceM } from './geo';
import { isRoughRegisterPosition } from './roughPosition';
import { FARM_WORDS, LEGAL_FORMS } from './search/vocabulary';
import { foldWords } from './search/words';

type FarmTurbine = Pick<Turbine, 'windFarm' | 'lat' | 'lon' | 'municipality' | 'district'>;

/** The distance is limited because farms in different parts of the country share names. */
export const MAX_FARM_WIDTH_M = 20_000;

/** These words mark a name as that of a farm, a company or a single turbine, but do not identify it. */
const GENERIC_WORDS = new Set([
  ...FARM_WORDS,
  ...LEGAL_FORMS,
  ...['wea', 'wka', 'anlage', 'windkraftanlage', 'windenergieanlage', 'windrad'],
  ...['einzelanlage', 'einzel', 'und', 'nr'],
]);
/** Operators write "kein Windpark vorhanden" and the like in place of a name. */
const NO_FARM = /^(?:kein|keine|keiner|nicht|ohne|unbekannt)\b/;
/** Some operators add each turbine's number to its farm's name, as in "WP Nordfeld WEA 4". */
const TURBINE_NUMBER = /\b(?:wea|wka|windrad|(?:windkraft|windenergie)?anlage)(?: nr)?(?: \d+)+/g;
/** The space after these words is sometimes missing, as in "WPNordfeld". */
const JOINED_PREFIX = /^(?:wp|windpark)/;
const ROMAN_NUMERALS = ['i', 'ii', 'iii', 'iv', 'v', 'vi', 'vii', 'viii', 'ix', 'x'];

/** Two turbines are in the same farm if its name is the same, spelling aside, and they are near each other. */
export function isSameFarm(a: FarmTurbine, b: FarmTurbine): boolean {
  const name = plainFarmName(a.windFarm);

  return name !== null && name === plainFarmName(b.windFarm) && areNear(a, b);
}

/** A rough position can be far off, so its municipality counts as well. */
export function areNear(a: FarmTurbine, b: FarmTurbine): boolean {
  if (distanceM(a, b) <= MAX_FARM_WIDTH_M) return true;

  const isSameMunicipality =
    a.municipality !== null && a.municipality === b.municipality && a.district === b.district;
  return isSameMunicipality && [a, b].some(isRoughRegisterPosition);
}

/** "WP Groß-Beuchte II" gives "grossbeuchte2". "Einzelanlage" and "WEA 1" name no farm and give null. */
export function plainFarmName(windFarm: string | null): string | null {
  const folded = foldWords(windFarm ?? '').join(' ');
  if (NO_FARM.test(folded)) return null;

  const name = folded
    .replace(JOINED_PREFIX, '')
    .replace(TURBINE_NUMBER, '')
    .replace(/\bsankt\b/g, 'st')
    .split(' ')
    .filter((word) => !GENERIC_WORDS.has(word))
    .map((word) => (ROMAN_NUMERALS.includes(word) ? ROMAN_NUMERALS.indexOf(word) + 1 : word))
    .join('');

  return /[a-z]/.test(name) ? name : null;
}
