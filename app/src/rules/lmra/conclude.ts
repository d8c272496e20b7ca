import { assess, provisionalResult, type Situation } from './assess';
import { isDraftExpired } from './draft';
import { gapsOf } from './gaps';
import { recentStops } from './recent';
import type { Assessment, Lmra, LmraDraft } from '../../types/lmra';

export type Conclusion = Assessment & Pick<Lmra, 'result' | 'submittedAt' | 'seenStopIds'>;

/** Every LMRA result comes from here. Returns null if the draft cannot be submitted now. */
export function conclude(draft: LmraDraft, situation: Situation): Conclusion | null {
  if (isDraftExpired(draft.touchedAt, situation.now)) return null;

  const assessment = assess(draft.form, situation);
  if (assessment === null || gapsOf(draft.form, assessment).length > 0) return null;

  return {
    ...assessment,
    result: provisionalResult(assessment),
    submittedAt: situation.now.toISOString(),
    seenStopIds: recentStops(situation.recentLmras, situation.now).map(({ id }) => id),
  };
}
