import type {
  Activity,
  Assessment,
  LmraForm,
  MeasuredGust,
  ReadingSource,
  StopReason,
} from '../../types/lmra';
import type { HazardKind } from '../../types/weather';
import { isWithinLast, MINUTE_MILLIS } from '../time';
import { parseNumber, type TypedNumber } from '../typedNumber';
import { findPresent } from '../weather/hazards';
import { judgeGust } from '../weather/verdict';

export const MAX_READING_AGE_MILLIS = 30 * MINUTE_MILLIS;
const READING_RANGE_MS = { min: 0.1, max: 100 };

/** Each source suits these activities. A lift goes by the crane's anemometer alone. */
const SUITED_ACTIVITIES: Record<MeasuredGust['source'], Activity[]> = {
  turbine: ['ground', 'tower', 'roof', 'hub', 'rope'],
  controlRoom: ['ground', 'tower', 'roof', 'hub', 'rope'],
  crane: ['crane'],
  handHeld: ['ground'],
  notGiven: [],
};

type TypedReading = LmraForm['reading'];

type WindContext = Pick<Assessment, 'activity' | 'limitMs' | 'weather' | 'earlierReading'>;

export function parseReading(text: string): TypedNumber {
  return parseNumber(text, READING_RANGE_MS);
}

export function suitsActivity(source: MeasuredGust['source'], activity: Activity): boolean {
  return SUITED_ACTIVITIES[source].includes(activity);
}

/** Returns null until a valid gust is typed. A gust within the limit also needs its source. */
export function evaluateReading(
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

/** Says whether a reading that is not above the limit clears the wind. */
function standingOf(
  { typedAt, note, earlierNote }: TypedReading,
  source: ReadingSource,
  context: WindContext,
  now: Date,
): MeasuredGust['standing'] {
  const { activity, limitMs } = context;
  if (limitMs === null) return 'noLimit';
  if (!suitsActivity(source, activity)) return 'wrongSource';
  if (typedAt === null || !isWithinLast(MAX_READING_AGE_MILLIS, typedAt, now)) return 'outdated';
  if (isEarlierReadingAbove(context)) return 'superseded';
  if (forecastReasons(context).length === 0) return 'clears';
  if (activity !== 'ground' && hasHazard(context, 'severeWindWarning')) return 'severeWarning';

  // An iced anemometer reads low.
  if (hasHazard(context, 'iceLikely')) return 'iced';

  const hasOwnNote = note.trim() !== '' && note.trim() !== earlierNote.trim();

  return hasOwnNote ? 'clears' : 'needsNote';
}

export function windReasons(reading: MeasuredGust | null, context: WindContext): StopReason[] {
  const standing = reading?.standing;
  const isReadingCurrent =
    reading !== null && standing !== 'wrongSource' && standing !== 'outdated';

  const reasons: StopReason[] = [];
  if (standing === 'aboveLimit') reasons.push('readingAboveLimit');
  if (isEarlierReadingAbove(context)) reasons.push('earlierReading');
  if (standing !== 'clears') reasons.push(...forecastReasons(context));
  if (!isReadingCurrent && !isForecastCurrent(context)) reasons.push('gustUnknown');

  return reasons;
}

export function hasHazard({ weather }: Pick<Assessment, 'weather'>, kind: HazardKind): boolean {
  return weather !== null && findPresent(weather.hazards, kind) !== undefined;
}

/** Returns the reasons for a stop that come from the forecast wind and the wind warnings. */
function forecastReasons(context: WindContext): StopReason[] {
  const reasons: StopReason[] = [];
  if (hasHazard(context, 'severeWindWarning') || hasHazard(context, 'windWarning')) {
    reasons.push('windWarning');
  }
  if (hasHazard(context, 'aboveLimit')) reasons.push('forecastAboveLimit');

  return reasons;
}

function isForecastCurrent(context: WindContext): boolean {
  if (context.activity === 'crane' || context.weather === null) return false;

  return !hasHazard(context, 'outdated') && !hasHazard(context, 'gustUnknown');
}

/** The reading is not taken from the hazards, because it counts on a phone without weather too. */
function isEarlierReadingAbove({ earlierReading, limitMs }: WindContext): boolean {
  return earlierReading !== null && isAbove(earlierReading.gustMs, limitMs);
}

function isAbove(gustMs: number, limitMs: number | null): boolean {
  return limitMs !== null && judgeGust(gustMs, limitMs) === 'above';
}
