import { namedCrew, MIN_CREW_SIZE } from './crew';
import { limitFor, type Limits } from './limit';
import { repliesOf } from './questions';
import { newestReading, replacesReading } from './recent';
import { heightOf, recordWeather } from './weather';
import { hasHazard, parseReading, evaluateReading, windReasons } from './wind';
import type { Assessment, Lmra, LmraForm } from '../../types/lmra';
import type { CachedWeather } from '../../types/weather';
import { judgeGust } from '../weather/verdict';

/** A situation is everything besides the form that decides an LMRA. */
export interface Situation {
  limits: Limits;
  /** `weather` is the latest weather that the phone has, however old it is. */
  weather: CachedWeather | null;
  /** `recentLmras` holds the LMRAs of the last day at this turbine, from any job. */
  recentLmras: Lmra[];
  now: Date;
}

/** Returns the result that the form would have now. A go counts only once the form is complete. */
export function provisionalResult({ reasons }: Assessment): Lmra['result'] {
  return reasons.length === 0 ? 'go' : 'stop';
}

/** Returns null until an activity is chosen. */
export function assess(form: LmraForm, situation: Situation): Assessment | null {
  const { activity } = form;
  if (activity === null) return null;

  const { limits, now } = situation;
  const crew = namedCrew(form.crew);
  const answers = repliesOf(form);
  const limitMs = limitFor(activity, limits, form.liftLimit) ?? exceededGeneralLimit(form, limits);
  const locked = newestReading(situation.recentLmras, activity, now);
  const earlierReading = locked && !replacesReading(form.reading, locked, activity) ? locked : null;
  const weather =
    situation.weather &&
    recordWeather({
      weather: situation.weather,
      reading: earlierReading,
      height: heightOf(activity),
      // A lift's limit is never higher than the general one.
      limitMs: limitMs ?? limits.windLimitMs,
      now,
    });
  const windContext = { activity, limitMs, weather, earlierReading };
  const reading = evaluateReading(form.reading, windContext, now);

  const reasons = windReasons(reading, windContext);
  if (hasHazard(windContext, 'thunderWarning')) reasons.push('thunderstormWarning');
  if (hasHazard(windContext, 'thunder')) reasons.push('thunderForecast');
  if (answers.some(({ answer }) => answer === 'no')) reasons.push('answeredNo');
  if (activity !== 'ground' && crew.length < MIN_CREW_SIZE) reasons.push('crewTooSmall');

  return { ...windContext, crew, answers, reading, windNote: form.reading.note.trim(), reasons };
}

/** A lift needs no limit from its plan if the reading is above even the general limit. */
function exceededGeneralLimit({ reading }: LmraForm, { windLimitMs }: Limits): number | null {
  return judgeGust(parseReading(reading.gust).value, windLimitMs) === 'above' ? windLimitMs : null;
}
