import type { Judgement, Verdict } from '../../types/weather';

const WORST_VERDICT_FIRST: Verdict[] = ['above', 'unknown', 'near'];

export interface DayGust {
  /** `gustMs` is the day's highest gust. The mean wind stands in for an hour that has no gust. */
  gustMs: number | null;
  /** The gust of some hour is missing, so the day's highest may be stronger. */
  isLowerBound: boolean;
  verdict: Verdict;
}

export function dayGust(hours: Judgement[]): DayGust {
  const gusts = hours.flatMap(({ gustLowerBoundMs }) => gustLowerBoundMs ?? []);
  const verdicts = hours.map(({ verdict }) => verdict);

  return {
    gustMs: gusts.length === 0 ? null : Math.max(...gusts),
    isLowerBound: hours.some(({ gustMs, verdict }) => gustMs === null || verdict === 'unknown'),
    verdict: WORST_VERDICT_FIRST.find((verdict) => verdicts.includes(verdict)) ?? 'below',
  };
}

/** Returns null if any value is missing, because a day's sum or range needs all of its hours. */
export function allKnown(values: (number | null)[]): number[] | null {
  return values.every((value) => value !== null) ? values : null;
}
