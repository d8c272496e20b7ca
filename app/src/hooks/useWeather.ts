import { useQuery } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useWeatherContext } from './useSituation';
import { useWeatherDownload } from './useWeatherDownload';
import { useShowToast } from '../contexts/ToastContext';
import { MINUTE_MS } from '../rules/time';
import { isDownloadDue, isUpToDate } from '../rules/weather/freshness';
import type { WeatherContext } from '../types/weather';

export interface WeatherState {
  /** The context holds the latest weather that the phone has, however old. */
  context: WeatherContext | null;
  isLoading: boolean;
  refresh: () => void;
}

/** Gives the saved weather at once. Opening a screen fetches newer weather, unless it is up to date. */
export function useWeather(turbineId: string): WeatherState {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const downloadQuery = useWeatherDownload();
  const { context, isPending } = useWeatherContext(turbineId);
  const shouldFetchOnOpen = context === null || !isUpToDate(context.weather, context.now);
  const shouldPoll = context === null || isDownloadDue(context.weather, context.now);

  const download = useQuery({
    ...downloadQuery(turbineId),
    enabled: !isPending && shouldFetchOnOpen,
    refetchInterval: shouldPoll && MINUTE_MS,
  });

  async function refresh(): Promise<void> {
    const { isError, data } = await download.refetch();

    if (isError) showToast({ message: t('weather.refreshFailed') });
    else if (!data?.isNewer) showToast({ message: t('weather.nothingNewer') });
  }

  return {
    context,
    isLoading: isPending || download.isFetching,
    refresh: () => void refresh(),
  };
}
