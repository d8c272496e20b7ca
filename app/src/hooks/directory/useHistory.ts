import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Turbine } from '@turmlog/contract';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { findTurbines } from '../../storage/directory/turbines';
import { addToHistory, listHistory, removeFromHistory } from '../../storage/work/history';
import type { HistoryEntry } from '../../types/directory';
import { queryKeys } from '../query/queryKeys';
import { type Mutation, useAppMutation } from '../query/useAppMutation';

export interface Visit extends HistoryEntry {
  turbine: Turbine;
}

/** Returns the visits with the newest first, without turbines that have left the directory. */
export function useHistory(): UseQueryResult<Visit[]> {
  const { directoryDb, workDb } = useServices();

  return useQuery({
    queryKey: queryKeys.history,
    queryFn: async () => {
      const entries = await listHistory(workDb);
      const turbines = await findTurbines(
        directoryDb,
        entries.map((entry) => entry.turbineId),
      );

      return entries.flatMap((entry) => {
        const turbine = turbines.get(entry.turbineId);
        return turbine ? [{ ...entry, turbine }] : [];
      });
    },
  });
}

export function useRecordVisit(): Mutation<Omit<HistoryEntry, 'at'>> {
  const { workDb, now } = useServices();

  return useAppMutation({
    mutationKey: ['recordVisit'],
    mutationFn: (visit) => addToHistory(workDb, [{ ...visit, at: now().toISOString() }]),
    invalidates: queryKeys.history,
  });
}

/** Removes one entry or all of them, and offers Undo. */
export function useRemoveHistory(): Mutation<HistoryEntry | 'all', HistoryEntry[]> {
  const { t } = useTranslation();
  const { workDb } = useServices();
  const showToast = useShowToast();

  const restore = useAppMutation({
    mutationKey: ['restoreHistory'],
    mutationFn: (entries: HistoryEntry[]) => addToHistory(workDb, entries),
    invalidates: queryKeys.history,
  });

  return useAppMutation({
    mutationKey: ['removeHistory'],
    mutationFn: async (target) => {
      const entries = target === 'all' ? await listHistory(workDb) : [target];
      await removeFromHistory(workDb, entries);
      return entries;
    },
    invalidates: queryKeys.history,
    onSuccess: (entries, target) =>
      showToast({
        message: t(target === 'all' ? 'search.historyCleared' : 'search.historyRemoved'),
        action: { label: t('common.undo'), onPress: () => restore.mutate(entries) },
      }),
  });
}
