import { useQuery } from '@tanstack/react-query';

import { queryKeys } from './queryKeys';
import { useAppMutation } from './useAppMutation';
import { useServices } from '../contexts/ServicesContext';
import { heldPicturesOf } from '../storage/work/heldPictures';
import { removeKeptFiles } from '../storage/work/keptFiles';

/** A job's pictures from the camera that have not become photos yet. */
export function useHeldPictures(jobId: string): { count: number; discard: () => void } {
  const { files } = useServices();
  const queryKey = queryKeys.heldPictures(jobId);

  const { data: held = [] } = useQuery({ queryKey, queryFn: () => heldPicturesOf(files, jobId) });
  const discard = useAppMutation({
    mutationKey: ['discardPendingPhotos'],
    mutationFn: () => removeKeptFiles(files, held),
    invalidates: queryKey,
  });

  return { count: held.length, discard: discard.mutate };
}
