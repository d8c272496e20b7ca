import { useQuery } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import { useNow } from './useNow';
import { useSavedWeather } from './useSavedWeather';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import type { Situation } from '../rules/lmra/assess';
import { newestReading } from '../rules/lmra/recent';
import { listRecentLmras } from '../storage/work/lmras';
import type { WeatherContext } from '../types/weather';

/** Returns all that the phone knows about a turbine at this moment, or null while it is being read. */
export function useSituation(turbineId: string): Situation | null {
  const services = useServices();
  const limits = useSettings();
  const now = useNow();
  const weather = useSavedWeather(turbineId);
  const lmras = useQuery({
    queryKey: queryKeys.recentLmras(turbineId),
    queryFn: () => listRecentLmras(services.workDb, turbineId, services.now()),
  });
  if (weather.isPending || lmras.isPending) return null;

  return { limits, weather: weather.data ?? null, recentLmras: lmras.data ?? [], now };
}

/**
 * Returns what a turbine's weather is judged from, for work in its tower and nacelle. The result is
 * undefined while it is being read, and null if the phone has no weather.
 */
export function useWeatherContext(turbineId: string): WeatherContext | null | undefined {
  const situation = useSituation(turbineId);
  if (situation === null) return undefined;

  const { limits, weather, recentLmras, now } = situation;
  const reading = newestReading(recentLmras, 'tower', now);

  return weather && { weather, reading, height: 'hub', limitMs: limits.windLimitMs, now };
}
