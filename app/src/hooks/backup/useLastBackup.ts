import { useIsFocused } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';

import { isBackupDue, readLastBackupAt } from '../../backup/lastBackup';
import { useServices } from '../../contexts/ServicesContext';
import { queryKeys } from '../query/queryKeys';

export function useLastBackupAt(): string | null | undefined {
  const { preferences } = useServices();

  return useQuery({
    queryKey: queryKeys.lastBackup,
    queryFn: () => readLastBackupAt(preferences),
  }).data;
}

/** The check can read all records, so it runs when the screen comes into view, and only until a backup is due. */
export function useIsBackupDue(): boolean {
  const services = useServices();
  const isFocused = useIsFocused();
  const lastBackupAt = useLastBackupAt();

  const { data } = useQuery({
    queryKey: queryKeys.isBackupDue(lastBackupAt),
    queryFn: () => isBackupDue(services),
    enabled: ({ state }) => isFocused && lastBackupAt !== undefined && state.data !== true,
    staleTime: 0,
    refetchOnWindowFocus: true,
  });

  return data === true;
}
