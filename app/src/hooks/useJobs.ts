import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import type { Turbine } from '@turmlog/contract';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { queryKeys } from './queryKeys';
import { useSave, type Save } from './useSave';
import { useSavedText, type SavedText } from './useSavedText';
import { useTask, type Task } from './useTask';
import { useServices } from '../contexts/ServicesContext';
import { useShowToast } from '../contexts/ToastContext';
import { failureMessage } from '../i18n/failureMessage';
import { listJobs } from '../storage/work/jobLists';
import {
  addJob,
  changeJob,
  deleteJob,
  findJob,
  findLastJob,
  type JobChange,
} from '../storage/work/jobs';
import type { Job, JobDetails, JobSummary } from '../types/job';

export function useTurbineJobs(turbineId: string): UseQueryResult<JobSummary[]> {
  const { workDb } = useServices();

  return useQuery({
    queryKey: queryKeys.turbineJobs(turbineId),
    queryFn: () => listJobs(workDb, { turbineId }),
  });
}

/** The job that was created last. Its data is null while there is none. */
export function useLastJob(): UseQueryResult<Job | null> {
  const { workDb } = useServices();

  return useQuery({ queryKey: queryKeys.lastJob, queryFn: () => findLastJob(workDb) });
}

/** Its data is null for a job that has been deleted. */
export function useJob(id: string): UseQueryResult<Job | null> {
  const { workDb } = useServices();

  return useQuery({ queryKey: queryKeys.job(id), queryFn: () => findJob(workDb, id) });
}

/** One form makes one job, however often it is sent. The result is that job's id. */
export function useCreateJob(): Task<JobDetails & { turbine: Turbine }, string> {
  const { t } = useTranslation();
  const { workDb, newId, now } = useServices();
  const client = useQueryClient();
  const showToast = useShowToast();
  const [id] = useState(newId);

  return useTask({
    mutationKey: ['createJob'],
    mutationFn: async (details) => {
      if (await findJob(workDb, id)) return id;
      const createdAt = now().toISOString();
      await addJob(workDb, {
        ...details,
        id,
        status: 'open',
        notes: '',
        stateLeft: null,
        createdAt,
        updatedAt: createdAt,
      });

      return id;
    },
    onSuccess: () => client.invalidateQueries({ queryKey: queryKeys.jobs }),
    onError: (error) => showToast({ message: failureMessage(t, t('common.saveFailed'), error) }),
  });
}

export function useChangeJob(id: string): Save<JobChange> {
  const { workDb, now } = useServices();

  return useSave({
    write: (change) => changeJob(workDb, id, change, now()),
    refreshes: queryKeys.jobs,
  });
}

export function useJobNotes({ id, notes }: Job): SavedText {
  const { workDb, now } = useServices();
  const save = useSave({
    write: (text: string) => changeJob(workDb, id, { notes: text }, now()),
    refreshes: queryKeys.job(id),
  });

  return useSavedText(notes, save);
}

export function useDeleteJob(id: string, onDeleted: () => void): Save {
  const services = useServices();

  return useSave({
    write: () => deleteJob(services, id),
    refreshes: queryKeys.jobs,
    onSaved: onDeleted,
  });
}
