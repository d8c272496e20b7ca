import type { Units } from '../types/settings';

/** An amount is a value in the user's unit, with the maximum number of decimals to show. */
export type Amount = [value: number, unit: string, decimals: number];

/** Each function converts the metric value that the app stores to the user's unit. */
type UnitSystem = Record<
  'wind' | 'length' | 'distance' | 'temperature' | 'precipitation',
  (metric: number) => Amount
>;

const FOOT_M = 0.3048;
const MILE_M = 1609.344;
const MPH_MS = 0.44704;
const INCH_MM = 25.4;

const longDistance = (value: number, unit: string): Amount => [value, unit, value < 10 ? 1 : 0];

export const UNIT_SYSTEMS: Record<Units, UnitSystem> = {
  metric: {
    wind: (speedMs) => [speedMs, 'm/s', 1],
    length: (m) => [m, 'm', 1],
    distance: (m) => (m < 1000 ? [m, 'm', 0] : longDistance(m / 1000, 'km')),
    temperature: (celsius) => [celsius, '°C', 0],
    precipitation: (mm) => [mm, 'mm', 1],
  },
  imperial: {
    wind: (speedMs) => [speedMs / MPH_MS, 'mph', 1],
    length: (m) => [m / FOOT_M, 'ft', 0],
    distance: (m) => (m < MILE_M / 2 ? [m / FOOT_M, 'ft', 0] : longDistance(m / MILE_M, 'mi')),
    temperature: (celsius) => [celsius * 1.8 + 32, '°F', 0],
    precipitation: (mm) => [mm / INCH_MM, 'in', mm < 1 ? 3 : 2],
  },
};

const ROUND_LENGTHS_M: Record<Units, number[]> = {
  metric: [50, 100, 200, 500, 1000, 2000, 5000, 10_000],
  imperial: [
    ...[100, 200, 500, 1000, 2000].map((feet) => feet * FOOT_M),
    ...[1, 2, 5].map((miles) => miles * MILE_M),
  ],
};

/** Returns the longest scale bar, in metres, whose length is a round number in the user's units. */
export function scaleBarLengthM(maxLengthM: number, units: Units): number {
  return Math.max(...ROUND_LENGTHS_M[units].filter((lengthM) => lengthM <= maxLengthM));
}

const AXIS_STEPS = [5, 10, 20, 50];
const MAX_AXIS_TICKS = 4;

/** Returns the ticks of a wind speed axis, which lie at round values in the user's units. */
export function windAxisTicks(topMs: number, units: Units): { speedMs: number; value: number }[] {
  const [top] = UNIT_SYSTEMS[units].wind(topMs);
  const step = Math.min(...AXIS_STEPS.filter((size) => top / size <= MAX_AXIS_TICKS));
  const values = Array.from({ length: Math.floor(top / step) }, (_, index) => (index + 1) * step);

  return values.map((value) => ({ speedMs: (value / top) * topMs, value }));
}
