import type { Reading } from './forecast.ts';

const THUNDER_CODES = [95, 96, 99];

export function hasThunder({ weatherCodes, hasIconCode }: Reading): boolean | null {
  if (THUNDER_CODES.some((code) => weatherCodes.includes(code))) return true;

  return hasIconCode ? false : null;
}
