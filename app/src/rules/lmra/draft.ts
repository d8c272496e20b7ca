import type { LmraForm } from '../../types/lmra';
import { ageMs, MINUTE_MS } from '../time';

const LAPSES_AFTER_MS = 30 * MINUTE_MS;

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

/** Also when the clock was set back, since the draft's age is unknown then. */
export function hasLapsed(touchedAt: string, now: Date): boolean {
  return (ageMs(touchedAt, now) ?? Infinity) >= LAPSES_AFTER_MS;
}

/** Clears all that holds only for one moment and one activity. Names and notes stay. */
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
