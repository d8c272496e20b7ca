import { onlineManager, useQuery, useQueryClient } from '@tanstack/react-query';
import pMap, { pMapSkip } from 'p-map';
import { useTranslation } from 'react-i18next';

import { weatherSource } from './useCachedWeather';
import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { berlinDay } from '../../rules/berlin';
import { MINUTE_MILLIS } from '../../rules/time';
import { isDownloadDue } from '../../rules/weather/freshness';
import { isNewer } from '../../rules/weather/mergeDownload';
import { findTurbines } from '../../storage/directory/turbines';
import { listCachedWeather, pruneWeather } from '../../storage/directory/weather';
import { listOpenJobTurbineIds } from '../../storage/work/jobLists';
import type { CachedWeather } from '../../types/weather';
import { useFavorites } from '../directory/useFavorites';
import { queryKeys } from '../query/queryKeys';
import { type Mutation, useAppMutation } from '../query/useAppMutation';
import { type Download, downloadQuery } from '../query/useCachedQuery';
import { usePeriodicMutation } from '../query/usePeriodicMutation';

/** Only a few downloads run at once, which leaves a weak signal free for the turbine on the screen. */
const DOWNLOAD_OPTIONS = { concurrency: 3, stopOnError: false };

/** Jobs that nobody marked as done pile up, and their weather must not use up the connection. */
const MAX_JOB_TURBINES = 100;

/** Downloads the weather of the user's turbines while there is a signal, so that it is available offline. */
export function usePrefetchWeather(): void {
  const { directoryDb, now } = useServices();
  const turbineIds = useOwnTurbineIds();
  const downloadAll = useDownloadAll();

  async function downloadDue(ids: string[], signal: AbortSignal): Promise<void> {
    await pruneWeather(directoryDb, ids);

    const cached = await listCachedWeather(directoryDb);
    const notDue = cached.filter((weather) => !isDownloadDue(weather, now()));
    const notDueIds = new Set(notDue.map(({ snapshot }) => snapshot.turbineId));
    await downloadAll(
      ids.filter((id) => !notDueIds.has(id)),
      signal,
    );
  }

  usePeriodicMutation({
    mutationKey: ['prefetchWeather', turbineIds],
    mutationFn: async (signal) => {
      if (turbineIds && onlineManager.isOnline()) await downloadDue(turbineIds, signal);
    },
    intervalMillis: MINUTE_MILLIS,
  });
}

/** Fetches the weather of all the user's turbines for a pull to refresh, even where it is fresh. */
export function useRefreshWeather(): Mutation<void, Download<CachedWeather>[]> {
  const { api } = useServices();
  const turbineIds = useOwnTurbineIds() ?? [];
  const { t } = useTranslation();
  const showToast = useShowToast();
  const downloadAll = useDownloadAll();

  return useAppMutation({
    mutationKey: ['refreshWeather'],
    // One small request goes first, so that without a signal the user does not wait for a hundred timeouts.
    mutationFn: () => api.getDatasetVersion().then(() => downloadAll(turbineIds)),
    onSuccess: (downloads) => {
      if (!downloads.some(({ current, previous }) => isNewer(current, previous)))
        showToast({ message: t('weather.nothingNewer') });
    },
    onError: () => showToast({ message: t('favorites.refreshFailed') }),
  });
}

/** Returns the turbines of open jobs and the favorites that are in the directory, or null while they load. */
function useOwnTurbineIds(): string[] | null {
  const { directoryDb, workDb, now } = useServices();
  const { data: favorites } = useFavorites();
  const { data: jobTurbineIds } = useQuery({
    queryKey: queryKeys.openJobTurbines,
    queryFn: async () => {
      const ids = await listOpenJobTurbineIds(workDb, berlinDay(now()), MAX_JOB_TURBINES);
      const inDirectory = await findTurbines(directoryDb, ids);

      return ids.filter((id) => inDirectory.has(id));
    },
    // The day and the directory change without any write to a job.
    refetchOnWindowFocus: 'always',
  });
  if (!favorites || !jobTurbineIds) return null;

  const favoriteIds = favorites
    .filter((favorite) => favorite.isInDirectory)
    .map(({ turbine }) => turbine.id);

  return [...new Set([...jobTurbineIds, ...favoriteIds])];
}

function useDownloadAll(): (
  turbineIds: string[],
  signal?: AbortSignal,
) => Promise<Download<CachedWeather>[]> {
  const client = useQueryClient();
  const services = useServices();

  return (turbineIds, signal) =>
    pMap(
      turbineIds,
      (id) =>
        signal?.aborted ? pMapSkip : client.query(downloadQuery(weatherSource(services, id))),
      DOWNLOAD_OPTIONS,
    );
}
