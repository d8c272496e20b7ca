import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { emptyForm } from '../../rules/lmra/draft';
import { discardLmraDraft, findLmraDraft, startLmraDraft } from '../../storage/work/lmraDrafts';
import { findDefaultCrew } from '../../storage/work/lmras';
import type { LmraDraft } from '../../types/lmra';
import { useAccess } from '../billing/useEntitlement';
import { queryKeys } from '../query/queryKeys';
import { useAppMutation, type Mutation } from '../query/useAppMutation';

/** Reads the saved draft each time the form opens. */
export function useSavedLmraDraft(jobId: string): UseQueryResult<LmraDraft> {
  const { workDb } = useServices();

  return useQuery({
    queryKey: queryKeys.savedLmraDraft(jobId),
    queryFn: async () => {
      const draft = await findLmraDraft(workDb, jobId);
      if (draft === null) throw new Error('The job has no draft.');

      return draft;
    },
    gcTime: 0,
  });
}

/** Follows a job's draft as it is saved. The data is null if the job has none. */
export function useLmraDraft(jobId: string): UseQueryResult<LmraDraft | null> {
  const { workDb } = useServices();

  return useQuery({
    queryKey: queryKeys.lmraDraft(jobId),
    queryFn: () => findLmraDraft(workDb, jobId),
  });
}

interface LmraEntry {
  hasDraft: boolean;
  /** Calls back when the form can open. A new LMRA may show the paywall instead, but a draft always opens. */
  enter: (onReady: () => void) => void;
}

export function useLmraEntry(jobId: string): LmraEntry {
  const { workDb, now } = useServices();
  const { technician } = useSettings();
  const access = useAccess('lmra');
  const hasDraft = Boolean(useLmraDraft(jobId).data);

  const start = useAppMutation({
    mutationKey: ['startLmraDraft'],
    mutationFn: async () => {
      const form = emptyForm(await findDefaultCrew(workDb, jobId, technician));
      await startLmraDraft(workDb, jobId, { form, touchedAt: now().toISOString() });
    },
    invalidates: queryKeys.lmraDraft(jobId),
  });

  return {
    hasDraft,
    enter(onReady) {
      if (hasDraft) onReady();
      else if (access.isAllowed) start.mutate(undefined, { onSuccess: onReady });
      else access.showPaywall();
    },
  };
}

export function useDiscardLmraDraft(jobId: string, onDiscarded: () => void): Mutation {
  const { workDb } = useServices();

  return useAppMutation({
    mutationKey: ['discardLmraDraft'],
    mutationFn: () => discardLmraDraft(workDb, jobId),
    invalidates: queryKeys.lmraDraft(jobId),
    onSuccess: onDiscarded,
  });
}
