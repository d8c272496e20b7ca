import { noCalmerThan, type Conditions, type ForecastHour, type Weather } from '@turmlog/contract';

import { judgeGust, judgeGustOfAge } from './verdict';
import { warningsCheck } from './warnings';
import type { WeatherStamps } from '../../types/weather';
import type { Verdict } from '../../types/wind';
import { HOUR_MS, isWithinLast, MINUTE_MS } from '../time';

export const GROUND_WIND_HEIGHT_M = 10;
const FRESH_FOR_MS = 30 * MINUTE_MS;
const LOOK_AHEAD_MS = 6 * HOUR_MS;

export interface CurrentWeather extends Conditions {
  /** Fresh weather, an older forecast for this hour, or nothing that covers this hour. */
  basis: 'fresh' | 'savedForecast' | 'none';
  visibilityM: number | null;
}

export const NOTHING_KNOWN: CurrentWeather = {
  basis: 'none',
  windMs: null,
  gustMs: null,
  windHubMs: null,
  gustHubMs: null,
  windDirectionDeg: null,
  tempC: null,
  precipMm: null,
  visibilityM: null,
  thunder: null,
  icing: 'unknown',
};

export function isFresh({ fetchedAt }: { fetchedAt: string }, now: Date): boolean {
  return isWithinLast(FRESH_FOR_MS, fetchedAt, now);
}

/** When it is not, the weather is worth fetching again. */
export function isUpToDate(stamps: WeatherStamps, now: Date): boolean {
  return isFresh(stamps, now) && warningsCheck(stamps, now) !== 'notChecked';
}

export function currentWeather(weather: Weather, now: Date): CurrentWeather {
  const { snapshot } = weather;
  const hour = weather.hours.find((candidate) => isThisHour(candidate, now));

  if (!isFresh(snapshot, now)) {
    if (!hour) return NOTHING_KNOWN;

    // What the snapshot reported earlier in this hour still warns.
    const known = isThisHour(hour, new Date(snapshot.fetchedAt))
      ? noCalmerThan(snapshot, hour)
      : hour;

    return { ...known, basis: 'savedForecast', visibilityM: null };
  }

  // A rougher hour may have begun since the snapshot was made.
  return { ...noCalmerThan(hour ?? snapshot, snapshot), basis: 'fresh' };
}

export function currentVerdict(current: CurrentWeather, limitMs: number): Verdict {
  return judgeGustOfAge(current.gustHubMs, limitMs, current.basis === 'fresh');
}

export function isThisHour({ time }: ForecastHour, now: Date): boolean {
  const sinceStartMs = now.getTime() - Date.parse(time);

  return sinceStartMs >= 0 && sinceStartMs < HOUR_MS;
}

/** The start of the first of the next six hours whose gust is above the limit. */
export function limitCrossing(
  weather: Weather,
  limitMs: number,
  now: Date,
  gust: 'gustHubMs' | 'gustMs' = 'gustHubMs',
): string | null {
  const crossing = weather.hours.find((hour) => {
    const startsInMs = Date.parse(hour.time) - now.getTime();
    const isAhead = startsInMs > 0 && startsInMs <= LOOK_AHEAD_MS;

    return isAhead && judgeGust(hour[gust], limitMs) === 'above';
  });

  return crossing?.time ?? null;
}
