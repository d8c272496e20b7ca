import { entryMinutes } from './duration';
import { distinctPeople } from './people';
import { parseBreak, parseTime } from './typedTime';
import type { TimeEntry, TimeKind } from '../../types/timeEntry';
import { berlinMoments, dayAfter } from '../berlin';
import { namedCrew } from '../lmra/crew';
import { parseNumber, type NumberProblem } from '../typedNumber';

const MAX_DISTANCE_KM = 2000;

export const SEASONS = ['summerTime', 'winterTime'] as const;

export interface ClockInput {
  text: string;
  /** The season matters only for a time that the clocks show twice. */
  season: (typeof SEASONS)[number] | null;
}

/** The input holds the form's fields as they are typed. */
export interface TimeInput {
  day: string;
  kind: TimeKind;
  from: ClockInput;
  to: ClockInput;
  break: string;
  distance: string;
  chosenNames: string[];
  typedNames: string[];
}

interface ParsedClock {
  time: string | null;
  /** The clocks show a repeated time twice, in the night in which they go back. */
  isRepeated: boolean;
  problem: 'noStart' | 'notATime' | 'startAtMidnight' | 'skippedTime' | 'repeatedTime' | null;
}

export interface ParsedTimeInput {
  /** The entry lacks what is invalid, and is null without a start or a person. */
  entry: TimeEntry | null;
  from: ParsedClock;
  to: ParsedClock;
  breakProblem: 'notMinutes' | 'breakTooLong' | null;
  peopleProblem: 'nobody' | null;
  distanceProblem: NumberProblem | null;
}

export function parseTimeInput(id: string, input: TimeInput): ParsedTimeInput {
  const from = parseStart(input);
  const to = parseEnd(input, from);
  const breakMinutes = parseBreak(input.break);
  const people = distinctPeople([...input.chosenNames, ...namedCrew(input.typedNames)]);
  const distance = hasDistance(input)
    ? parseNumber(input.distance, { min: 0, max: MAX_DISTANCE_KM })
    : null;
  const parsed: ParsedTimeInput = {
    entry: null,
    from,
    to,
    breakProblem: breakMinutes === null ? 'notMinutes' : null,
    peopleProblem: people.length === 0 ? 'nobody' : null,
    distanceProblem: distance?.problem ?? null,
  };
  if (from.time === null || people.length === 0) return parsed;

  const inWinterTime = (['from', 'to'] as const).filter(
    (field) => parsed[field].isRepeated && input[field].season === 'winterTime',
  );
  const entry: TimeEntry = {
    id,
    day: input.day,
    people,
    kind: input.kind,
    from: from.time,
    // An entry with a bad break is saved without its end, so that it counts in no sum.
    to: breakMinutes === null ? null : to.time,
    ...(inWinterTime.length > 0 && { inWinterTime }),
    breakMinutes: breakMinutes ?? 0,
    distanceKm: distance?.value ?? null,
  };

  const isBreakTooLong = (entryMinutes(entry) ?? 0) < 0;

  return isBreakTooLong
    ? { ...parsed, entry: { ...entry, to: null }, breakProblem: 'breakTooLong' }
    : { ...parsed, entry };
}

export function isBlank(input: TimeInput): boolean {
  const texts = [input.from.text, input.to.text, input.break, ...input.typedNames];

  return texts.every((text) => text.trim() === '') && !hasDistance(input);
}

function hasDistance({ kind, distance }: TimeInput): boolean {
  return kind === 'travel' && distance.trim() !== '';
}

function parseStart({ day, from }: TimeInput): ParsedClock {
  const time = parseTime(from.text);
  if (time === null) return withoutTime(from.text.trim() === '' ? 'noStart' : 'notATime');

  return time === '24:00' ? withoutTime('startAtMidnight') : checkClockChange(day, time, from);
}

function parseEnd({ day, from, to }: TimeInput, start: ParsedClock): ParsedClock {
  const time = parseTime(to.text)?.replace('24:00', '00:00');
  if (time === undefined) return withoutTime(to.text.trim() === '' ? null : 'notATime');

  // After 02:40 in summer time, the clocks show 02:10 again in the same night.
  const comesAgain = start.isRepeated && from.season === 'summerTime';
  const isNextDay = start.time !== null && time < start.time && !comesAgain;

  return checkClockChange(isNextDay ? dayAfter(day, 1) : day, time, to);
}

function checkClockChange(day: string, time: string, { season }: ClockInput): ParsedClock {
  const moments = berlinMoments(day, time);
  const isRepeated = moments.length > 1;
  if (moments.length === 0) return withoutTime('skippedTime');
  if (isRepeated && season === null) return { time: null, isRepeated, problem: 'repeatedTime' };

  return { time, isRepeated, problem: null };
}

function withoutTime(problem: ParsedClock['problem']): ParsedClock {
  return { time: null, isRepeated: false, problem };
}
