import { berlinDay } from './berlin';
import type { Situation } from './lmra/assess';
import { activeStops } from './lmra/recent';
import { isPast, lmraStatus, type LmraStatus, uncheckedStatus } from './lmra/status';
import { stateLeftTone } from './turbineLog';
import type { JobSummary } from '../types/job';
import type { Lmra, LmraDraft, LmraOutcome } from '../types/lmra';
import type { Tone } from '../types/tone';

interface LmraOfJob {
  kind: 'lmra';
  lmra: LmraOutcome;
  status: LmraStatus;
}

/** A job's row says one of these things in its status line. */
export type JobStatus =
  | LmraOfJob
  | { kind: 'stopInOtherJob'; stop: Lmra }
  | { kind: 'handedOver'; day: string }
  | { kind: 'draft'; draft: LmraDraft }
  | { kind: 'done'; tone: Tone }
  | { kind: 'overdue' | 'window' | 'loading' };

/** The situation is null while it loads, and nothing is green until then. */
export function jobStatus(
  job: JobSummary,
  situation: Situation | null,
  draft: LmraDraft | null,
  now: Date,
): JobStatus {
  const today = berlinDay(now);
  const stops = activeStops(situation?.recentLmras ?? [], now);
  const current = currentLmra(job, situation, stops, now);
  const done = { kind: 'done', tone: doneTone(job, situation, current) } as const;
  if (current?.status.tone === 'stop') return current;
  if (job.status === 'done' && hasStateLeftOrFindings(job)) return done;
  if (current && current.status.tone !== 'go') return current;

  const stop = stops.at(-1);
  if (stop && job.status === 'open') return { kind: 'stopInOtherJob', stop };
  if (job.handedOverOn) return { kind: 'handedOver', day: job.handedOverOn };
  if (draft && berlinDay(draft.touchedAt) === today) return { kind: 'draft', draft };
  if (current && goSpeaksFor(job, today)) return current;

  if (job.status === 'done') return done;
  if (job.date < today) return { kind: 'overdue' };
  return { kind: situation === null ? 'loading' : 'window' };
}

/** A row does not say what its go was for, so a go stands for no later day or other activity. */
function goSpeaksFor(job: JobSummary, today: string): boolean {
  if (job.date > today) return false;

  return job.activity === null || job.activity === job.latestLmra?.activity;
}

/**
 * A done job's row shows the state left instead of today's go. So it must not be green while anything
 * speaks against that go.
 */
function doneTone(job: JobSummary, situation: Situation | null, current: LmraOfJob | null): Tone {
  const tone = stateLeftTone(job.stateLeft, situation);

  return tone === 'go' && current?.status.tone === 'caution' ? 'unknown' : tone;
}

function hasStateLeftOrFindings({ stateLeft, findingCounts }: JobSummary): boolean {
  return stateLeft !== null || Object.values(findingCounts).some((count) => count > 0);
}

/** A stop that still stands counts even if a wrong clock dated the job's last LMRA to another day. */
function currentLmra(
  { id, latestLmra, liftLimitMs }: JobSummary,
  situation: Situation | null,
  stops: Lmra[],
  now: Date,
): LmraOfJob | null {
  const isOwn = ({ jobId }: Lmra) => jobId === id;
  const ofToday = latestLmra && !isPast(latestLmra, now) ? latestLmra : null;

  if (ofToday?.result === 'go') {
    const go = situation?.recentLmras.findLast(isOwn);
    const status = go ? lmraStatus(go, situation, liftLimitMs) : uncheckedStatus(ofToday);

    return { kind: 'lmra', lmra: ofToday, status };
  }

  const stop = stops.findLast(isOwn) ?? ofToday;
  return stop && { kind: 'lmra', lmra: stop, status: uncheckedStatus(stop) };
}
