import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import { berlinDay } from '../../rules/berlin';
import { urgentFirst } from '../../rules/findings/urgentFirst';
import {
  deleteFinding,
  saveFinding,
  setFindingState,
} from '../../storage/work/findings/changeFindings';
import { listEditableFindings } from '../../storage/work/findings/editableFindings';
import { listFindingsOnlyIn } from '../../storage/work/findings/findings';
import { listOpenFindings } from '../../storage/work/findings/openFindings';
import { findJob } from '../../storage/work/jobs';
import type { EditableFinding, FindingCheck, FindingInput, OpenFinding } from '../../types/finding';
import { queryKeys } from '../query/queryKeys';
import { useAppMutation, type Mutation } from '../query/useAppMutation';

export function useJobFindings(jobId: string): UseQueryResult<EditableFinding[]> {
  const { workDb } = useServices();

  return useQuery({
    queryKey: queryKeys.jobFindings(jobId),
    queryFn: async () => {
      const job = await findJob(workDb, jobId);

      return job ? listEditableFindings(workDb, job) : [];
    },
  });
}

/** Lists a turbine's open findings, with overdue and major ones first. */
export function useOpenFindings(turbineId: string): UseQueryResult<OpenFinding[]> {
  const { workDb, now } = useServices();

  return useQuery({
    queryKey: queryKeys.openFindings(turbineId),
    queryFn: async () => urgentFirst(await listOpenFindings(workDb, turbineId), berlinDay(now())),
  });
}

/** Lists the ids of the findings that would be deleted with the job. */
export function useFindingsOnlyIn(jobId: string): UseQueryResult<string[]> {
  const { workDb } = useServices();

  return useQuery({
    queryKey: queryKeys.findingsOnlyIn(jobId),
    queryFn: () => listFindingsOnlyIn(workDb, jobId),
  });
}

export function useSaveFinding(jobId: string): Mutation<FindingInput> {
  const { workDb, now } = useServices();

  return useAppMutation({
    mutationKey: ['saveFinding'],
    mutationFn: (finding) => saveFinding(workDb, jobId, finding, now()),
    invalidates: queryKeys.jobs,
  });
}

export function useSetFindingState(jobId: string): Mutation<FindingCheck> {
  const { workDb, now } = useServices();

  return useAppMutation({
    mutationKey: ['setFindingState'],
    mutationFn: (check) => setFindingState(workDb, jobId, check, now()),
    invalidates: queryKeys.jobs,
  });
}

/** `mutate` takes the finding's id. */
export function useDeleteFinding(jobId: string): Mutation<string> {
  const { workDb } = useServices();

  return useAppMutation({
    mutationKey: ['deleteFinding'],
    mutationFn: (id) => deleteFinding(workDb, jobId, id),
    invalidates: queryKeys.jobs,
  });
}
