import type { Situation } from './assess';
import { limitFor } from './limit';
import { newestReading, recentStops } from './recent';
import { heightOf } from './weather';
import type { Assessment, Lmra, LmraOutcome } from '../../types/lmra';
import type { Tone } from '../../types/tone';
import type { Hazard, HazardKind } from '../../types/weather';
import { berlinDay } from '../berlin';
import { readingHazards } from '../weather/findHazards';
import { blocksWork, findPresent, isPresent } from '../weather/hazards';
import { judgeNow } from '../weather/judge';

/** A go had a current gust, and losing the signal in the tower does not speak against it. */
const SETTLED_BY_GO: HazardKind[] = ['gustUnknown', 'outdated', 'warningsNotChecked'];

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
  const stops = recentStops(situation.recentLmras, situation.now).filter(
    (stop) => !isSuperseded(stop, lmra, situation.recentLmras),
  );

  return {
    tone: hazards.length > 0 || stops.length > 0 ? 'caution' : 'go',
    hazards,
    hasTurned: hazards.some(
      (hazard) => isPresent(hazard) && blocksWork(hazard) && !wasKnown(hazard, lmra),
    ),
    stops,
  };
}

/** Returns what spoke against a go when it was locked, which is what its PDF says. */
export function recordedCautions({ reasons, weather, reading }: Assessment): Hazard[] {
  if (reasons.length > 0 || weather === null) return [];

  return cautionsAmong(weather.hazards, reading?.standing === 'clears');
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

  return cautionsAmong(hazards, reading !== null);
}

function cautionsAmong(hazards: Hazard[], hasReading: boolean): Hazard[] {
  // Near the limit the anemometer decides.
  const settled: HazardKind[] = hasReading ? [...SETTLED_BY_GO, 'nearLimit'] : SETTLED_BY_GO;

  return hazards.filter((hazard) => !isPresent(hazard) || !settled.includes(hazard.kind));
}

function wasKnown(hazard: Hazard, go: Lmra): boolean {
  const recorded = findPresent(go.weather?.hazards ?? [], hazard.kind);

  return recorded !== undefined && (recorded.gustMs ?? 0) >= (hazard.gustMs ?? 0);
}

/** A later LMRA for the same activity supersedes a stop, if it is in the stop's job or the go's. */
function isSuperseded(stop: Lmra, go: Lmra, lmras: Lmra[]): boolean {
  return lmras.some((other, index) => {
    if (other.activity !== stop.activity) return false;
    if (other.jobId === stop.jobId) return index > lmras.indexOf(stop);

    return other.jobId === go.jobId && other.submittedAt > stop.submittedAt;
  });
}
