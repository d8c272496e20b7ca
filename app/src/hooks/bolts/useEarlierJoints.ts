import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import { berlinDay } from '../../rules/berlin';
import { repeatJoint } from '../../rules/bolts/tool';
import { listEarlierJoints } from '../../storage/work/earlierJoints';
import { addSheetEntries } from '../../storage/work/serviceSheets';
import { listWrenches } from '../../storage/work/wrenches';
import type { BoltEntry, EarlierJoints } from '../../types/boltEntry';
import type { Job } from '../../types/job';
import { queryKeys } from '../query/queryKeys';
import { useAppMutation, type Mutation } from '../query/useAppMutation';

export function useEarlierJoints(job: Job): UseQueryResult<EarlierJoints[]> {
  const { workDb, now } = useServices();

  return useQuery({
    queryKey: queryKeys.earlierJoints(job.id),
    queryFn: () => listEarlierJoints(workDb, job, berlinDay(now())),
  });
}

/** `mutate` takes the joints of an earlier job. */
export function useRepeatJoints(jobId: string): Mutation<BoltEntry[]> {
  const { workDb, newId } = useServices();

  return useAppMutation({
    mutationKey: ['repeatJoints'],
    mutationFn: async (earlier) => {
      const wrenches = await listWrenches(workDb);
      const joints = earlier.map((entry) => repeatJoint(entry, newId(), wrenches));

      await addSheetEntries(workDb, jobId, 'bolts', joints);
    },
    invalidates: queryKeys.jobs,
    exclusive: true,
  });
}
