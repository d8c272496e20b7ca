import { useQueryClient } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import { savedWeatherQuery } from './useSavedWeather';
import { useServices } from '../contexts/ServicesContext';
import { isNewer, mergeDownload } from '../rules/weather/mergeDownload';
import { saveWeather } from '../storage/directory/weather';

export interface Download {
  /** The server had a newer forecast than the phone. */
  isNewer: boolean;
}

interface DownloadQuery {
  queryKey: unknown[];
  queryFn: () => Promise<Download>;
  staleTime: number;
}

/** Returns the query that downloads and saves a turbine's weather. Callers share one request. */
export function useWeatherDownload(): (turbineId: string) => DownloadQuery {
  const { api, directoryDb, now } = useServices();
  const client = useQueryClient();

  async function download(turbineId: string): Promise<Download> {
    const requestedAt = now();
    const answer = await api.getWeather(turbineId);
    const receivedAt = now();
    const saved = await client.query(savedWeatherQuery(directoryDb, turbineId));
    const weather = mergeDownload({ ...answer, requestedAt, receivedAt }, saved);

    try {
      await saveWeather(directoryDb, weather);
    } finally {
      // A full disk must not hide the weather.
      client.setQueryData(queryKeys.savedWeather(turbineId), weather);
    }

    return { isNewer: isNewer(weather, saved) };
  }

  return (turbineId) => ({
    queryKey: queryKeys.weatherDownload(turbineId),
    queryFn: () => download(turbineId),
    staleTime: 0,
  });
}
