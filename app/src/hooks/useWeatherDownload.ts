import { useQueryClient } from '@tanstack/react-query';
import type { Weather } from '@turmlog/contract';

import { useServices } from '../contexts/ServicesContext';
import { keepKnownWarnings } from '../rules/weather/warnings';
import { findWeather, saveWeather } from '../storage/directory/weather';
import { queryKeys } from './queryKeys';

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

    // Shown before it is saved, so that a full disk does not hide it.
    client.setQueryData<Weather>(queryKeys.savedWeather(turbineId), weather);
    await saveWeather(directoryDb, weather);
    return null;
  }

  return (turbineId) => ({
    queryKey: queryKeys.weatherDownload(turbineId),
    queryFn: () => download(turbineId),
    staleTime: 0,
  });
}
