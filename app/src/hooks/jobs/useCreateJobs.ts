import type { Turbine } from '@turmlog/contract';
import { useState } from 'react';

import { ALL_OPEN_JOBS, useChangeJobFilter } from '../../contexts/JobFilterContext';
import { useServices } from '../../contexts/ServicesContext';
import { addJobsOnce } from '../../storage/work/jobs';
import type { Job, JobDetails } from '../../types/job';
import { queryKeys } from '../query/queryKeys';
import { useAppMutation, type Mutation } from '../query/useAppMutation';

export type CreateJobs = Mutation<
  { details: JobDetails; turbines: Turbine[] },
  { firstId: string; count: number }
>;

/** One form creates one job for each of its turbines, however often it is submitted. */
export function useCreateJobs(): CreateJobs {
  const { workDb, newId, now } = useServices();
  const changeFilter = useChangeJobFilter();
  // Each submission gives its first job this id, which is how `addJobsOnce` recognises a repeat.
  const [firstId] = useState(newId);

  return useAppMutation({
    mutationKey: ['createJobs'],
    exclusive: true,
    mutationFn: async ({ details, turbines }) => {
      const createdAt = now().toISOString();
      const jobs = turbines.map((turbine, index): Job => ({
        ...details,
        id: index === 0 ? firstId : newId(),
        turbine,
        status: 'open',
        notes: '',
        stateLeft: null,
        createdAt,
        updatedAt: createdAt,
      }));
      await addJobsOnce(workDb, jobs);

      return { firstId, count: jobs.length };
    },
    invalidates: queryKeys.jobs,
    // The list of done jobs or an old search would hide the new jobs.
    onSuccess: () => changeFilter(ALL_OPEN_JOBS),
  });
}
