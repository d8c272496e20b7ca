import { parseReading, MAX_READING_AGE_MILLIS, suitsActivity } from './wind';
import type { Activity, EarlierReading, Lmra, LmraForm } from '../../types/lmra';
import { HOUR_MILLIS } from '../time';

/** No rule looks further back than one day, which has 25 hours when the clocks go back. */
export const RECENT_MILLIS = 25 * HOUR_MILLIS;
const MAX_STOP_AGE_MILLIS = 12 * HOUR_MILLIS;

export function recentStops(lmras: Lmra[], now: Date): Lmra[] {
  return lockedWithin(MAX_STOP_AGE_MILLIS, lmras, now).filter(({ result }) => result === 'stop');
}

/**
 * A recent stop stays active until a crew that has seen it assesses the same activity again. Times
 * and order are ignored, because the LMRAs may come from phones whose clocks differ.
 */
export function activeStops(lmras: Lmra[], now: Date): Lmra[] {
  const isReassessed = (stop: Lmra) =>
    lmras.some(
      ({ activity, seenStopIds }) => activity === stop.activity && seenStopIds.includes(stop.id),
    );

  return recentStops(lmras, now).filter((stop) => !isReassessed(stop));
}

/** Returns the newest reading that was locked in the last 30 minutes and suits the activity. */
export function newestReading(lmras: Lmra[], activity: Activity, now: Date): EarlierReading | null {
  const readings = lockedWithin(MAX_READING_AGE_MILLIS, lmras, now).flatMap(
    ({ reading, submittedAt }) => {
      if (reading === null || !suitsActivity(reading.source, activity)) return [];

      const { gustMs, source, typedAt } = reading;
      return { gustMs, source, typedAt: typedAt ?? submittedAt };
    },
  );

  return readings.sort((a, b) => Date.parse(a.typedAt) - Date.parse(b.typedAt)).at(-1) ?? null;
}

/** A form's reading takes the place of a locked one if it suits the activity and was typed later. */
export function replacesReading(
  { gust, source, typedAt }: LmraForm['reading'],
  earlier: EarlierReading,
  activity: Activity,
): boolean {
  if (parseReading(gust).value === null || source === null || typedAt === null) return false;

  return suitsActivity(source, activity) && typedAt >= earlier.typedAt;
}

/** An LMRA from the near future counts too, because the clock may have been set back since. */
function lockedWithin(spanMillis: number, lmras: Lmra[], now: Date): Lmra[] {
  return lmras.filter(({ submittedAt }) => {
    const ageMillis = now.getTime() - Date.parse(submittedAt);

    return Math.abs(ageMillis) <= spanMillis;
  });
}
