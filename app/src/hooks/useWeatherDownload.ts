import { useQueryClient } from '@tanstack/react-query';
import type { Weather } from '@turmlog/contract';

import { queryKeys } from './queryKeys';
import { useServices } from '../contexts/ServicesContext';
import { keepKnownWarnings } from '../rules/weather/warnings';
import { findWeather, saveWeather } from '../storage/directory/weather';

interface DownloadQuery {
  queryKey: unknown[];
  queryFn: () => Promise<null>;
  staleTime: number;
}

/** The query that downloads and saves a turbine's weather. Callers at one time share one request. */
export function useWeatherDownload(): (turbineId: string) => DownloadQuery {
  const { api, directoryDb } = useServices();
  const client = useQueryClient();

  async function download(turbineId: string): Promise<null> {
    const weather = keepKnownWarnings(
      await api.getWeather(turbineId),
      await findWeather(directoryDb, turbineId),
    );

    try {
      await saveWeather(directoryDb, weather);
    } finally {
      // A full disk must not hide it.
      client.setQueryData<Weather>(queryKeys.savedWeather(turbineId), weather);
    }
    return null;
  }

  return (turbineId) => ({
    queryKey: queryKeys.weatherDownload(turbineId),
    queryFn: () => download(turbineId),
    staleTime: 0,
  });
}
