import { useQuery, type UseQueryOptions, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import { useServices } from '../contexts/ServicesContext';
import { findWeather } from '../storage/directory/weather';
import type { SqlReader } from '../types/database';
import type { SavedWeather } from '../types/weather';

/**
 * Weather is always read through this query. After a failed save its cache alone has the newest
 * weather, so the cache is never dropped, and an older row never replaces it.
 */
export function savedWeatherQuery(
  directoryDb: SqlReader,
  turbineId: string,
): UseQueryOptions<SavedWeather | null> {
  return {
    queryKey: queryKeys.savedWeather(turbineId),
    queryFn: async ({ client, queryKey }) => {
      const stored = await findWeather(directoryDb, turbineId);
      const cached = client.getQueryData<SavedWeather | null>(queryKey);

      return cached && cached.downloadedAt !== stored?.downloadedAt ? cached : stored;
    },
    gcTime: Infinity,
  };
}

export function useSavedWeather(turbineId: string): UseQueryResult<SavedWeather | null> {
  return useQuery(savedWeatherQuery(useServices().directoryDb, turbineId));
}
