import { useQuery, useQueryClient } from '@tanstack/react-query';
import type { Weather } from '@turmlog/contract';

import { useServices } from '../contexts/ServicesContext';
import { MINUTE_MS } from '../rules/time';
import { isFresh } from '../rules/weather/current';
import { findWeather, saveWeather } from '../storage/directory/weather';
import { queryKeys } from './queryKeys';
import { useNow } from './useNow';

const TRY_AGAIN_AFTER_MS = MINUTE_MS;

export interface WeatherState {
  /** The latest that the phone has, however old. */
  weather: Weather | null;
  isLoading: boolean;
  refresh: () => void;
}

/** The saved weather at once, and newer weather behind it when the saved one is not fresh. */
export function useWeather(turbineId: string): WeatherState {
  const { api, directoryDb } = useServices();
  const client = useQueryClient();
  const now = useNow();

  const saved = useQuery({
    queryKey: queryKeys.savedWeather(turbineId),
    queryFn: () => findWeather(directoryDb, turbineId),
  });
  const weather = saved.data ?? null;

  const download = useQuery({
    queryKey: queryKeys.weatherDownload(turbineId),
    queryFn: async () => {
      const downloaded = await api.getWeather(turbineId);
      client.setQueryData(queryKeys.savedWeather(turbineId), downloaded);
      await saveWeather(directoryDb, downloaded);
      return null;
    },
    enabled: !saved.isPending && !isFresh(weather, now),
    staleTime: 0,
    refetchInterval: TRY_AGAIN_AFTER_MS,
  });

  return {
    weather,
    isLoading: saved.isPending || download.isFetching,
    refresh: () => void download.refetch(),
  };
}
