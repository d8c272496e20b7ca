import { useServices } from '../../contexts/ServicesContext';
import { berlinDay } from '../../rules/berlin';
import { markHandedOver, unmarkHandedOver } from '../../storage/work/handedOverJobs';
import { queryKeys } from '../query/queryKeys';
import { type Mutation, useAppMutation } from '../query/useAppMutation';

export function useMarkHandedOver(): Mutation<string[]> {
  const { workDb, now } = useServices();

  return useAppMutation({
    mutationKey: ['markHandedOver'],
    mutationFn: (jobIds: string[]) => markHandedOver(workDb, jobIds, berlinDay(now())),
    invalidates: queryKeys.jobs,
  });
}

export function useUnmarkHandedOver(jobId: string): Mutation {
  const { workDb } = useServices();

  return useAppMutation({
    mutationKey: ['unmarkHandedOver'],
    mutationFn: () => workDb.transaction((transaction) => unmarkHandedOver(transaction, [jobId])),
    invalidates: queryKeys.jobs,
  });
}
