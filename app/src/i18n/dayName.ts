import type { Localizer } from './createLocalizer';
import { dayAfter } from '../rules/berlin';

/** Returns "Today", "Tomorrow", or the weekday and date, with the year if it is another one. */
export function dayName(date: string, today: string, localizer: Localizer): string {
  const { day, weekdayAndDate } = localizer.format;
  const isThisYear = date.slice(0, 4) === today.slice(0, 4);

  return relativeDayName(date, today, localizer) ?? (isThisYear ? day(date) : weekdayAndDate(date));
}

export function relativeDayName(date: string, today: string, { t }: Localizer): string | null {
  if (date === today) return t('common.today');

  return date === dayAfter(today, 1) ? t('jobList.tomorrow') : null;
}
