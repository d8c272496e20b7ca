import type { TFunction } from 'i18next';

import { LOCALES } from './locales';
import { BERLIN_ZONE } from '../rules/berlin';
import { ageMs, DAY_MS, HOUR_MS, MINUTE_MS } from '../rules/time';
import type { Language } from '../types/language';

/** Takes an ISO day or time. */
type Style = (iso: string) => string;

/** Always in Berlin time, wherever the phone thinks it is. */
export interface DateFormat {
  date: Style;
  /** With the weekday, and without the year. */
  day: Style;
  dayAndMonth: Style;
  /** Without the year. */
  dayAndTime: Style;
  /** With the weekday and the year. */
  dateAndTime: Style;
  /** The same without the time. */
  weekdayAndDate: Style;
  weekday: Style;
  weekdayAndTime: Style;
  time: Style;
  age: (iso: string, now: Date) => string;
}

export function createDateFormat(language: Language, t: TFunction): DateFormat {
  function style(options: Intl.DateTimeFormatOptions): Style {
    const format = new Intl.DateTimeFormat(LOCALES[language], {
      ...options,
      timeZone: BERLIN_ZONE,
    });

    return (iso) => format.format(new Date(iso));
  }

  function age(iso: string, now: Date): string {
    const ms = ageMs(iso, now);
    if (ms === null) return t('age.unknown');
    if (ms < MINUTE_MS) return t('age.justNow');

    // A unit is rounded only once the age is several of them, so that rounding never takes much off.
    const hours = Math.floor(ms / HOUR_MS);
    const minutes = Math.floor((ms % HOUR_MS) / MINUTE_MS);
    if (hours === 0) return t('age.minutes', { count: minutes });
    if (hours < 5 && minutes > 0) return t('age.hoursAndMinutes', { hours, minutes });
    if (ms < 4 * DAY_MS) return t('age.hours', { count: Math.round(ms / HOUR_MS) });

    return t('age.days', { count: Math.round(ms / DAY_MS) });
  }

  const dayAndMonth: Intl.DateTimeFormatOptions =
    language === 'de' ? { day: '2-digit', month: '2-digit' } : { day: 'numeric', month: 'short' };

  const clock: Intl.DateTimeFormatOptions = {
    hour: '2-digit',
    minute: '2-digit',
    hourCycle: 'h23',
  };

  return {
    date: style({ ...dayAndMonth, year: 'numeric' }),
    day: style({ ...dayAndMonth, weekday: 'short' }),
    dayAndMonth: style(dayAndMonth),
    dayAndTime: style({ ...dayAndMonth, ...clock }),
    dateAndTime: style({ ...dayAndMonth, ...clock, weekday: 'short', year: 'numeric' }),
    weekdayAndDate: style({ ...dayAndMonth, weekday: 'short', year: 'numeric' }),
    weekday: style({ weekday: 'short' }),
    weekdayAndTime: style({ ...clock, weekday: 'short' }),
    time: style(clock),
    age,
  };
}
