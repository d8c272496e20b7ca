import type { Weather } from '@turmlog/contract';
import { millisecondsInMinute } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';

import { startOfBerlinHour } from './berlinHours.ts';
import { cellIdOf } from './cell.ts';
import type { Forecast, Site, WeatherProvider } from './forecast.ts';
import { withOlderCodes } from './keepKnownHazards.ts';
import { createTurbineCache } from './turbineCache.ts';
import { turbineWeather } from './turbineWeather.ts';
import { createWarningsCheck, type WarningsProvider } from './warnings.ts';
import { toGzippedJson } from '../gzippedJson.ts';
import { createProviderCache, type CacheDependencies } from '../providers/providerCache.ts';

const FORECAST_FRESH_MS = 10 * millisecondsInMinute;
const MAX_BUILT_ANSWERS = 5_000;

export interface WeatherProviders {
  weather: WeatherProvider;
  warnings: WarningsProvider;
}

/** The lookup gives a turbine's weather as gzipped JSON, or null for an unknown turbine. */
export function createWeatherLookup(
  dependencies: CacheDependencies,
  providers: WeatherProviders,
): (turbineId: string) => Promise<Buffer | null> {
  const { source } = providers.weather;
  const turbines = createTurbineCache(dependencies);
  const checkWarnings = createWarningsCheck(dependencies, providers.warnings);
  const cachedForecast = createProviderCache<Forecast>(dependencies, {
    provider: source.name,
    freshMs: FORECAST_FRESH_MS,
  });
  // Working out and packing 336 hours costs far more than sending them, so the bytes are kept.
  const builtAnswers = new LRUCache<string, Buffer>({ max: MAX_BUILT_ANSWERS });

  async function fetchForecast(site: Site, older: Forecast | undefined): Promise<Forecast> {
    const forecast = await providers.weather.fetchForecast(site);
    if (!forecast.current.weatherCodes.includes(null)) return forecast;

    dependencies.log.warn('A forecast came without ICON, so thunder is unknown');
    return older ? withOlderCodes(forecast, older) : forecast;
  }

  return async (turbineId) => {
    const turbine = await turbines.fetch(turbineId);
    if (!turbine) return null;

    const [forecast, warnings] = await Promise.all([
      // The model goes by the ground height at the position, and a cell's centre may lie in a valley.
      cachedForecast(cellIdOf(turbine), (older) => fetchForecast(turbine, older)),
      checkWarnings(turbine),
    ]);
    const now = dependencies.now();

    // The key holds all that an answer is built from, so a kept answer is never out of date.
    const key = JSON.stringify([
      turbine.id,
      turbine.hubHeightM,
      forecast.fetchedAt.getTime(),
      startOfBerlinHour(now),
      warnings,
    ]);
    const built = builtAnswers.get(key);
    if (built) return built;

    const weather: Weather = { ...turbineWeather(turbine, forecast, now), warnings, source };
    const answer = await toGzippedJson(weather);
    builtAnswers.set(key, answer);
    return answer;
  };
}
