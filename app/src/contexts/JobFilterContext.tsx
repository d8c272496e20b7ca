import { createContext, type PropsWithChildren, type ReactElement, useState } from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useRequiredContext } from './useRequiredContext';
import type { Job } from '../types/job';

interface JobFilterState {
  status: Job['status'];
  /** The search is null while its field is closed. */
  search: string | null;
}

export const ALL_OPEN_JOBS: JobFilterState = { status: 'open', search: null };

const JobFilterContext = createContext<StoreApi<JobFilterState> | null>(null);

/** The job list's filter lives above the screens, because creating a job resets it from any of them. */
export function JobFilterProvider({ children }: PropsWithChildren): ReactElement {
  const [store] = useState(() => createStore(() => ALL_OPEN_JOBS));

  return <JobFilterContext value={store}>{children}</JobFilterContext>;
}

export function useJobFilter(): JobFilterState {
  return useStore(useRequiredContext(JobFilterContext));
}

export function useChangeJobFilter(): (change: Partial<JobFilterState>) => void {
  return useRequiredContext(JobFilterContext).setState;
}
