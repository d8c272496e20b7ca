import type { Warning } from '@turmlog/contract';

/** These tables hold the event codes of the Deutscher Wetterdienst that bear on work at height. */
export const THUNDERSTORM_CODES = new Set([
  31, 33, 34, 36, 38, 40, 41, 42, 44, 45, 46, 48, 49, 90, 91, 92, 93, 95, 96,
]);

export const MIN_GUST_MS_BY_CODE = new Map([
  [51, 14], // Windböen
  [52, 18], // Sturmböen
  [53, 25], // Schwere Sturmböen
  [54, 29], // Orkanartige Böen
  [55, 33], // Orkanböen
  [56, 39], // Extreme Orkanböen
]);

export const ICING_BY_CODE = new Map<number, Warning['icing']>([
  [84, 'possible'], // Glätte
  [85, 'likely'], // Glatteis
  [86, 'likely'], // Glatteis
  [87, 'possible'], // Glätte
]);

/** The first match counts, so a name stands before the shorter names that it contains. */
const CODES_BY_NAME: [RegExp, number][] = [
  [/extremen? orkanböen/i, 56],
  [/orkanböen/i, 55],
  [/orkanartigen? böen/i, 54],
  [/schweren? sturmböen/i, 53],
  [/sturmböen/i, 52],
  [/windböen/i, 51],
  [/glatteis/i, 85],
  [/glätte/i, 84],
];

/** Finds the code of a wind or ice event by its German name or headline. */
export function eventCodeByName(names: string): number | undefined {
  return CODES_BY_NAME.find(([name]) => name.test(names))?.[1];
}
