import { DAY_MILLIS, HOUR_MILLIS } from './time';

export const BERLIN_ZONE = 'Europe/Berlin';
export const WINTER_OFFSET = '+01:00';
const SUMMER_OFFSET = '+02:00';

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

/** Returns the time that Berlin's clocks show, as "07:30". */
export function berlinTime(moment: Date): string {
  return clockTime(berlinHour(moment), moment.getUTCMinutes());
}

export function clockTime(hour: number, minute: number): string {
  return [hour, minute].map((part) => String(part).padStart(2, '0')).join(':');
}

/**
 * Returns the moments of a day at which Berlin's clocks show a time. There is none in the hour that
 * they skip in March, and there are two in the hour that they repeat in October.
 */
export function berlinMoments(day: string, time: string): Date[] {
  return [SUMMER_OFFSET, WINTER_OFFSET]
    .map((offset) => new Date(`${day}T${time}:00${offset}`))
    .filter((moment) => berlinTime(moment) === time);
}

export function dayAfter(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MILLIS).toISOString().slice(0, 10);
}
