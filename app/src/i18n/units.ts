import type { Units } from '../types/settings';

/** A value in the user's unit, and the most decimals that are worth showing. */
export type Amount = [value: number, unit: string, decimals: number];

/** Each takes the metric value that the app stores. */
type UnitSystem = Record<
  'wind' | 'length' | 'distance' | 'temperature' | 'precipitation',
  (metric: number) => Amount
>;

const FOOT_M = 0.3048;
const MILE_M = 1609.344;
const MPH_M_PER_S = 0.44704;
const INCH_MM = 25.4;

const far = (value: number, unit: string): Amount => [value, unit, value < 10 ? 1 : 0];

export const UNIT_SYSTEMS: Record<Units, UnitSystem> = {
  metric: {
    wind: (ms) => [ms, 'm/s', 1],
    length: (m) => [m, 'm', 1],
    distance: (m) => (m < 1000 ? [m, 'm', 0] : far(m / 1000, 'km')),
    temperature: (celsius) => [celsius, '°C', 0],
    precipitation: (mm) => [mm, 'mm', 1],
  },
  imperial: {
    wind: (ms) => [ms / MPH_M_PER_S, 'mph', 1],
    length: (m) => [m / FOOT_M, 'ft', 0],
    distance: (m) => (m < MILE_M / 2 ? [m / FOOT_M, 'ft', 0] : far(m / MILE_M, 'mi')),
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

/** The longest length for a scale bar that is a round number in the user's units. */
export function roundLengthWithin(longestM: number, units: Units): number {
  return Math.max(...ROUND_LENGTHS_M[units].filter((lengthM) => lengthM <= longestM));
}

const AXIS_STEPS = [5, 10, 20, 50];
const MOST_AXIS_STEPS = 4;

/** The marks on an axis of wind speeds, each with its round value in the user's units. */
export function roundSpeedsUpTo(topMs: number, units: Units): { speedMs: number; value: number }[] {
  const [top] = UNIT_SYSTEMS[units].wind(topMs);
  const step = Math.min(...AXIS_STEPS.filter((size) => top / size <= MOST_AXIS_STEPS));
  const values = Array.from({ length: Math.floor(top / step) }, (_, index) => (index + 1) * step);

  return values.map((value) => ({ speedMs: (value / top) * topMs, value }));
}
