import type { Verdict } from '../../types/weather';

/** The gust at the hub can be off by 2 m/s or more, so the last fifth of a limit is near it. */
const NEAR_FROM_PERCENT = 80;

/** `judgeGust` is the one comparison of a gust with a limit. Exactly at the limit is not above it. */
export function judgeGust(gustMs: number | null, limitMs: number): Verdict {
  if (gustMs === null) return 'unknown';
  if (gustMs > limitMs) return 'above';

  // The comparison is in whole hundredths, because 12 × 0.8 is not exactly 9.6 in floating point.
  return Math.round(gustMs * 100) >= Math.round(limitMs * NEAR_FROM_PERCENT) ? 'near' : 'below';
}

/** Rounds to one decimal, in any unit. A gust above the limit never rounds down onto it. */
export function roundGust(gust: number, limit: number): number {
  const tenths = Math.round(gust * 10);
  const minTenths = gust > limit ? Math.round(limit * 10) + 1 : 0;

  return Math.max(tenths, minTenths) / 10;
}
