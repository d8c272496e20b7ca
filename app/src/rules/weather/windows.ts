import type { ForecastHour } from '@turmlog/contract';

import { berlinDay, berlinHour } from '../berlin';
import type { ForecastDay } from './days';
import { judgeGust } from './verdict';

export const WORKDAY = { from: 6, until: 18 };
const SHORTEST_WINDOW_HOURS = 2;

type Obstacle = 'wind' | 'thunder' | 'ice' | 'unknown';

/** In hours on Berlin's clocks. */
interface WorkWindow {
  from: number;
  until: number;
}

export interface DayPlan {
  outlook: 'allDay' | 'partly' | 'none' | 'unknown' | 'trend' | 'over';
  windows: WorkWindow[];
  /** What keeps the other working hours out of a window. */
  obstacles: Obstacle[];
}

/** Today's plan leaves out the windows that have ended. */
export function planDay(day: ForecastDay, limitMs: number, now: Date): DayPlan {
  const plan = planWholeDay(day, limitMs);
  if (day.date !== berlinDay(now)) return plan;

  const thisHour = berlinHour(now);
  const lastEnd = plan.windows.at(-1)?.until ?? WORKDAY.until;
  if (thisHour >= lastEnd) return { outlook: 'over', windows: [], obstacles: [] };

  return { ...plan, windows: plan.windows.filter(({ until }) => until > thisHour) };
}

function planWholeDay(day: ForecastDay, limitMs: number): DayPlan {
  if (day.isTrend) return { outlook: 'trend', windows: [], obstacles: [] };

  const runs: WorkWindow[] = [];
  const found = new Set<Obstacle>();
  for (const hour of workingHours(day)) {
    const from = berlinHour(hour.time);
    const obstacle = obstacleIn(hour, limitMs);
    const run = runs.at(-1);

    if (obstacle) found.add(obstacle);
    else if (run?.until === from) run.until++;
    else runs.push({ from, until: from + 1 });
  }

  const windows = runs.filter(({ from, until }) => until - from >= SHORTEST_WINDOW_HOURS);
  const obstacles = [...found];
  return { outlook: outlookOf(windows, obstacles), windows, obstacles };
}

function workingHours({ hours }: ForecastDay): ForecastHour[] {
  return hours.filter(({ time }) => isWithin(WORKDAY, time));
}

function isWithin({ from, until }: WorkWindow, time: string): boolean {
  return berlinHour(time) >= from && berlinHour(time) < until;
}

function obstacleIn(hour: ForecastHour, limitMs: number): Obstacle | null {
  const verdict = judgeGust(hour.gustHubMs, limitMs);
  if (verdict === 'above') return 'wind';
  if (hour.thunder) return 'thunder';
  if (hour.icing === 'likely') return 'ice';

  const isKnown = verdict !== 'unknown' && hour.thunder !== null && hour.icing !== 'unknown';
  return isKnown ? null : 'unknown';
}

function outlookOf(windows: WorkWindow[], obstacles: Obstacle[]): DayPlan['outlook'] {
  if (windows.length > 0) return obstacles.length === 0 ? 'allDay' : 'partly';

  return obstacles.every((obstacle) => obstacle === 'unknown') ? 'unknown' : 'none';
}
