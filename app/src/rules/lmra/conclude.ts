import { assess, comingResult, type Situation } from './assess';
import { hasLapsed } from './draft';
import { gapsOf } from './gaps';
import type { Assessment, Lmra, LmraDraft, LmraOutcome } from '../../types/lmra';
import { berlinDay } from '../berlin';

export type Conclusion = Assessment & Pick<Lmra, 'result' | 'submittedAt'>;

/** The only way to a result. Null for a draft that cannot be submitted at this moment. */
export function conclude(draft: LmraDraft, situation: Situation): Conclusion | null {
  if (hasLapsed(draft.touchedAt, situation.now) || gapsOf(draft.form).length > 0) return null;

  const assessment = assess(draft.form, situation);
  if (assessment === null) return null;

  return {
    ...assessment,
    result: comingResult(assessment),
    submittedAt: situation.now.toISOString(),
  };
}

/** A result holds for its day in Berlin. */
export function isPast({ submittedAt }: LmraOutcome, now: Date): boolean {
  return berlinDay(submittedAt) !== berlinDay(now);
}
