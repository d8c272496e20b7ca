import type { ForecastHour } from '@turmlog/contract';

import { isWithinLimit, judgeGust } from './verdict';
import type { Verdict } from '../../types/wind';

type Figure = 'gustHubMs' | 'gustMs' | 'windHubMs' | 'windMs' | 'tempC' | 'precipMm' | 'precipProb';

export function highest(hours: ForecastHour[], figure: Figure): number | null {
  return combineKnown(hours, figure, Math.max);
}

export function lowest(hours: ForecastHour[], figure: Figure): number | null {
  return combineKnown(hours, figure, Math.min);
}

export function total(hours: ForecastHour[], figure: Figure): number | null {
  return combineKnown(hours, figure, (sum, value) => sum + value);
}

/** An hour without a gust may be the worst one, so a day that has one is never within the limit. */
export function dayVerdict(hours: ForecastHour[], limitMs: number): Verdict {
  const verdict = judgeGust(highest(hours, 'gustHubMs'), limitMs);

  return isWithinLimit(verdict) && hours.some((hour) => hour.gustHubMs === null)
    ? 'unknown'
    : verdict;
}

export function anyThunder(hours: ForecastHour[]): boolean | null {
  if (hours.some((hour) => hour.thunder)) return true;

  return hours.some((hour) => hour.thunder === null) ? null : false;
}

/** Where a chart of these hours ends. The limit always has room above it. */
export function chartTop(hours: ForecastHour[], limitMs: number): number {
  return Math.max(limitMs * 1.35, highest(hours, 'gustHubMs') ?? 0);
}

function combineKnown(
  hours: ForecastHour[],
  figure: Figure,
  combine: (a: number, b: number) => number,
): number | null {
  const known = hours.flatMap((hour) => hour[figure] ?? []);

  return known.length === 0 ? null : known.reduce((a, b) => combine(a, b));
}
