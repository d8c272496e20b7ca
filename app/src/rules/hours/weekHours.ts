import type { Week } from './weeks';
import type { JobTimeEntry } from '../../types/jobTimeEntry';
import { dayAfter } from '../berlin';
import { overlappingPeople } from '../times/overlaps';
import { distinctPeople, includesPerson } from '../times/people';

export interface WeekEntry extends JobTimeEntry {
  /** These people have another entry at the same time. */
  overlapping: string[];
}

export interface PersonEntries {
  name: string;
  /** Each entry names only this person, so that its sums are those of this person. */
  entries: WeekEntry[];
}

/**
 * Returns the entries that start in the week. `listed` also has those of the day before and the day
 * after, because a night shift can overlap them.
 */
export function entriesOfWeek(listed: JobTimeEntry[], week: Week, now: Date): WeekEntry[] {
  return between(listed, week.monday, week.sunday).map((entry) => {
    const near = between(listed, dayAfter(entry.day, -1), dayAfter(entry.day, 1));
    const overlapping = near.flatMap((other) => overlappingPeople(entry, other, now));

    return { ...entry, overlapping: distinctPeople(overlapping) };
  });
}

function between(entries: JobTimeEntry[], firstDay: string, lastDay: string): JobTimeEntry[] {
  return entries.filter(({ day }) => day >= firstDay && day <= lastDay);
}

export function needsCheck({ to, overlapping }: WeekEntry): boolean {
  return to === null || overlapping.length > 0;
}

/** Returns the people in the order of their names. */
export function splitByPerson(entries: WeekEntry[]): PersonEntries[] {
  const names = distinctPeople(entries.flatMap(({ people }) => people));

  return names
    .sort((a, b) => a.localeCompare(b))
    .map((name) => ({
      name,
      entries: entries
        .filter(({ people }) => includesPerson(people, name))
        .map((entry) => entryOfPerson(entry, name)),
    }));
}

/** A shared drive's distance goes to its first person, so that it counts once. */
function entryOfPerson(entry: WeekEntry, name: string): WeekEntry {
  const isFirstPerson = includesPerson(entry.people.slice(0, 1), name);

  return {
    ...entry,
    people: [name],
    overlapping: includesPerson(entry.overlapping, name) ? [name] : [],
    distanceKm: isFirstPerson ? entry.distanceKm : null,
  };
}
