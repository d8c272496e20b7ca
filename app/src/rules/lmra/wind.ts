import type {
  Activity,
  Assessment,
  LmraForm,
  MeasuredGust,
  ReadingSource,
  StopReason,
} from '../../types/lmra';
import { parseNumber, type TypedNumber } from '../typedNumber';
import { judgeGust } from '../weather/verdict';

const HIGHEST_READING_MS = 100;

/** What a reading from each source can clear. A lift goes by the crane's anemometer alone. */
const CLEARS: Record<ReadingSource, Activity[]> = {
  turbine: ['ground', 'tower', 'roof', 'hub', 'rope'],
  controlRoom: ['ground', 'tower', 'roof', 'hub', 'rope'],
  crane: ['crane'],
  handHeld: ['ground'],
};

type WindContext = Pick<Assessment, 'activity' | 'limitMs' | 'weather'>;

export function parseReading(text: string): TypedNumber {
  return parseNumber(text, { max: HIGHEST_READING_MS });
}

/** Null until there is a number. One within the limit also waits for its source. */
export function weighReading(
  { gust, source, note }: LmraForm['reading'],
  { activity, limitMs, weather }: WindContext,
): MeasuredGust | null {
  const gustMs = parseReading(gust).value;
  if (gustMs === null) return null;
  if (isAbove(gustMs, limitMs))
    return { gustMs, source: source ?? 'notGiven', standing: 'aboveLimit' };
  if (source === null) return null;

  const reading = { gustMs, source };
  if (limitMs === null) return { ...reading, standing: 'noLimit' };
  if (!CLEARS[source].includes(activity)) return { ...reading, standing: 'wrongSource' };

  if (weather && isAbove(weather.gustMs, limitMs)) {
    // An iced anemometer reads low.
    if (weather.icing === 'likely') return { ...reading, standing: 'iced' };
    if (note.trim() === '') return { ...reading, standing: 'needsNote' };
  }

  return { ...reading, standing: 'clears' };
}

export function windReasons(
  reading: MeasuredGust | null,
  { activity, limitMs, weather }: WindContext,
): StopReason[] {
  if (reading?.standing === 'clears') return [];

  const isReadingAbove = reading?.standing === 'aboveLimit';
  const isForecastCurrent = activity !== 'crane' && weather?.isFresh && weather.gustMs !== null;

  const reasons: StopReason[] = [];
  if (isReadingAbove) reasons.push('readingAboveLimit');
  if (weather && isAbove(weather.gustMs, limitMs)) reasons.push('forecastAboveLimit');
  if (!isForecastCurrent && (reading === null || reading.standing === 'wrongSource')) {
    reasons.push('gustUnknown');
  }

  return reasons;
}

function isAbove(gustMs: number | null, limitMs: number | null): boolean {
  return limitMs !== null && judgeGust(gustMs, limitMs) === 'above';
}
