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
  const context = useWeatherContext(turbineId);
  const isReading = context === undefined;

  const download = useQuery({
    ...downloadQuery(turbineId),
    enabled: !isReading && (context === null || !isUpToDate(context.weather, context.now)),
    refetchInterval: !context || isDownloadDue(context.weather, context.now) ? MINUTE_MS : false,
  });

  async function refresh(): Promise<void> {
    const { isError, data } = await download.refetch();

    if (isError) showToast({ message: t('weather.refreshFailed') });
    else if (!data?.isNewer) showToast({ message: t('weather.nothingNewer') });
  }

  return {
    context: context ?? null,
    isLoading: isReading || download.isFetching,
    refresh: () => void refresh(),
  };
}
