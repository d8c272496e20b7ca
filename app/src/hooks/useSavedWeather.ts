import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import { useServices } from '../contexts/ServicesContext';
import { findWeather } from '../storage/directory/weather';
import type { SqlReader } from '../types/database';
import type { SavedWeather } from '../types/weather';

interface SavedWeatherQuery {
  queryKey: unknown[];
  queryFn: () => Promise<SavedWeather | null>;
}

/** Weather is always read through this query, because after a failed save it alone has the newest. */
export function savedWeatherQuery(directoryDb: SqlReader, turbineId: string): SavedWeatherQuery {
  return {
    queryKey: queryKeys.savedWeather(turbineId),
    queryFn: () => findWeather(directoryDb, turbineId),
  };
}

export function useSavedWeather(turbineId: string): UseQueryResult<SavedWeather | null> {
  return useQuery(savedWeatherQuery(useServices().directoryDb, turbineId));
}
