import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import type { SignedJob } from '../../rules/signatures';
import { findSignedJob } from '../../storage/work/jobs';
import { queryKeys } from '../query/queryKeys';

/** Reads a job's signatures with all that they cover. The data is null for a deleted job. */
export function useSignedJob(jobId: string): UseQueryResult<SignedJob | null> {
  const { workDb } = useServices();

  return useQuery({
    queryKey: queryKeys.signedJob(jobId),
    queryFn: () => findSignedJob(workDb, jobId),
  });
}
