import { STATE_LEFT_TONES } from './conditionTones';
import type { Situation } from './lmra/assess';
import { activeStops } from './lmra/recent';
import type { JobSummary, StateLeft } from '../types/job';
import type { Tone } from '../types/tone';

export interface LastState {
  state: StateLeft;
  /** The date is null if the job has been moved to a day that is still to come. */
  date: string | null;
}

/** Jobs of the same day keep their order. */
export function newestFirst(jobs: JobSummary[]): JobSummary[] {
  return [...jobs].sort((a, b) => Date.parse(b.date) - Date.parse(a.date));
}

/** Returns the state left by the newest job that names one. A job still to come gives no all-clear. */
export function lastStateLeft(jobs: JobSummary[], today: string): LastState | null {
  for (const { stateLeft, date } of newestFirst(jobs)) {
    if (stateLeft === null) continue;
    if (date <= today) return { state: stateLeft, date };
    if (stateLeft !== 'running') return { state: stateLeft, date: null };
  }
  return null;
}

/** A running turbine is not green while a stop stands there, or while the situation loads. */
export function stateLeftTone(state: StateLeft | null, situation: Situation | null): Tone {
  const tone = state ? STATE_LEFT_TONES[state] : 'unknown';
  const mayBeGreen =
    situation !== null && activeStops(situation.recentLmras, situation.now).length === 0;

  return tone === 'go' && !mayBeGreen ? 'unknown' : tone;
}

/** The condition is never green, because the phone knows only what its own jobs have found. */
export function conditionTone(
  counts: { open: number; major: number },
  state: StateLeft | undefined,
): Tone {
  if (counts.major > 0 || state === 'stopped') return 'stop';

  return counts.open > 0 || state === 'limited' ? 'caution' : 'unknown';
}
