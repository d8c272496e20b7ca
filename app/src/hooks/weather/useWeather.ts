import { useTranslation } from 'react-i18next';

import { weatherSource } from './useCachedWeather';
import { useWeatherContext } from './useSituation';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { MINUTE_MILLIS } from '../../rules/time';
import { isDownloadDue, isUpToDate } from '../../rules/weather/freshness';
import { isNewer } from '../../rules/weather/mergeDownload';
import type { WorkKind } from '../../types/plannedWork';
import type { WeatherContext } from '../../types/weather';
import { useCachedQuery } from '../query/useCachedQuery';

export interface WeatherState {
  /** The context holds the latest weather that the phone has, however old. */
  context: WeatherContext | null;
  /** Without a limit of the work's own, the context shows hazards but clears nothing. */
  hasLimit: boolean;
  isLoading: boolean;
  refresh: () => void;
}

/** Returns the cached weather at once. Opening a screen fetches newer weather, unless it is up to date. */
export function useWeather(turbineId: string, work?: WorkKind): WeatherState {
  const { t } = useTranslation();
  const showToast = useShowToast();
  const services = useServices();
  const { context, hasLimit, isPending } = useWeatherContext(turbineId, work);
  const shouldFetchOnOpen = context === null || !isUpToDate(context.weather, context.now);
  const shouldPoll = context === null || isDownloadDue(context.weather, context.now);

  const weather = useCachedQuery(weatherSource(services, turbineId), {
    shouldDownload: () => !isPending && shouldFetchOnOpen,
    refetchInterval: shouldPoll && MINUTE_MILLIS,
  });

  async function refresh(): Promise<void> {
    const { isSuccess, data } = await weather.refetch();

    if (!isSuccess) showToast({ message: t('weather.refreshFailed') });
    else if (!isNewer(data.current, data.previous))
      showToast({ message: t('weather.nothingNewer') });
  }

  return {
    context,
    hasLimit,
    isLoading: isPending || weather.isLoading,
    refresh: () => void refresh(),
  };
}
