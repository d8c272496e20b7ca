import { zodResolver } from '@hookform/resolvers/zod';
import { useQuery } from '@tanstack/react-query';
import type { Turbine } from '@turmlog/contract';
import { useEffect } from 'react';
import { useForm, useWatch, type UseFormReturn } from 'react-hook-form';

import { useServices } from '../../contexts/ServicesContext';
import { jobDetailsSchema, type JobFormValues } from '../../rules/jobDetails';
import { taskTypeOfTitle } from '../../rules/taskTypeOfTitle';
import { findLastCustomer } from '../../storage/work/jobs';
import type { JobDetails } from '../../types/job';
import { queryKeys } from '../query/queryKeys';

export type JobForm = UseFormReturn<JobFormValues, unknown, JobDetails>;

export function useJobForm(defaultValues: JobFormValues): JobForm {
  return useForm({ resolver: zodResolver(jobDetailsSchema), defaultValues });
}

/** Lets the task type follow the title, until the user has chosen or copied one. */
export function useSuggestedTaskType({ control, getFieldState, resetField }: JobForm): void {
  const taskType = taskTypeOfTitle(useWatch({ control, name: 'title' }));

  useEffect(() => {
    if (!getFieldState('taskType').isTouched) resetField('taskType', { defaultValue: taskType });
  }, [taskType, getFieldState, resetField]);
}

/**
 * Fills in the farm's last customer, unless the user has changed that field. Returns that customer,
 * or null if the farm has none.
 */
export function useSuggestedCustomer(
  { getFieldState, resetField }: JobForm,
  farm: Turbine[],
): string | null {
  const { workDb } = useServices();
  const turbineIds = farm.map(({ id }) => id);
  const { data: customer = null } = useQuery({
    queryKey: queryKeys.lastCustomer(turbineIds),
    queryFn: () => findLastCustomer(workDb, turbineIds),
  });

  useEffect(() => {
    if (!getFieldState('customer').isDirty)
      resetField('customer', { defaultValue: customer ?? '' });
  }, [customer, getFieldState, resetField]);

  return customer;
}
