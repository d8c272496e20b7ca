import { dayGust } from '../../rules/weather/daySummary';
import type { Judgement } from '../../types/weather';

/** Returns the wind speed at the top of a chart. The limit always has room above it. */
export function chartTop(hours: Judgement[], limitMs: number): number {
  return Math.max(limitMs * 1.35, dayGust(hours).gustMs ?? 0);
}
