import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Turbine } from '@turmlog/contract';
import { useState } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { listJobs } from '../../storage/work/jobLists';
import {
  addJob,
  changeJob,
  deleteJob,
  findJob,
  findLastJob,
  type JobChange,
} from '../../storage/work/jobs';
import type { Job, JobDetails, JobSummary } from '../../types/job';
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

/** One form creates one job, however often it is submitted. The mutation's data is that job's id. */
export function useCreateJob(): Mutation<JobDetails & { turbine: Turbine }, string> {
  const { workDb, newId, now } = useServices();
  const [id] = useState(newId);

  return useAppMutation({
    mutationKey: ['createJob'],
    exclusive: true,
    mutationFn: async (details) => {
      if (await findJob(workDb, id)) return id;
      const createdAt = now().toISOString();
      await addJob(workDb, {
        ...details,
        id,
        activity: null,
        liftLimitMs: null,
        status: 'open',
        notes: '',
        stateLeft: null,
        createdAt,
        updatedAt: createdAt,
      });

      return id;
    },
    invalidates: queryKeys.jobs,
  });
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
