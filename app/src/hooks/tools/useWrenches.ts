import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import { deleteWrench, listWrenches, saveWrench } from '../../storage/work/wrenches';
import type { Wrench } from '../../types/torque';
import { queryKeys } from '../query/queryKeys';
import { useAppMutation, type Mutation } from '../query/useAppMutation';

export function useWrenches(): UseQueryResult<Wrench[]> {
  const { workDb } = useServices();

  return useQuery({ queryKey: queryKeys.wrenches, queryFn: () => listWrenches(workDb) });
}

export function useSaveWrench(): Mutation<Omit<Wrench, 'updatedAt'>> {
  const { workDb, now } = useServices();

  return useAppMutation({
    mutationKey: ['saveWrench'],
    mutationFn: (wrench) => saveWrench(workDb, { ...wrench, updatedAt: now().toISOString() }),
    invalidates: queryKeys.wrenches,
  });
}

export function useDeleteWrench(): Mutation<string> {
  const { workDb } = useServices();

  return useAppMutation({
    mutationKey: ['deleteWrench'],
    mutationFn: (id) => deleteWrench(workDb, id),
    invalidates: queryKeys.wrenches,
  });
}
