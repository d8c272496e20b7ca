import type { Weather } from '@turmlog/contract';
import { LRUCache } from 'lru-cache';

import { startOfBerlinHour } from './berlinHours.ts';
import { UNKNOWN_READING, type Forecast, type WeatherProvider } from './forecast.ts';
import { createForecastLookup } from './forecastLookup.ts';
import { isUnexpired } from './mergeWarnings.ts';
import { createTurbineCache } from './turbineCache.ts';
import { turbineWeather } from './turbineWeather.ts';
import { createWarningsCheck, type WarningsProvider } from './warnings.ts';
import { toGzippedJson } from '../gzippedJson.ts';
import type { CacheDependencies } from '../providers/providerCache.ts';

const NO_FORECAST: Forecast = { current: UNKNOWN_READING, hours: [] };
const MAX_CACHED_RESPONSES = 5_000;

export interface WeatherProviders {
  weather: WeatherProvider;
  warnings: WarningsProvider;
}

/** The lookup returns a turbine's weather as gzipped JSON, or null for an unknown turbine. */
export function createWeatherLookup(
  dependencies: CacheDependencies,
  providers: WeatherProviders,
): (turbineId: string) => Promise<Buffer | null> {
  const { source } = providers.weather;
  const turbines = createTurbineCache(dependencies);
  const checkWarnings = createWarningsCheck(dependencies, providers.warnings);
  const lookUpForecast = createForecastLookup(dependencies, providers.weather);
  // Computing and gzipping 336 hours costs far more than sending them, so the bytes are cached.
  const responseCache = new LRUCache<string, Buffer>({ max: MAX_CACHED_RESPONSES });

  return async (turbineId) => {
    const turbine = await turbines.fetch(turbineId);
    if (!turbine) return null;

    const [[lookup], warnings] = await Promise.all([
      Promise.allSettled([lookUpForecast(turbine)]),
      checkWarnings(turbine),
    ]);
    const now = dependencies.now();

    if (lookup.status === 'rejected') {
      if (!warnings.items.some((warning) => isUnexpired(warning, now))) throw lookup.reason;

      dependencies.log.warn({ err: lookup.reason }, 'Sending warnings without a forecast');
      const unknown = turbineWeather(turbine, { response: NO_FORECAST, fetchedAt: now }, now);
      return toGzippedJson({ ...unknown, hasForecast: false, warnings, source } satisfies Weather);
    }
    const forecast = lookup.value;

    // The key holds all that a response is built from, so a cached response is never out of date.
    const key = JSON.stringify([
      turbine.id,
      turbine.hubHeightM,
      forecast.fetchedAt.getTime(),
      startOfBerlinHour(now),
      warnings,
    ]);
    const cached = responseCache.get(key);
    if (cached) return cached;

    const weather: Weather = { ...turbineWeather(turbine, forecast, now), warnings, source };
    const gzippedJson = await toGzippedJson(weather);
    responseCache.set(key, gzippedJson);
    return gzippedJson;
  };
}
