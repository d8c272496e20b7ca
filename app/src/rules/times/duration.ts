import type { TimeEntry } from '../../types/timeEntry';
import { berlinHour, berlinMoments, dayAfter, WINTER_OFFSET } from '../berlin';
import { MINUTE_MILLIS } from '../time';

type Timing = Pick<TimeEntry, 'day' | 'from' | 'to' | 'inWinterTime' | 'breakMinutes'>;

export function entryStart({ day, from, inWinterTime = [] }: Timing): Date {
  return momentOf(day, from, inWinterTime.includes('from'));
}

/** Returns null while the entry has no end. An end before the start is on the next day. */
export function entryEnd(entry: Timing): Date | null {
  const { day, to, inWinterTime = [] } = entry;
  if (to === null) return null;

  const isWinterTime = inWinterTime.includes('to');
  const sameDayEnd = momentOf(day, to, isWinterTime);

  return sameDayEnd < entryStart(entry) ? momentOf(dayAfter(day, 1), to, isWinterTime) : sameDayEnd;
}

/** Returns the minutes that really passed for one person, less the break, or null without an end. */
export function entryMinutes(entry: Timing): number | null {
  const end = entryEnd(entry);
  if (end === null) return null;

  return (end.getTime() - entryStart(entry).getTime()) / MINUTE_MILLIS - entry.breakMinutes;
}

export function passesClockChange(entry: Timing): boolean {
  const end = entryEnd(entry);
  const offsetHours = (moment: Date) => (berlinHour(moment) - moment.getUTCHours() + 24) % 24;

  return end !== null && offsetHours(end) !== offsetHours(entryStart(entry));
}

export function earliestFirst<Entry extends Timing>(entries: Entry[]): Entry[] {
  return [...entries].sort((a, b) => entryStart(a).getTime() - entryStart(b).getTime());
}

function momentOf(day: string, time: string, isWinterTime: boolean): Date {
  const moment = berlinMoments(day, time).at(isWinterTime ? -1 : 0);

  // A time that the clocks skip must still come before 03:00, so it counts as 01:59.
  return moment ?? new Date(`${day}T01:59:00${WINTER_OFFSET}`);
}
