import { useQuery } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import { useAppMutation } from './useAppMutation';
import { useServices } from '../contexts/ServicesContext';
import { heldPicturesOf } from '../storage/work/heldPictures';
import { removeKeptFiles } from '../storage/work/keptFiles';

/** Counts and discards a job's camera photos that could not be saved yet. */
export function useHeldPictures(jobId: string): { count: number; discard: () => void } {
  const { files } = useServices();
  const queryKey = queryKeys.pendingPhotos(jobId);

  const { data: pending = [] } = useQuery({
    queryKey,
    queryFn: () => heldPicturesOf(files, jobId),
  });
  const discard = useAppMutation({
    mutationKey: ['discardPendingPhotos'],
    mutationFn: () => removeKeptFiles(files, pending),
    invalidates: queryKey,
  });

  return { count: pending.length, discard: discard.mutate };
}
