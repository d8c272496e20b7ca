import type { ForecastHour } from '@turmlog/contract';

import { type Daylight, isLightHour } from './daylight';
import type { ForecastDay } from './days';
import { serverTime } from './freshness';
import { blocksWork, isDataGap, worstFirst, worstTone } from './hazards';
import { isInHour, judgeHour } from './judge';
import type { Tone } from '../../types/tone';
import type { Hazard, Judgement, WeatherContext } from '../../types/weather';
import { berlinHour } from '../berlin';
import { HOUR_MILLIS } from '../time';

export const WORKDAY = { from: 6, until: 18 };
const MIN_WINDOW_MILLIS = 2 * HOUR_MILLIS;

export interface JudgedHour extends Judgement, Pick<ForecastHour, 'time' | 'precipProb'> {
  isNow: boolean;
  /** The work needs daylight, and the sun is down for some of this hour. */
  isTooDark: boolean;
  /** `remainingMillis` is the part of the hour that is still to come. */
  remainingMillis: number;
}

/** A window is given in hours on Berlin's clocks. */
export interface WorkWindow {
  from: number;
  until: number;
  /** The window's first hour has begun, so it starts now and not on that hour. */
  startsNow: boolean;
  hours: JudgedHour[];
}

export interface DayPlan {
  date: string;
  hours: JudgedHour[];
  outlook: 'allDay' | 'partly' | 'none' | 'unknown' | 'trend' | 'over';
  tone: Tone;
  windows: WorkWindow[];
  /** These hazards lie within the windows. */
  cautions: Hazard[];
  /** These hazards keep the other working hours out of a window. */
  obstacles: Hazard[];
}

/**
 * Judges each hour of a day, and finds the work windows in what is left of it. If `daylight` is given,
 * the windows lie within it.
 */
export function planDay(
  context: WeatherContext,
  day: ForecastDay,
  daylight: Daylight | null = null,
): DayPlan {
  const time = serverTime(context.weather, context.now);
  const hours = day.hours.map((hour) => ({
    ...judgeHour(context, hour),
    time: hour.time,
    precipProb: hour.precipProb,
    isNow: isInHour(hour, time),
    isTooDark: daylight !== null && !isLightHour(hour.time, daylight),
    remainingMillis: remainingMillisOf(hour, time),
  }));

  return planHours(day, hours);
}

/** Joins two plans of one day into the plan that suits both. Its wind figures are the first plan's. */
export function planTogether(first: DayPlan, second: DayPlan): DayPlan {
  const hours = first.hours.map((hour) => {
    const both = [hour, ...second.hours.filter(({ time }) => time === hour.time)];

    return {
      ...hour,
      tone: worstTone(both.map(({ tone }) => tone)),
      hazards: hazardsOf(both),
      isTooDark: both.some(({ isTooDark }) => isTooDark),
    };
  });
  const isTrend = first.outlook === 'trend' || second.outlook === 'trend';

  return planHours({ date: first.date, isTrend }, hours);
}

function planHours(day: Pick<ForecastDay, 'date' | 'isTrend'>, hours: JudgedHour[]): DayPlan {
  // Darkness shortens the working day. It is no hazard, so a calm winter day is still green.
  const workingHours = day.isTrend
    ? []
    : hours.filter((hour) => isWorkingHourAhead(hour) && !hour.isTooDark);
  const windows = findWindows(workingHours);
  const obstacles = hazardsOf(workingHours).filter(blocksWork);
  const outlook = day.isTrend ? 'trend' : outlookOf(windows.length > 0, obstacles);

  return {
    date: day.date,
    hours,
    outlook,
    tone: toneOf(outlook, workingHours),
    windows,
    cautions: hazardsOf(windows.flatMap((window) => window.hours)),
    obstacles,
  };
}

export function hazardsOf(hours: Judgement[]): Hazard[] {
  return worstFirst(hours.flatMap(({ hazards }) => hazards));
}

export function isWorkingHourAhead({ time, remainingMillis }: JudgedHour): boolean {
  const hour = berlinHour(time);

  return remainingMillis > 0 && hour >= WORKDAY.from && hour < WORKDAY.until;
}

function remainingMillisOf(hour: ForecastHour, time: Date): number {
  const untilEndMillis = Date.parse(hour.time) + HOUR_MILLIS - time.getTime();

  return Math.max(0, Math.min(HOUR_MILLIS, untilEndMillis));
}

function findWindows(workingHours: JudgedHour[]): WorkWindow[] {
  const runs: WorkWindow[] = [];
  for (const hour of workingHours.filter(({ hazards }) => !hazards.some(blocksWork))) {
    const from = berlinHour(hour.time);
    const run = runs.at(-1);

    if (run?.until === from) {
      run.until++;
      run.hours.push(hour);
    } else {
      runs.push({ from, until: from + 1, startsNow: hour.isNow, hours: [hour] });
    }
  }

  return runs.filter(
    ({ hours }) => hours.reduce((sum, hour) => sum + hour.remainingMillis, 0) >= MIN_WINDOW_MILLIS,
  );
}

function outlookOf(hasWindow: boolean, obstacles: Hazard[]): DayPlan['outlook'] {
  // With nothing in the way, a day lacks a window only when less than two hours of it are left.
  if (obstacles.length === 0) return hasWindow ? 'allDay' : 'over';
  if (hasWindow) return 'partly';

  return obstacles.every(isDataGap) ? 'unknown' : 'none';
}

/** A day is red only if it has no window, and green only if all its remaining working hours are. */
function toneOf(outlook: DayPlan['outlook'], workingHours: Judgement[]): Tone {
  if (outlook === 'none') return 'stop';

  const tone = worstTone(workingHours.map((hour) => hour.tone));
  if (tone === 'stop') return 'caution';

  return tone === 'go' && outlook !== 'allDay' ? 'unknown' : tone;
}
