import type {
  Activity,
  Assessment,
  LmraForm,
  MeasuredGust,
  ReadingSource,
  StopReason,
} from '../../types/lmra';
import { parseNumber, type TypedNumber } from '../typedNumber';
import { isFresh } from '../weather/current';
import { judgeGust } from '../weather/verdict';

const READING_RANGE_M_PER_S = { min: 0.1, max: 100 };

/** What a reading from each source can clear. A lift goes by the crane's anemometer alone. */
const CLEARS: Record<ReadingSource, Activity[]> = {
  turbine: ['ground', 'tower', 'roof', 'hub', 'rope'],
  controlRoom: ['ground', 'tower', 'roof', 'hub', 'rope'],
  crane: ['crane'],
  handHeld: ['ground'],
};

type TypedReading = LmraForm['reading'];

type WindContext = Pick<Assessment, 'activity' | 'limitMs' | 'weather'>;

export function parseReading(text: string): TypedNumber {
  return parseNumber(text, READING_RANGE_M_PER_S);
}

/** Null until there is a number. One within the limit also waits for its source. */
export function weighReading(
  typed: TypedReading,
  context: WindContext,
  now: Date,
): MeasuredGust | null {
  const { source, typedAt } = typed;
  const gustMs = parseReading(typed.gust).value;
  if (gustMs === null) return null;

  if (isAbove(gustMs, context.limitMs))
    return { gustMs, typedAt, source: source ?? 'notGiven', standing: 'aboveLimit' };

  return source && { gustMs, typedAt, source, standing: standingOf(typed, source, context, now) };
}

/** For a reading that is not above the limit. */
function standingOf(
  { typedAt, note, earlierNote }: TypedReading,
  source: ReadingSource,
  { activity, limitMs, weather }: WindContext,
  now: Date,
): MeasuredGust['standing'] {
  if (limitMs === null) return 'noLimit';
  if (!CLEARS[source].includes(activity)) return 'wrongSource';
  if (typedAt === null || !isFresh({ fetchedAt: typedAt }, now)) return 'outdated';
  if (weather === null || !isAbove(weather.gustMs, limitMs)) return 'clears';

  // An iced anemometer reads low.
  if (weather.icing === 'likely') return 'iced';

  const hasOwnNote = note.trim() !== '' && note.trim() !== earlierNote.trim();

  return hasOwnNote ? 'clears' : 'needsNote';
}

export function windReasons(
  reading: MeasuredGust | null,
  { activity, limitMs, weather }: WindContext,
): StopReason[] {
  const standing = reading?.standing;
  if (standing === 'clears') return [];

  const isForecastCurrent = activity !== 'crane' && weather?.isFresh && weather.gustMs !== null;
  const isReadingCurrent =
    reading !== null && standing !== 'wrongSource' && standing !== 'outdated';

  const reasons: StopReason[] = [];
  if (standing === 'aboveLimit') reasons.push('readingAboveLimit');
  if (weather && isAbove(weather.gustMs, limitMs)) reasons.push('forecastAboveLimit');
  if (!isForecastCurrent && !isReadingCurrent) reasons.push('gustUnknown');

  return reasons;
}

function isAbove(gustMs: number | null, limitMs: number | null): boolean {
  return limitMs !== null && judgeGust(gustMs, limitMs) === 'above';
}
