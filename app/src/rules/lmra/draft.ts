import { repliesOf } from './questions';
import type { LmraDraft, LmraForm } from '../../types/lmra';
import { millisSince, MINUTE_MILLIS } from '../time';

const DRAFT_LIFETIME_MILLIS = 30 * MINUTE_MILLIS;

/** Nothing is preselected. There are fields for two names, since most work needs two people. */
export function emptyForm([first = '', second = '', ...others]: string[]): LmraForm {
  return {
    activity: null,
    crew: [first, second, ...others],
    liftLimit: '',
    reading: { gust: '', typedAt: null, source: null, note: '', earlierNote: '' },
    answers: {},
    notes: {},
    confirmed: false,
  };
}

/** A draft also expires when the clock was set back, because its age is unknown then. */
export function isDraftExpired(touchedAt: string, now: Date): boolean {
  return (millisSince(touchedAt, now) ?? Infinity) >= DRAFT_LIFETIME_MILLIS;
}

/** Clears the entries that are valid only for one moment and one activity. Names and notes stay. */
export function withoutChecks(form: LmraForm): LmraForm {
  const { note } = form.reading;
  return {
    ...form,
    liftLimit: '',
    reading: { gust: '', typedAt: null, source: null, note, earlierNote: note },
    answers: {},
    confirmed: false,
  };
}

export function hasChecks({ liftLimit, reading, answers, confirmed }: LmraForm): boolean {
  const hasAnswers = Object.keys(answers).length > 0;

  return hasAnswers || confirmed || liftLimit !== '' || reading.gust !== '';
}

/** The answers of an expired draft do not count, because the form will clear them. */
export function draftProgress(
  { form, touchedAt }: LmraDraft,
  now: Date,
): { done: number; total: number } {
  const replies = repliesOf(isDraftExpired(touchedAt, now) ? withoutChecks(form) : form);

  return { done: replies.filter(({ answer }) => answer !== null).length, total: replies.length };
}
