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

/** Returns all that decides an LMRA at a turbine, or null as long as it has not been read. */
export function useSituation(turbineId: string): Situation | null {
  const limits = useSettings();
  const now = useNow();
  const { data: weather = null, isPending } = useSavedWeather(turbineId);
  const { data: recentLmras } = useRecentLmras(turbineId);

  return isPending || !recentLmras ? null : { limits, weather, recentLmras, now };
}

interface SavedContext {
  /** The context is null while it is pending, and if the phone has no weather. */
  context: WeatherContext | null;
  isPending: boolean;
}

/** Returns what a turbine's weather is judged from, for work in its tower and nacelle. */
export function useWeatherContext(turbineId: string): SavedContext {
  const { windLimitMs: limitMs } = useSettings();
  const now = useNow();
  const saved = useSavedWeather(turbineId);
  const lmras = useRecentLmras(turbineId);

  const isPending = saved.isPending || lmras.isPending;
  if (isPending || !saved.data) return { context: null, isPending };

  const reading = newestReading(lmras.data ?? [], 'tower', now);
  return { context: { weather: saved.data, reading, height: 'hub', limitMs, now }, isPending };
}

function useRecentLmras(turbineId: string) {
  const { workDb, now } = useServices();

  return useQuery({
    queryKey: queryKeys.recentLmras(turbineId),
    queryFn: () => listRecentLmras(workDb, turbineId, now()),
  });
}
