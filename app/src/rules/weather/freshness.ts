import type { WeatherMetadata } from '../../types/weather';
import { isWithinLast, MINUTE_MILLIS } from '../time';

const MAX_FRESH_AGE_MILLIS = 30 * MINUTE_MILLIS;
const RETRY_AFTER_MILLIS = 15 * MINUTE_MILLIS;

export type WarningsCheck = 'checked' | 'notChecked' | 'notCovered';

/** Converts the phone's time to the server's, by which all times in the weather are given. */
export function serverTime({ clockOffsetMillis }: WeatherMetadata, now: Date): Date {
  return new Date(now.getTime() + clockOffsetMillis);
}

/** A warning ends only when it has expired by both clocks, since the phone's may have been corrected. */
export function earlierTime(weather: WeatherMetadata, now: Date): Date {
  return weather.clockOffsetMillis > 0 ? now : serverTime(weather, now);
}

export function isFresh(weather: WeatherMetadata, now: Date): boolean {
  if (weather.hubHeightChanged) return false;

  return isWithinLast(MAX_FRESH_AGE_MILLIS, weather.snapshot.fetchedAt, serverTime(weather, now));
}

export function warningsCheck(weather: WeatherMetadata, now: Date): WarningsCheck {
  const { status, checkedAt } = weather.warnings;
  if (status === 'notCovered') return status;

  const isRecent =
    checkedAt !== null && isWithinLast(MAX_FRESH_AGE_MILLIS, checkedAt, serverTime(weather, now));
  return status === 'checked' && isRecent ? 'checked' : 'notChecked';
}

export function isUpToDate(weather: WeatherMetadata, now: Date): boolean {
  return (
    weather.hasForecast && isFresh(weather, now) && warningsCheck(weather, now) !== 'notChecked'
  );
}

/**
 * Weather that arrived old or incomplete means that a provider is down. The phone then waits before
 * it fetches again by itself, so that an outage does not multiply the server's load.
 */
export function isDownloadDue(weather: WeatherMetadata, now: Date): boolean {
  if (isUpToDate(weather, now)) return false;

  const { downloadedAt, hubHeightChanged } = weather;
  const isRecent = downloadedAt !== null && isWithinLast(RETRY_AFTER_MILLIS, downloadedAt, now);
  return hubHeightChanged || !isRecent;
}
