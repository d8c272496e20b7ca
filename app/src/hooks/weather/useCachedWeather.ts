import { useQueries, useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import { mergeDownload } from '../../rules/weather/mergeDownload';
import { findWeather, cacheWeather } from '../../storage/directory/weather';
import type { Services } from '../../types/services';
import type { CachedWeather } from '../../types/weather';
import { queryKeys } from '../query/queryKeys';
import { type CachedSource, cacheQuery } from '../query/useCachedQuery';

type TimedResponse = Parameters<typeof mergeDownload>[0];

/** Weather is always shown and judged through this source, because the copy on disk can be older. */
export function weatherSource(
  { api, directoryDb, now }: Services,
  turbineId: string,
): CachedSource<CachedWeather, TimedResponse> {
  return {
    cacheKey: queryKeys.cachedWeather(turbineId),
    downloadKey: queryKeys.weatherDownload(turbineId),
    async fetch() {
      const requestedAt = now();
      const response = await api.getWeather(turbineId);

      return { ...response, requestedAt, receivedAt: now() };
    },
    toData: mergeDownload,
    read: () => findWeather(directoryDb, turbineId),
    write: (weather) => cacheWeather(directoryDb, weather),
  };
}

export function useCachedWeather(turbineId: string): UseQueryResult<CachedWeather | null> {
  return useQuery(cacheQuery(weatherSource(useServices(), turbineId)));
}

/** Returns null if none of the turbines has cached weather. */
export function useOldestWeather(turbineIds: string[]): CachedWeather | null {
  const services = useServices();
  const queries = [...new Set(turbineIds)].map((id) => cacheQuery(weatherSource(services, id)));
  const weathers = useQueries({ queries }).flatMap(({ data }) => data ?? []);
  const [oldest] = weathers.sort(
    (a, b) => Date.parse(a.snapshot.fetchedAt) - Date.parse(b.snapshot.fetchedAt),
  );

  return oldest ?? null;
}
