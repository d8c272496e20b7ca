import { useQuery } from '@tanstack/react-query';

import type { Backup } from '../../backup/openBackup';
import { missingParts, readRestoredParts, type PartsStatus } from '../../backup/restoredParts';
import { useServices } from '../../contexts/ServicesContext';
import { queryKeys } from '../query/queryKeys';

function useRestoredParts(): PartsStatus[] {
  const { workDb } = useServices();
  const { data = [] } = useQuery({
    queryKey: queryKeys.restoredParts,
    queryFn: () => readRestoredParts(workDb),
  });

  return data;
}

/** A restored backup is complete if it lost no file and the phone has all of its parts. */
export function useIsComplete(): (backup: Backup) => boolean {
  const statuses = useRestoredParts();
  const hasAllParts = (id: string) =>
    statuses.some((status) => status.backupId === id && missingParts(status).length === 0);

  return ({ backupId, part, lostFiles }) =>
    lostFiles.length === 0 && (part.total === 1 || hasAllParts(backupId));
}

export function useUnfinishedBackups(): (PartsStatus & { missing: number[] })[] {
  return useRestoredParts()
    .map((status) => ({ ...status, missing: missingParts(status) }))
    .filter(({ missing }) => missing.length > 0);
}
