import { daylightOn } from './daylight';
import { type ForecastDay, forecastDays } from './days';
import { serverTime } from './freshness';
import { type DayPlan, planDay, planTogether } from './windows';
import { needsDaylight, workContext, workLimit } from './work';
import type { PlannedWork } from '../../types/plannedWork';
import type { WeatherContext } from '../../types/weather';
import { berlinDay } from '../berlin';
import type { Situation } from '../lmra/assess';

/** Where several reasons keep a day from being planned, the first of these is given. */
const NO_PLAN_REASONS = ['loading', 'past', 'noLimit', 'locked', 'noForecast'] as const;
type NoPlanReason = (typeof NO_PLAN_REASONS)[number];

/** A work day has a plan, or the reason why it has none. */
export type WorkDay =
  | { date: string; plan: DayPlan; reason: null }
  | { date: string; plan: null; reason: NoPlanReason };

export interface WorkInSituation {
  work: PlannedWork;
  /** The situation is the one at the work's turbine, or null while it loads. */
  situation: Situation | null;
}

/** Plans a day of the forecast, within daylight if the work needs it. */
export function planWork(work: PlannedWork, context: WeatherContext, day: ForecastDay): DayPlan {
  return planDay(context, day, needsDaylight(work) ? daylightOn(day.date, work.turbine) : null);
}

/** Finds, for each date, the windows that suit all of the works. */
export function planWorkDays(
  works: WorkInSituation[],
  dates: string[],
  maySeeAll: boolean,
): WorkDay[] {
  const days = works.flatMap((work) => daysOfWork(work, dates, maySeeAll));

  return dates.map((date) => {
    const sameDays = days.filter((day) => day.date === date);
    const reason = NO_PLAN_REASONS.find((name) => sameDays.some((day) => day.reason === name));
    const [first, ...others] = sameDays.flatMap(({ plan }) => plan ?? []);
    if (reason || !first) return withoutPlan(date, reason ?? 'noForecast');

    return { date, plan: others.reduce(planTogether, first), reason: null };
  });
}

function daysOfWork(
  { work, situation }: WorkInSituation,
  dates: string[],
  maySeeAll: boolean,
): WorkDay[] {
  if (situation === null) return dates.map((date) => withoutPlan(date, 'loading'));

  const { weather, limits, now } = situation;
  const today = berlinDay(weather ? serverTime(weather, now) : now);
  const context = workContext(work, situation);
  const forecast = weather && forecastDays(weather, today, maySeeAll);

  return dates.map((date) => {
    if (date < today) return withoutPlan(date, 'past');
    if (workLimit(work, limits) === null) return withoutPlan(date, 'noLimit');
    if (forecast?.lockedDates.includes(date)) return withoutPlan(date, 'locked');

    const day = forecast?.open.find((candidate) => candidate.date === date);
    if (!context || !day) return withoutPlan(date, 'noForecast');

    return { date, plan: planWork(work, context, day), reason: null };
  });
}

function withoutPlan(date: string, reason: NoPlanReason): WorkDay {
  return { date, plan: null, reason };
}
