import type { Weather } from '@turmlog/contract';
import { millisecondsInMinute } from 'date-fns/constants';

import { cellOf } from './cell.ts';
import type { Forecast, WeatherProvider } from './forecast.ts';
import { turbineWeather } from './turbineWeather.ts';
import { createWarningsCheck, type WarningsProvider } from './warnings.ts';
import type { Charge } from '../callAllowance.ts';
import { findTurbine } from '../db/turbines.ts';
import { createProviderCache, type CacheDependencies } from '../providers/providerCache.ts';

export const FORECAST_FRESH_MS = 10 * millisecondsInMinute;

export interface WeatherProviders {
  weather: WeatherProvider;
  warnings: WarningsProvider;
}

/** Null for an unknown turbine. */
export type WeatherLookup = (
  turbineId: string,
  charges: Record<'forecast' | 'warnings', Charge>,
) => Promise<Weather | null>;

export function createWeatherLookup(
  dependencies: CacheDependencies,
  providers: WeatherProviders,
): WeatherLookup {
  const { source, fetchForecast } = providers.weather;
  const cachedForecast = createProviderCache<Forecast>(dependencies, {
    provider: source.name,
    freshMs: FORECAST_FRESH_MS,
  });
  const checkWarnings = createWarningsCheck(dependencies, providers.warnings);

  return async (turbineId, charges) => {
    const turbine = await findTurbine(dependencies.pool, turbineId);
    if (!turbine) return null;

    const cell = cellOf(turbine);
    const [forecast, warnings] = await Promise.all([
      cachedForecast(cell.id, () => charges.forecast(() => fetchForecast(cell))),
      checkWarnings(turbine, charges.warnings),
    ]);

    return { ...turbineWeather(turbine, forecast, dependencies.now()), warnings, source };
  };
}
