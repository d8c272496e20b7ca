import type { Site } from './forecast.ts';

const CELLS_PER_DEGREE = 20;

/** The turbines within 0.05° share a forecast. Land and sea never do: the sea is windier. */
export function cellIdOf({ lat, lon, offshore }: Site): string {
  return `${snapToGrid(lat)} ${snapToGrid(lon)} ${offshore ? 'sea' : 'land'}`;
}

function snapToGrid(degrees: number): number {
  return Math.round(degrees * CELLS_PER_DEGREE) / CELLS_PER_DEGREE;
}
