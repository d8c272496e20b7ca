import { getISODay } from 'date-fns/getISODay';
import { getISOWeek } from 'date-fns/getISOWeek';
import { getISOWeekYear } from 'date-fns/getISOWeekYear';
import { parseISO } from 'date-fns/parseISO';

import { dayAfter } from '../berlin';

/** Weeks are numbered as in Germany. Around New Year, a week's year can differ from its days'. */
export interface Week {
  year: number;
  number: number;
  monday: string;
  sunday: string;
}

export function weekOf(day: string): Week {
  const date = parseISO(day);
  const monday = dayAfter(day, 1 - getISODay(date));

  return {
    year: getISOWeekYear(date),
    number: getISOWeek(date),
    monday,
    sunday: dayAfter(monday, 6),
  };
}

export function weekAfter({ monday }: Week, weeks: number): Week {
  return weekOf(dayAfter(monday, 7 * weeks));
}
