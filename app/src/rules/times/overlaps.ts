import { entryEnd, entryStart } from './duration';
import { includesPerson } from './people';
import type { TimeEntry } from '../../types/timeEntry';
import { DAY_MILLIS, MINUTE_MILLIS } from '../time';

/** Returns the people who are in both entries at once. One entry may begin as the other ends. */
export function overlappingPeople(entry: TimeEntry, other: TimeEntry, now: Date): string[] {
  const overlaps =
    entry.id !== other.id &&
    entryStart(entry).getTime() < endMillis(other, now) &&
    entryStart(other).getTime() < endMillis(entry, now);

  return overlaps ? entry.people.filter((name) => includesPerson(other.people, name)) : [];
}

/** An entry without an end takes up the current minute too, but no entry is longer than a day. */
function endMillis(entry: TimeEntry, now: Date): number {
  return (
    entryEnd(entry)?.getTime() ??
    Math.min(now.getTime() + MINUTE_MILLIS, entryStart(entry).getTime() + DAY_MILLIS)
  );
}
