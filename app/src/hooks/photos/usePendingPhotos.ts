import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import { pendingPhotosOf } from '../../storage/work/pendingPhotos';
import { removeSavedFiles } from '../../storage/work/savedFiles';
import { queryKeys } from '../query/queryKeys';
import { useAppMutation } from '../query/useAppMutation';

/** Counts and discards a job's camera photos that could not be saved yet. */
export function usePendingPhotos(jobId: string): { count: number; discard: () => void } {
  const { files } = useServices();
  const queryKey = queryKeys.pendingPhotos(jobId);

  const { data: pending = [] } = useQuery({
    queryKey,
    queryFn: () => pendingPhotosOf(files, jobId),
  });
  const discard = useAppMutation({
    mutationKey: ['discardPendingPhotos'],
    mutationFn: () => removeSavedFiles(files, pending),
    invalidates: queryKey,
  });

  return { count: pending.length, discard: discard.mutate };
}
