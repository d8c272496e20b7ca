import { entryStart } from './duration';
import type { ClockInput } from './input';
import type { TimeEntry } from '../../types/timeEntry';
import { berlinDay, berlinTime } from '../berlin';
import { HOUR_MILLIS, MINUTE_MILLIS } from '../time';

/** Returns a moment as the form shows it. It has a season only in the hour that the clocks repeat. */
export function clockInputAt(moment: Date): ClockInput {
  const text = berlinTime(moment);
  if (showsSameTime(moment, -1)) return { text, season: 'winterTime' };

  return { text, season: showsSameTime(moment, 1) ? 'summerTime' : null };
}

/**
 * Returns the entry with this minute as its end, or null if one tap should not end it. An entry of
 * an earlier day was more likely forgotten than worked through, and would bill the whole night.
 */
export function endedNow(entry: TimeEntry, now: Date): TimeEntry | null {
  const earliestEnd = entryStart(entry).getTime() + entry.breakMinutes * MINUTE_MILLIS;
  if (entry.day !== berlinDay(now) || now.getTime() < earliestEnd) return null;

  const { text, season } = clockInputAt(now);

  return season === 'winterTime'
    ? { ...entry, to: text, inWinterTime: [...(entry.inWinterTime ?? []), 'to'] }
    : { ...entry, to: text };
}

function showsSameTime(moment: Date, hoursLater: number): boolean {
  return berlinTime(new Date(moment.getTime() + hoursLater * HOUR_MILLIS)) === berlinTime(moment);
}
