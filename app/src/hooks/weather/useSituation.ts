import { useQuery } from '@tanstack/react-query';

import { useCachedWeather } from './useCachedWeather';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import type { Situation } from '../../rules/lmra/assess';
import { TOWER_WORK, workContext, workLimit } from '../../rules/weather/work';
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
  /**
   * A crane lift can lack its limit. The context then has the general limit, which no lift may exceed,
   * so it can show hazards but must show no all-clear and no window.
   */
  hasLimit: boolean;
  isPending: boolean;
}

/** Returns what a turbine's weather is judged from, for a kind of work. */
export function useWeatherContext(turbineId: string, work = TOWER_WORK): WeatherContextState {
  const limits = useSettings();
  const now = useNow();
  const cached = useCachedWeather(turbineId);
  const lmras = useRecentLmras(turbineId);

  const isPending = cached.isPending || lmras.isPending;
  const hasLimit = workLimit(work, limits) !== null;
  if (isPending) return { context: null, hasLimit, isPending };

  const context = workContext(
    { activity: work.activity, liftLimitMs: work.liftLimitMs ?? limits.windLimitMs },
    { limits, weather: cached.data ?? null, recentLmras: lmras.data ?? [], now },
  );
  return { context, hasLimit, isPending };
}

function useRecentLmras(turbineId: string) {
  return useQuery(recentLmrasQuery(useServices(), turbineId));
}
