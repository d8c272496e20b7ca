import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { millisecondsInHour } from 'date-fns/constants';
import { differenceInHours } from 'date-fns/differenceInHours';
import { startOfDay } from 'date-fns/startOfDay';

const BERLIN = tz('Europe/Berlin');

/** Returns the start of each hour of some Berlin days. Two days a year have 23 and 25 hours. */
export function berlinHours(firstDay: Date, days: number): number[] {
  const midnight = startOfDay(firstDay, { in: BERLIN });
  const length = differenceInHours(addDays(midnight, days), midnight);

  return Array.from({ length }, (_, hour) => midnight.getTime() + hour * millisecondsInHour);
}

/** Berlin is a whole number of hours from UTC, which the server's own zone may not be. */
export function startOfBerlinHour(time: Date): number {
  return Math.floor(time.getTime() / millisecondsInHour) * millisecondsInHour;
}
