import { earliestFirst, entryEnd, entryStart } from './duration';
import type { ClockInput, TimeInput } from './input';
import { clockInputAt } from './now';
import { includesPerson } from './people';
import type { Job } from '../../types/job';
import type { TimeEntry } from '../../types/timeEntry';
import { berlinDay } from '../berlin';

const EMPTY_CLOCK: ClockInput = { text: '', season: null };

export function savedTimeInput(
  entry: TimeEntry,
  formatNumber: (value: number) => string,
): TimeInput {
  const end = entryEnd(entry);

  return {
    day: entry.day,
    kind: entry.kind,
    from: clockInputAt(entryStart(entry)),
    to: end ? clockInputAt(end) : EMPTY_CLOCK,
    break: entry.breakMinutes > 0 ? String(entry.breakMinutes) : '',
    distance: entry.distanceKm === null ? '' : formatNumber(entry.distanceKm),
    chosenNames: entry.people,
    typedNames: [],
  };
}

interface Situation {
  job: Pick<Job, 'date' | 'status'>;
  entries: TimeEntry[];
  /** The user has just finished this entry, and asked for the next. */
  previousId?: string;
  /** This is the user's own crew, or empty if the phone does not know it. */
  crew: string[];
  /** These are the people of all of the job's LMRAs. */
  lmraNames: string[];
  today: string;
}

/** A new entry goes on where the previous one ended, or the crew's last one of its day, with the same people. */
export function newTimeInput(situation: Situation): TimeInput {
  const { job, entries, previousId, crew, today } = situation;
  const usualDay = job.status === 'done' && job.date < today ? job.date : today;
  const ofTheDay = entries.filter((entry) => lastDayOf(entry) === usualDay);
  const previous =
    entries.find(({ id }) => id === previousId) ??
    earliestFirst(ofTheDay.filter((entry) => !isOfOtherCrew(entry, situation))).at(-1);
  const end = previous && entryEnd(previous);

  return {
    day: previous ? lastDayOf(previous) : usualDay,
    kind: 'work',
    from: end ? clockInputAt(end) : EMPTY_CLOCK,
    to: EMPTY_CLOCK,
    break: '',
    distance: '',
    chosenNames: previous?.people ?? crew,
    typedNames: previous === undefined && crew.length === 0 ? [''] : [],
  };
}

function isOfOtherCrew({ people }: TimeEntry, { crew, lmraNames }: Situation): boolean {
  // A phone that knows no crew has made no LMRA, so everyone in the job's LMRAs is a colleague.
  if (crew.length === 0) return people.every((name) => includesPerson(lmraNames, name));

  return !people.some((name) => includesPerson(crew, name));
}

function lastDayOf(entry: TimeEntry): string {
  return berlinDay(entryEnd(entry) ?? entryStart(entry));
}
