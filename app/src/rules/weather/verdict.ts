import type { Verdict } from '../../types/wind';

const NEAR_WITHIN_METRES_A_SECOND = 1;

/** The one comparison of a gust with a limit. Exactly at the limit is not above it. */
export function judgeGust(gustMs: number | null, limitMs: number): Exclude<Verdict, 'outdated'> {
  if (gustMs === null) return 'unknown';
  if (gustMs > limitMs) return 'above';

  return gustMs + NEAR_WITHIN_METRES_A_SECOND >= limitMs ? 'near' : 'below';
}

/** An old gust can still warn, but it cannot clear. */
export function judgeGustOfAge(gustMs: number | null, limitMs: number, isFresh: boolean): Verdict {
  const verdict = judgeGust(gustMs, limitMs);

  return isWithinLimit(verdict) && !isFresh ? 'outdated' : verdict;
}

export function isWithinLimit(verdict: Verdict): boolean {
  return verdict === 'below' || verdict === 'near';
}

/** To one decimal, in any unit. A gust above the limit never rounds down onto it. */
export function roundGust(gust: number, limit: number): number {
  const tenths = Math.round(gust * 10);
  const leastTenths = gust > limit ? Math.round(limit * 10) + 1 : 0;

  return Math.max(tenths, leastTenths) / 10;
}
