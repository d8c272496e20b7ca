import type { Activity } from '../../types/lmra';
import type { Settings } from '../../types/settings';
import { parseLimit } from '../weather/limit';

export type Limits = Pick<Settings, 'windLimitMs' | 'activityLimitsMs'>;

/** Returns null for a crane lift until the limit from its lift plan is typed. */
export function limitFor(activity: Activity, limits: Limits, liftLimit: string): number | null {
  return activityLimit(activity, limits, parseLimit(liftLimit).value);
}

/** No activity's limit is above the general one. A crane lift has none without its lift plan's. */
export function activityLimit(
  activity: Activity,
  limits: Limits,
  liftLimitMs: number | null,
): number | null {
  if (activity === 'ground' || activity === 'tower') return limits.windLimitMs;

  const ownMs = activity === 'crane' ? liftLimitMs : limits.activityLimitsMs[activity];

  return ownMs === null ? null : Math.min(limits.windLimitMs, ownMs);
}
