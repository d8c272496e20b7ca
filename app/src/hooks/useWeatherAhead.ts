import {
  useMutation,
  useQuery,
  useQueryClient,
  type UseMutationResult,
} from '@tanstack/react-query';
import pMap, { pMapSkip } from 'p-map';
import { useTranslation } from 'react-i18next';

import { queryKeys } from './queryKeys';
import { useFavorites } from './useFavorites';
import { useWeatherDownload, type Download } from './useWeatherDownload';
import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { berlinDay } from '../rules/berlin';
import { MINUTE_MS } from '../rules/time';
import { isDownloadDue } from '../rules/weather/freshness';
import { findTurbines } from '../storage/directory/turbines';
import { listSavedWeather, pruneWeather } from '../storage/directory/weather';
import { listOpenJobTurbineIds } from '../storage/work/jobLists';

const LOOK_AGAIN_AFTER_MS = MINUTE_MS;
/** A few at a time, which leaves a weak signal free for the turbine that is on the screen. */
const IN_TURN = { concurrency: 3, stopOnError: false };

/** Jobs that nobody marked as done pile up, and must not use up the signal. */
const MOST_JOB_TURBINES = 100;

/** Keeps the weather of the user's turbines fresh while there is a signal, for when there is none. */
export function useWeatherAhead(): void {
  const { directoryDb, now } = useServices();
  const turbineIds = useOwnTurbineIds();
  const downloadAll = useDownloadAll();

  async function catchUp(ids: string[], signal: AbortSignal): Promise<null> {
    await pruneWeather(directoryDb, ids);

    const saved = await listSavedWeather(directoryDb);
    const notDue = saved.filter((weather) => !isDownloadDue(weather, now()));
    const notDueIds = new Set(notDue.map(({ snapshot }) => snapshot.turbineId));
    await downloadAll(
      ids.filter((id) => !notDueIds.has(id)),
      signal,
    );
    return null;
  }

  useQuery({
    queryKey: queryKeys.weatherAhead(turbineIds),
    queryFn: ({ signal }) => turbineIds && catchUp(turbineIds, signal),
    networkMode: 'online',
    staleTime: 0,
    refetchInterval: LOOK_AGAIN_AFTER_MS,
  });
}

/** For a pull to refresh: fetches the weather of the user's turbines, fresh or not. */
export function useRefreshWeather(): UseMutationResult<Download[], Error, void> {
  const { api } = useServices();
  const turbineIds = useOwnTurbineIds() ?? [];
  const { t } = useTranslation();
  const showToast = useShowToast();
  const downloadAll = useDownloadAll();

  return useMutation({
    // One small request goes first. Without a signal, a hundred others need not be waited for.
    mutationFn: () => api.getDatasetVersion().then(() => downloadAll(turbineIds)),
    onSuccess: (downloads) => {
      if (!downloads.some(({ isNewer }) => isNewer))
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

function useDownloadAll(): (turbineIds: string[], signal?: AbortSignal) => Promise<Download[]> {
  const client = useQueryClient();
  const downloadQuery = useWeatherDownload();

  return (turbineIds, signal) =>
    pMap(
      turbineIds,
      (id) => (signal?.aborted ? pMapSkip : client.query(downloadQuery(id))),
      IN_TURN,
    );
}
