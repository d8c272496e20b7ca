import type { Weather } from '@turmlog/contract';

import { mergeWarnings } from './warnings';
import type { CachedWeather } from '../../types/weather';

export interface WeatherDownload {
  weather: Weather;
  /** This time is by the server's clock, and the other two are by the phone's. */
  sentAt: Date;
  requestedAt: Date;
  receivedAt: Date;
}

/** A download without a forecast, or with an older one, brings only its warnings. */
export function mergeDownload(
  download: WeatherDownload,
  cached: CachedWeather | null,
): CachedWeather {
  const { weather, receivedAt } = download;
  const keepsCachedForecast = cached !== null && hasNewerForecast(cached, weather);

  return {
    ...(keepsCachedForecast ? cached : { ...weather, hubHeightChanged: false }),
    warnings: cached ? mergeWarnings(weather.warnings, cached.warnings) : weather.warnings,
    downloadedAt: receivedAt.toISOString(),
    clockOffsetMillis: clockOffset(download, cached?.clockOffsetMillis ?? 0),
  };
}

/** Says whether a download has brought a newer forecast or another warning. */
export function isNewer(weather: Weather, cached: Weather | null): boolean {
  if (cached === null || hasNewerForecast(weather, cached)) return true;

  const idsOf = ({ warnings }: Weather) => warnings.items.map(({ id }) => id).join();
  return idsOf(weather) !== idsOf(cached);
}

function hasNewerForecast(weather: Weather, other: Weather): boolean {
  if (!other.hasForecast) return weather.hasForecast;

  return weather.hasForecast && weather.snapshot.fetchedAt > other.snapshot.fetchedAt;
}

/**
 * The server sent its response between the request and the receipt, which gives a range for the
 * offset. The known offset moves only as far as that range demands, so a slow response is not
 * mistaken for a wrong clock.
 */
function clockOffset(
  { sentAt, requestedAt, receivedAt }: WeatherDownload,
  knownMillis: number,
): number {
  const minMillis = sentAt.getTime() - receivedAt.getTime();
  const maxMillis = sentAt.getTime() - requestedAt.getTime();

  return Math.min(Math.max(knownMillis, minMillis), maxMillis);
}
