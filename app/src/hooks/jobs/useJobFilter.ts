import { useMutationState } from '@tanstack/react-query';
import { useState } from 'react';

import type { Job } from '../../types/job';
import { mutationKeys } from '../query/queryKeys';

interface JobFilterState {
  status: Job['status'];
  /** The search is null while its field is closed. */
  search: string | null;
  setStatus: (status: Job['status']) => void;
  setSearch: (search: string | null) => void;
}

/** Creating a job, from any screen, brings back the open jobs. Done or an old search would hide it. */
export function useJobFilter(): JobFilterState {
  const [status, setStatus] = useState<Job['status']>('open');
  const [search, setSearch] = useState<string | null>(null);

  const lastCreationId = useMutationState({
    filters: { mutationKey: mutationKeys.createJobs },
    select: ({ mutationId }) => mutationId,
  }).at(-1);
  const [seenCreationId, setSeenCreationId] = useState(lastCreationId);

  if (lastCreationId !== undefined && lastCreationId !== seenCreationId) {
    setSeenCreationId(lastCreationId);
    setStatus('open');
    setSearch(null);
  }

  return { status, search, setStatus, setSearch };
}
