import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import { listJobs } from '../../storage/work/jobLists';
import {
  changeJob,
  deleteJob,
  findJob,
  findLastJob,
  type JobChange,
} from '../../storage/work/jobs';
import type { Job, JobSummary } from '../../types/job';
import { useAutosavedText, type AutosavedText } from '../common/useAutosavedText';
import { queryKeys } from '../query/queryKeys';
import { useAppMutation, type Mutation } from '../query/useAppMutation';

export function useTurbineJobs(turbineId: string): UseQueryResult<JobSummary[]> {
  const { workDb } = useServices();

  return useQuery({
    queryKey: queryKeys.turbineJobs(turbineId),
    queryFn: () => listJobs(workDb, { turbineId }),
  });
}

/** Returns the job that was created last. The data is null if there are no jobs. */
export function useLastJob(): UseQueryResult<Job | null> {
  const { workDb } = useServices();

  return useQuery({ queryKey: queryKeys.lastJob, queryFn: () => findLastJob(workDb) });
}

/** The data is null for a job that has been deleted. */
export function useJob(id: string): UseQueryResult<Job | null> {
  const { workDb } = useServices();

  return useQuery({ queryKey: queryKeys.job(id), queryFn: () => findJob(workDb, id) });
}

export function useChangeJob(id: string): Mutation<JobChange> {
  const { workDb, now } = useServices();

  return useAppMutation({
    mutationKey: ['changeJob'],
    mutationFn: (change) => changeJob(workDb, id, change, now()),
    invalidates: queryKeys.jobs,
  });
}

export function useJobNotes({ id, notes }: Job): AutosavedText {
  const { workDb, now } = useServices();
  const save = useAppMutation({
    mutationKey: ['saveJobNotes'],
    mutationFn: (text: string) => changeJob(workDb, id, { notes: text }, now()),
    invalidates: queryKeys.job(id),
  });

  return useAutosavedText(notes, save);
}

export function useDeleteJob(id: string, onDeleted: () => void): Mutation {
  const services = useServices();

  return useAppMutation({
    mutationKey: ['deleteJob'],
    mutationFn: () => deleteJob(services, id),
    invalidates: queryKeys.jobs,
    onSuccess: onDeleted,
  });
}
