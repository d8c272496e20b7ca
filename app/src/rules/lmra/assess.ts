import type { Weather } from '@turmlog/contract';

import { namedCrew, SMALLEST_CREW } from './crew';
import { limitFor, type Limits } from './limit';
import { repliesOf } from './questions';
import { weatherFor } from './weather';
import { weighReading, windReasons } from './wind';
import type { Assessment, Lmra, LmraForm } from '../../types/lmra';

/** All that decides an LMRA besides its form. */
export interface Situation {
  limits: Limits;
  /** The latest that the phone has, however old. */
  weather: Weather | null;
  now: Date;
}

/** The result that the form is heading for. A go counts only once no gap is left. */
export function comingResult({ reasons }: Assessment): Lmra['result'] {
  return reasons.length === 0 ? 'go' : 'stop';
}

/** Null until an activity is chosen. */
export function assess(form: LmraForm, situation: Situation): Assessment | null {
  const { activity } = form;
  if (activity === null) return null;

  const crew = namedCrew(form.crew);
  const answers = repliesOf(form);
  const limitMs = limitFor(activity, situation.limits, form.liftLimit);
  const weather =
    situation.weather && weatherFor(activity, situation.weather, limitMs, situation.now);
  const windContext = { activity, limitMs, weather };
  const reading = weighReading(form.reading, windContext, situation.now);

  const reasons = windReasons(reading, windContext);
  if (weather?.thunderstormWarning === 'inForce') reasons.push('thunderstormWarning');
  if (weather?.thunder) reasons.push('thunderForecast');
  if (answers.some(({ answer }) => answer === 'no')) reasons.push('answeredNo');
  if (activity !== 'ground' && crew.length < SMALLEST_CREW) reasons.push('crewTooSmall');

  return { ...windContext, crew, answers, reading, windNote: form.reading.note.trim(), reasons };
}
