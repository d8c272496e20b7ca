import { DAY_MILLIS, HOUR_MILLIS } from './time';

export const BERLIN_ZONE = 'Europe/Berlin';

const hourFormat = new Intl.DateTimeFormat('en-GB', {
  timeZone: BERLIN_ZONE,
  hour: 'numeric',
  hourCycle: 'h23',
});

/** The hours are cached, because Intl is slow on a phone and every forecast needs the same ones. */
const hourCache = new Map<number, number>();

/** Returns the hour that Berlin's clocks show, from 0 to 23. */
export function berlinHour(time: string | Date): number {
  const hoursSince1970 = Math.floor(new Date(time).getTime() / HOUR_MILLIS);
  const hour =
    hourCache.get(hoursSince1970) ?? parseInt(hourFormat.format(new Date(time)), 10) % 24;
  hourCache.set(hoursSince1970, hour);

  return hour;
}

/** Returns the date in Berlin as YYYY-MM-DD. */
export function berlinDay(time: string | Date): string {
  const moment = new Date(time);
  // Berlin is ahead of UTC, so a lower hour means that it is past midnight there.
  const isPastMidnight = berlinHour(moment) < moment.getUTCHours();

  return dayAfter(moment.toISOString(), isPastMidnight ? 1 : 0);
}

export function dayAfter(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MILLIS).toISOString().slice(0, 10);
}
