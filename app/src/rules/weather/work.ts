import type { Activity } from '../../types/lmra';
import type { WorkKind } from '../../types/plannedWork';
import type { WeatherContext } from '../../types/weather';
import type { Situation } from '../lmra/assess';
import { activityLimit, type Limits } from '../lmra/limit';
import { newestReading } from '../lmra/recent';
import { heightOf } from '../lmra/weather';

export const TOWER_WORK: WorkKind = { activity: 'tower', liftLimitMs: null };

const DAYLIGHT_ACTIVITIES: Activity[] = ['roof', 'rope', 'crane'];

export function activityOf({ activity }: WorkKind): Activity {
  return activity ?? 'tower';
}

export function needsDaylight(work: WorkKind): boolean {
  return DAYLIGHT_ACTIVITIES.includes(activityOf(work));
}

/** Returns null for a crane lift that has no limit from its lift plan. */
export function workLimit(work: WorkKind, limits: Limits): number | null {
  return activityLimit(activityOf(work), limits, work.liftLimitMs);
}

/** Returns what the weather is judged from for this work, or null without weather or a limit. */
export function workContext(work: WorkKind, situation: Situation): WeatherContext | null {
  const { limits, weather, recentLmras, now } = situation;
  const limitMs = workLimit(work, limits);
  if (weather === null || limitMs === null) return null;

  const activity = activityOf(work);
  const reading = newestReading(recentLmras, activity, now);
  return { weather, reading, height: heightOf(activity), limitMs, now };
}
