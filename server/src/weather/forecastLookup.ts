import { millisecondsInMinute } from 'date-fns/constants';

import { cellIdOf } from './cell.ts';
import type { Forecast, Site, WeatherProvider } from './forecast.ts';
import { mergeForecasts } from './mergeForecasts.ts';
import type { Fetched } from '../db/providerResponses.ts';
import { createProviderCache, type CacheDependencies } from '../providers/providerCache.ts';
import { WindModelError } from '../providers/WindModelError.ts';

const FORECAST_TTL_MILLIS = 10 * millisecondsInMinute;

/** The lookup returns all that is known of a site's cell, and rejects if that holds no wind. */
export function createForecastLookup(
  dependencies: CacheDependencies,
  provider: WeatherProvider,
): (site: Site) => Promise<Fetched<Forecast>> {
  const { log, now } = dependencies;
  const cached = createProviderCache<Forecast>(dependencies, {
    provider: provider.source.name,
    ttlMillis: FORECAST_TTL_MILLIS,
    needsRetry: (forecast) => forecast.gustFetchedAt !== undefined,
  });

  async function refresh(site: Site, older: Fetched<Forecast> | undefined): Promise<Forecast> {
    try {
      const { iconError, ...forecast } = await provider.fetchForecast(site);
      if (iconError) log.warn({ err: iconError }, 'A forecast came without ICON');

      return older ? mergeForecasts(forecast, older, now()) : forecast;
    } catch (error) {
      if (!older || !(error instanceof WindModelError)) throw error;

      log.warn({ err: error }, 'A forecast came from ICON alone');
      return mergeForecasts(error.iconForecast, older, now());
    }
  }

  // The model goes by the ground height at the position, and a cell's centre may lie in a valley.
  return (site) => cached(cellIdOf(site), (older) => refresh(site, older));
}
