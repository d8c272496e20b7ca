import { entryMinutes } from './duration';
import { distinctPeople } from './people';
import type { TimeEntry, TimeKind } from '../../types/timeEntry';

/** The minutes are those of all people together, while a distance counts once. */
export interface TimeSums {
  minutes: number;
  minutesByKind: Record<TimeKind, number>;
  distanceKm: number;
  people: string[];
  /** This many entries have no end, and count in none of the sums. */
  runningCount: number;
}

export function sumTimes(entries: TimeEntry[]): TimeSums {
  const ended = entries.filter(({ to }) => to !== null);
  const ofKind = (kind: TimeKind) => ended.filter((entry) => entry.kind === kind);

  return {
    minutes: personMinutes(ended),
    minutesByKind: {
      work: personMinutes(ofKind('work')),
      travel: personMinutes(ofKind('travel')),
      waiting: personMinutes(ofKind('waiting')),
    },
    distanceKm: ofKind('travel').reduce((sum, { distanceKm }) => sum + (distanceKm ?? 0), 0),
    people: distinctPeople(ended.flatMap(({ people }) => people)),
    runningCount: entries.length - ended.length,
  };
}

function personMinutes(entries: TimeEntry[]): number {
  return entries.reduce((sum, entry) => sum + (entryMinutes(entry) ?? 0) * entry.people.length, 0);
}
