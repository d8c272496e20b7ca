import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import { useSave, type Save } from './useSave';
import { useServices } from '../contexts/ServicesContext';
import { deleteWrench, listWrenches, saveWrench } from '../storage/work/wrenches';
import type { Wrench } from '../types/torque';

export function useWrenches(): UseQueryResult<Wrench[]> {
  const { workDb } = useServices();

  return useQuery({ queryKey: queryKeys.wrenches, queryFn: () => listWrenches(workDb) });
}

export function useSaveWrench(): Save<Omit<Wrench, 'updatedAt'>> {
  const { workDb, now } = useServices();

  return useSave({
    write: (wrench) => saveWrench(workDb, { ...wrench, updatedAt: now().toISOString() }),
    refreshes: queryKeys.wrenches,
  });
}

export function useDeleteWrench(): Save<string> {
  const { workDb } = useServices();

  return useSave({ write: (id) => deleteWrench(workDb, id), refreshes: queryKeys.wrenches });
}
