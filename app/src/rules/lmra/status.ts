import type { Situation } from './assess';
import { limitFor } from './limit';
import { newestReading, recentStops } from './recent';
import { heightOf } from './weather';
import type { Assessment, Lmra, LmraOutcome } from '../../types/lmra';
import type { Tone } from '../../types/tone';
import type { Hazard, HazardKind } from '../../types/weather';
import { berlinDay } from '../berlin';
import { readingHazards } from '../weather/findHazards';
import { blocksWork, findPresent, isGap, isPresent } from '../weather/hazards';
import { judgeNow } from '../weather/judge';

/** Losing the signal in the tower does not speak against a go. */
const SETTLED_BY_GO: HazardKind[] = ['outdated', 'warningsNotChecked'];
/** Where the forecast has no gust, or one near the limit, the anemometer decides. */
const SETTLED_BY_READING: HazardKind[] = [...SETTLED_BY_GO, 'gustUnknown', 'nearLimit'];

/** A record never changes, but its status says what its result is worth at this moment. */
export interface LmraStatus {
  tone: Tone;
  /** These hazards now speak against a go. */
  hazards: Hazard[];
  /** One of the hazards blocks work, and is new or stronger than the crew saw it. */
  hasTurned: boolean;
  /** These recent stops at the turbine stand beside a go. */
  stops: Lmra[];
}

/** A result holds for its day in Berlin. */
export function isPast({ submittedAt }: LmraOutcome, now: Date): boolean {
  return berlinDay(submittedAt) !== berlinDay(now);
}

export function isGoOfToday(lmra: LmraOutcome, now: Date): boolean {
  return lmra.result === 'go' && !isPast(lmra, now);
}

/** Without a look at the weather, a stop is red and a go is not green. */
export function uncheckedStatus({ result }: LmraOutcome): LmraStatus {
  return { tone: result === 'stop' ? 'stop' : 'unknown', hazards: [], hasTurned: false, stops: [] };
}

/** The situation is null while it is being read. */
export function lmraStatus(lmra: Lmra, situation: Situation | null): LmraStatus {
  if (situation === null || !isGoOfToday(lmra, situation.now)) return uncheckedStatus(lmra);

  const hazards = hazardsAgainst(lmra, situation);
  const stops = recentStops(situation.recentLmras, situation.now).filter((stop) =>
    isLatestOfItsActivity(stop, situation.recentLmras),
  );

  return {
    tone: hazards.length > 0 || stops.length > 0 ? 'caution' : 'go',
    hazards,
    hasTurned: hazards
      .filter((hazard) => isPresent(hazard) && blocksWork(hazard) && !isGap(hazard))
      .some((hazard) => !wasKnown(hazard, lmra)),
    stops,
  };
}

/** Returns what spoke against a go when it was locked, which is what its PDF says. */
export function recordedCautions({ reasons, weather, reading }: Assessment): Hazard[] {
  if (reasons.length > 0 || weather === null) return [];

  return cautionsAmong(weather.hazards, reading);
}

export function recordedTone(lmra: Lmra): Tone {
  return recordedCautions(lmra).length > 0 ? 'caution' : lmra.result;
}

function hazardsAgainst(go: Lmra, { limits, weather, recentLmras, now }: Situation): Hazard[] {
  const { activity } = go;
  // The limit in Settings may have been lowered since.
  const limitMs = Math.min(
    go.limitMs ?? Infinity,
    limitFor(activity, limits, '') ?? limits.windLimitMs,
  );
  const reading = newestReading(recentLmras, activity, now);

  const hazards = weather
    ? judgeNow({ weather, reading, height: heightOf(activity), limitMs, now }).hazards
    : readingHazards({ reading, limitMs });

  return cautionsAmong(hazards, go.reading);
}

function cautionsAmong(hazards: Hazard[], reading: Lmra['reading']): Hazard[] {
  const settled = reading?.standing === 'clears' ? SETTLED_BY_READING : SETTLED_BY_GO;

  return hazards.filter(({ kind }) => !settled.includes(kind));
}

function wasKnown(hazard: Hazard, go: Lmra): boolean {
  const recorded = findPresent(go.weather?.hazards ?? [], hazard.kind);

  return recorded !== undefined && (recorded.gustMs ?? 0) >= (hazard.gustMs ?? 0);
}

/** Within one job the list's order says which LMRA is later, since the clock may have been changed. */
function isLatestOfItsActivity(lmra: Lmra, lmras: Lmra[]): boolean {
  const isLater = (other: Lmra) =>
    other.jobId === lmra.jobId
      ? lmras.indexOf(other) > lmras.indexOf(lmra)
      : other.submittedAt > lmra.submittedAt;

  return !lmras.some((other) => other.activity === lmra.activity && isLater(other));
}
