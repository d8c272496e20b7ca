import type { TFunction } from 'i18next';

import { LOCALES } from './locales';
import { BERLIN_ZONE } from '../rules/berlin';
import { millisSince, DAY_MILLIS, HOUR_MILLIS, MINUTE_MILLIS } from '../rules/time';
import type { Language } from '../types/language';

/** Formats an ISO date or timestamp. */
type DateFormatter = (iso: string) => string;

/** All dates and times are shown in Berlin time, whatever the phone's time zone is. */
export interface DateFormat {
  date: DateFormatter;
  /** Shows the weekday, day and month. */
  day: DateFormatter;
  dayAndMonth: DateFormatter;
  /** Shows an ISO day's day and month, and its year only if that is not the year of `today`. */
  shortDate: (day: string, today: string) => string;
  /** Shows the day, month and time. */
  dayAndTime: DateFormatter;
  /** Shows the weekday, the full date and the time. */
  dateAndTime: DateFormatter;
  /** Shows the weekday and the full date. */
  weekdayAndDate: DateFormatter;
  weekday: DateFormatter;
  weekdayAndTime: DateFormatter;
  time: DateFormatter;
  age: (iso: string, now: Date) => string;
}

export function createDateFormat(language: Language, t: TFunction): DateFormat {
  function formatter(options: Intl.DateTimeFormatOptions): DateFormatter {
    const format = new Intl.DateTimeFormat(LOCALES[language], {
      ...options,
      timeZone: BERLIN_ZONE,
    });

    return (iso) => format.format(new Date(iso));
  }

  function age(iso: string, now: Date): string {
    const millis = millisSince(iso, now);
    if (millis === null) return t('age.unknown');
    if (millis < MINUTE_MILLIS) return t('age.justNow');

    // An age is rounded to hours or days only once it spans several, so the error stays small.
    const hours = Math.floor(millis / HOUR_MILLIS);
    const minutes = Math.floor((millis % HOUR_MILLIS) / MINUTE_MILLIS);
    if (hours === 0) return t('age.minutes', { count: minutes });
    if (hours < 5 && minutes > 0) return t('age.hoursAndMinutes', { hours, minutes });
    if (millis < 4 * DAY_MILLIS) return t('age.hours', { count: Math.round(millis / HOUR_MILLIS) });

    return t('age.days', { count: Math.round(millis / DAY_MILLIS) });
  }

  const dayAndMonth: Intl.DateTimeFormatOptions =
    language === 'de' ? { day: '2-digit', month: '2-digit' } : { day: 'numeric', month: 'short' };

  const clock: Intl.DateTimeFormatOptions = {
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  };

  const withYear = formatter({ ...dayAndMonth, year: 'numeric' });
  const withoutYear = formatter(dayAndMonth);

  return {
    date: withYear,
    day: formatter({ ...dayAndMonth, weekday: 'short' }),
    dayAndMonth: withoutYear,
    shortDate: (day, today) =>
      day.slice(0, 4) === today.slice(0, 4) ? withoutYear(day) : withYear(day),
    dayAndTime: formatter({ ...dayAndMonth, ...clock }),
    dateAndTime: formatter({ ...dayAndMonth, ...clock, weekday: 'short', year: 'numeric' }),
    weekdayAndDate: formatter({ ...dayAndMonth, weekday: 'short', year: 'numeric' }),
    weekday: formatter({ weekday: 'short' }),
    weekdayAndTime: formatter({ ...clock, weekday: 'short' }),
    time: formatter(clock),
    age,
  };
}
