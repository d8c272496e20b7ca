import { subHours } from 'date-fns/subHours';

import type { Situation } from './assess';
import { activityLimit } from './limit';
import { newestReading, activeStops } from './recent';
import { heightOf } from './weather';
import type { Assessment, Lmra, LmraOutcome } from '../../types/lmra';
import type { Tone } from '../../types/tone';
import type { Hazard, HazardKind } from '../../types/weather';
import { berlinDay } from '../berlin';
import { readingHazards } from '../weather/findHazards';
import { serverTime } from '../weather/freshness';
import { blocksWork, findPresent, isDataGap, isPresent } from '../weather/hazards';
import { judgeHour, judgeNow } from '../weather/judge';

/** Where the forecast has no gust, or one near the limit, the anemometer decides. */
const SETTLED_BY_READING: HazardKind[] = ['gustUnknown', 'nearLimit'];

/** A record never changes, but its status says what its result is worth at this moment. */
export interface LmraStatus {
  tone: Tone;
  /** These hazards now speak against a go. */
  hazards: Hazard[];
  /** Since the go, the weather or a lowered limit has brought up a hazard that blocks work. */
  worsenedBy: 'weather' | 'limit' | null;
  /** These recent stops at the turbine are still active despite the go. */
  stops: Lmra[];
}

type GoHazards = Record<'present' | 'since', Hazard[]>;

/** A result is valid until midnight in Berlin. */
export function isPast({ submittedAt }: LmraOutcome, now: Date): boolean {
  return berlinDay(submittedAt) !== berlinDay(now);
}

function isGoOfToday(lmra: LmraOutcome, now: Date): boolean {
  return lmra.result === 'go' && !isPast(lmra, now);
}

/** Returns the status without checking the weather, so a stop is red but a go is not green. */
export function uncheckedStatus({ result }: LmraOutcome): LmraStatus {
  return {
    tone: result === 'stop' ? 'stop' : 'unknown',
    hazards: [],
    worsenedBy: null,
    stops: [],
  };
}

/** The situation is null while it is still loading. `liftLimitMs` is the limit that the LMRA's job has now. */
export function lmraStatus(
  lmra: Lmra,
  situation: Situation | null,
  liftLimitMs: number | null = null,
): LmraStatus {
  if (situation === null || !isGoOfToday(lmra, situation.now)) return uncheckedStatus(lmra);

  const { limits } = situation;
  const currentLimitMs = activityLimit(lmra.activity, limits, liftLimitMs) ?? limits.windLimitMs;
  const recordedLimitMs = lmra.limitMs ?? currentLimitMs;
  const atRecordedLimit = judgeForGo(lmra, situation, recordedLimitMs);
  // The limit in Settings or the job's lift limit may have been lowered since.
  const atLowerLimit =
    currentLimitMs < recordedLimitMs
      ? judgeForGo(lmra, situation, currentLimitMs)
      : atRecordedLimit;

  const worsenedBy = worseningCause(lmra, atRecordedLimit, atLowerLimit);
  const hazards = atLowerLimit.present.filter((hazard) => isCaution(hazard, lmra));
  const stops = activeStops(situation.recentLmras, situation.now);

  return {
    tone: worsenedBy !== null || hazards.length + stops.length > 0 ? 'caution' : 'go',
    hazards,
    worsenedBy,
    stops,
  };
}

/** Returns what spoke against a go when it was locked, which is what its PDF says. */
export function recordedCautions(assessment: Assessment): Hazard[] {
  const { reasons, weather } = assessment;
  if (reasons.length > 0 || weather === null) return [];

  return weather.hazards.filter((hazard) => isCaution(hazard, assessment));
}

export function recordedTone(lmra: Lmra): Tone {
  return recordedCautions(lmra).length > 0 ? 'caution' : lmra.result;
}

/** Returns the hazards for a go's activity at this moment, and in the whole hours that have passed since the go. */
function judgeForGo(
  go: Lmra,
  { weather, recentLmras, now }: Situation,
  limitMs: number,
): GoHazards {
  const { activity } = go;
  const reading = newestReading(recentLmras, activity, now);
  if (weather === null) {
    return {
      present: [...readingHazards({ reading, limitMs }), { kind: 'warningsNotChecked' }],
      since: [],
    };
  }

  const context = { weather, reading, height: heightOf(activity), limitMs, now };
  const from = serverTime(weather, new Date(go.submittedAt)).toISOString();
  const lastEndedHour = subHours(serverTime(weather, now), 1).toISOString();
  const hours = weather.hours.filter(({ time }) => time > from && time <= lastEndedHour);

  return {
    present: judgeNow(context).hazards,
    since: hours.flatMap((hour) => judgeHour(context, hour).hazards),
  };
}

function worseningCause(
  go: Lmra,
  atRecordedLimit: GoHazards,
  atLowerLimit: GoHazards,
): LmraStatus['worsenedBy'] {
  if (!hasNewBlocker(atLowerLimit, go)) return null;

  return hasNewBlocker(atRecordedLimit, go) ? 'weather' : 'limit';
}

function hasNewBlocker({ present, since }: GoHazards, go: Assessment): boolean {
  return [...present.filter(isPresent), ...since].some(
    (hazard) => blocksWork(hazard) && !isDataGap(hazard) && !wasKnown(hazard, go),
  );
}

/** Losing the signal in the tower does not speak against a go, but never having checked the warnings does. */
function isCaution(hazard: Hazard, go: Assessment): boolean {
  if (hazard.kind === 'outdated') return false;
  if (hazard.kind === 'warningsNotChecked') return go.weather === null || wasKnown(hazard, go);

  return !(go.reading?.standing === 'clears' && SETTLED_BY_READING.includes(hazard.kind));
}

function wasKnown(hazard: Hazard, go: Assessment): boolean {
  const recorded = findPresent(go.weather?.hazards ?? [], hazard.kind);

  return recorded !== undefined && (recorded.gustMs ?? 0) >= (hazard.gustMs ?? 0);
}
