import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import {
  deleteSheetEntry,
  readServiceSheet,
  saveSheetEntry,
} from '../../storage/work/serviceSheets';
import type { ServiceSheet, SheetEntries, SheetList } from '../../types/serviceSheet';
import { queryKeys } from '../query/queryKeys';
import { useAppMutation, type Mutation } from '../query/useAppMutation';

export function useServiceSheet(jobId: string): UseQueryResult<ServiceSheet> {
  const { workDb } = useServices();

  return useQuery({
    queryKey: queryKeys.serviceSheet(jobId),
    queryFn: () => readServiceSheet(workDb, jobId),
  });
}

export function useSaveSheetEntry<L extends SheetList>(
  jobId: string,
  list: L,
): Mutation<SheetEntries[L]> {
  const { workDb } = useServices();

  return useAppMutation({
    mutationKey: ['saveSheetEntry'],
    mutationFn: (entry) => saveSheetEntry(workDb, jobId, list, entry),
    invalidates: queryKeys.jobs,
  });
}

/** `mutate` takes the entry's id. */
export function useDeleteSheetEntry(jobId: string, list: SheetList): Mutation<string> {
  const { workDb } = useServices();

  return useAppMutation({
    mutationKey: ['deleteSheetEntry'],
    mutationFn: (id) => deleteSheetEntry(workDb, jobId, list, id),
    invalidates: queryKeys.jobs,
  });
}
