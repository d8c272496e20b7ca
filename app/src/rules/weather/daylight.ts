import type { Position } from '@turmlog/contract';
import { getTimes } from 'suncalc';

import { HOUR_MILLIS } from '../time';

/** The times are null on a day without a sunrise or a sunset, which Germany does not have. */
export interface Daylight {
  sunrise: Date | null;
  sunset: Date | null;
}

export function daylightOn(date: string, { lat, lon }: Position): Daylight {
  return getTimes(new Date(`${date}T12:00:00Z`), lat, lon);
}

/** An hour counts as light only if the sun is up from its start to its end. */
export function isLightHour(time: string, { sunrise, sunset }: Daylight): boolean {
  if (sunrise === null || sunset === null) return false;

  const startMillis = Date.parse(time);
  return startMillis >= sunrise.getTime() && startMillis + HOUR_MILLIS <= sunset.getTime();
}
