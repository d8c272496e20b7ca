import { onlineManager, useQuery, useQueryClient } from '@tanstack/react-query';
import pMap, { pMapSkip } from 'p-map';
import { useTranslation } from 'react-i18next';

import { queryKeys } from './queryKeys';
import { type Mutation, useAppMutation } from './useAppMutation';
import { type Download, downloadQuery } from './useCachedQuery';
import { useFavorites } from './useFavorites';
import { usePeriodicMutation } from './usePeriodicMutation';
import { weatherSource } from './useCachedWeather';
import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { berlinDay } from '../rules/berlin';
import { MINUTE_MS } from '../rules/time';
import { isDownloadDue } from '../rules/weather/freshness';
import { isNewer } from '../rules/weather/mergeDownload';
import { findTurbines } from '../storage/directory/turbines';
import { listSavedWeather, pruneWeather } from '../storage/directory/weather';
import { listOpenJobTurbineIds } from '../storage/work/jobLists';
import type { SavedWeather } from '../types/weather';

/** A few at a time, which leaves a weak signal free for the turbine that is on the screen. */
const IN_TURN = { concurrency: 3, stopOnError: false };

/** Jobs that nobody marked as done pile up, and must not use up the signal. */
const MOST_JOB_TURBINES = 100;

/** Keeps the weather of the user's turbines fresh while there is a signal, for when there is none. */
export function usePrefetchWeather(): void {
  const { directoryDb, now } = useServices();
  const turbineIds = useOwnTurbineIds();
  const downloadAll = useDownloadAll();

  async function downloadDue(ids: string[], signal: AbortSignal): Promise<void> {
    await pruneWeather(directoryDb, ids);

    const saved = await listSavedWeather(directoryDb);
    const notDue = saved.filter((weather) => !isDownloadDue(weather, now()));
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
    intervalMillis: MINUTE_MS,
  });
}

/** For a pull to refresh: fetches the weather of the user's turbines, fresh or not. */
export function useRefreshWeather(): Mutation<void, Download<SavedWeather>[]> {
  const { api } = useServices();
  const turbineIds = useOwnTurbineIds() ?? [];
  const { t } = useTranslation();
  const showToast = useShowToast();
  const downloadAll = useDownloadAll();

  return useAppMutation({
    mutationKey: ['refreshWeather'],
    // One small request goes first. Without a signal, a hundred others need not be waited for.
    mutationFn: () => api.getDatasetVersion().then(() => downloadAll(turbineIds)),
    onSuccess: (downloads) => {
      if (!downloads.some(({ current, previous }) => isNewer(current, previous)))
        showToast({ message: t('weather.nothingNewer') });
    },
    onError: () => showToast({ message: t('favorites.refreshFailed') }),
  });
}

/** Those of open jobs and the favorites, as far as the register has them. Null until they are known. */
function useOwnTurbineIds(): string[] | null {
  const { directoryDb, workDb, now } = useServices();
  const { data: favorites } = useFavorites();
  const { data: ofJobs } = useQuery({
    queryKey: queryKeys.openJobTurbines,
    queryFn: async () => {
      const ids = await listOpenJobTurbineIds(workDb, berlinDay(now()), MOST_JOB_TURBINES);
      const registered = await findTurbines(directoryDb, ids);

      return ids.filter((id) => registered.has(id));
    },
    // The day and the register change without any write to a job.
    refetchOnWindowFocus: 'always',
  });
  if (!favorites || !ofJobs) return null;

  const starred = favorites
    .filter((favorite) => favorite.isRegistered)
    .map(({ turbine }) => turbine.id);

  return [...new Set([...ofJobs, ...starred])];
}

function useDownloadAll(): (
  turbineIds: string[],
  signal?: AbortSignal,
) => Promise<Download<SavedWeather>[]> {
  const client = useQueryClient();
  const services = useServices();

  return (turbineIds, signal) =>
    pMap(
      turbineIds,
      (id) =>
        signal?.aborted ? pMapSkip : client.query(downloadQuery(weatherSource(services, id))),
      IN_TURN,
    );
}
