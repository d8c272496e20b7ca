import { useQueries } from '@tanstack/react-query';

import { weatherSource } from './useCachedWeather';
import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import type { Situation } from '../../rules/lmra/assess';
import { planWorkDays, type WorkDay } from '../../rules/weather/workDays';
import type { PlannedWork } from '../../types/plannedWork';
import { useAccess } from '../billing/useEntitlement';
import { useNow } from '../common/useNow';
import { recentLmrasQuery } from '../lmra/useLmras';
import { cacheQuery } from '../query/useCachedQuery';

/**
 * Returns, for each date, the windows that suit all of the works, from the cached weather. A day that
 * this user may not see has no plan.
 */
export function useWorkWindows(works: PlannedWork[], dates: string[]): WorkDay[] {
  const services = useServices();
  const limits = useSettings();
  const now = useNow();
  const { isAllowed } = useAccess('forecast');
  const ids = [...new Set(works.map(({ turbine }) => turbine.id))];
  const weathers = useQueries({
    queries: ids.map((id) => cacheQuery(weatherSource(services, id))),
  });
  const lmras = useQueries({ queries: ids.map((id) => recentLmrasQuery(services, id)) });

  function situationAt(turbineId: string): Situation | null {
    const index = ids.indexOf(turbineId);
    const weather = weathers[index];
    const recentLmras = lmras[index];
    if (weather?.isPending || recentLmras?.isPending) return null;

    return { limits, weather: weather?.data ?? null, recentLmras: recentLmras?.data ?? [], now };
  }

  return planWorkDays(
    works.map((work) => ({ work, situation: situationAt(work.turbine.id) })),
    dates,
    isAllowed,
  );
}
