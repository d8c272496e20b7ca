import { useQuery } from '@tanstack/react-query';

import { useCachedWeather } from './useCachedWeather';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import type { Situation } from '../../rules/lmra/assess';
import { newestReading } from '../../rules/lmra/recent';
import type { WeatherContext } from '../../types/weather';
import { useNow } from '../common/useNow';
import { recentLmrasQuery } from '../lmra/useLmras';

/** Returns the limits, weather and recent LMRAs that an LMRA is judged by, or null while they load. */
export function useSituation(turbineId: string): Situation | null {
  const limits = useSettings();
  const now = useNow();
  const { data: weather = null, isPending } = useCachedWeather(turbineId);
  const { data: recentLmras } = useRecentLmras(turbineId);

  return isPending || !recentLmras ? null : { limits, weather, recentLmras, now };
}

interface WeatherContextState {
  /** The context is null while it is pending, and if the phone has no weather. */
  context: WeatherContext | null;
  isPending: boolean;
}

/** Returns what a turbine's weather is judged from, for work in its tower and nacelle. */
export function useWeatherContext(turbineId: string): WeatherContextState {
  const { windLimitMs: limitMs } = useSettings();
  const now = useNow();
  const cached = useCachedWeather(turbineId);
  const lmras = useRecentLmras(turbineId);

  const isPending = cached.isPending || lmras.isPending;
  if (isPending || !cached.data) return { context: null, isPending };

  const reading = newestReading(lmras.data ?? [], 'tower', now);
  return { context: { weather: cached.data, reading, height: 'hub', limitMs, now }, isPending };
}

function useRecentLmras(turbineId: string) {
  return useQuery(recentLmrasQuery(useServices(), turbineId));
}
