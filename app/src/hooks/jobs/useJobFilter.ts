import { useState } from 'react';

import type { Job } from '../../types/job';

interface JobFilterState {
  status: Job['status'];
  /** The search is null while its field is closed. */
  search: string | null;
  setStatus: (status: Job['status']) => void;
  setSearch: (search: string | null) => void;
  showOpenJobs: () => void;
}

/** Each new `createdJobId` brings back the open jobs, because Done or an old search would hide that job. */
export function useJobFilter(createdJobId: string | undefined): JobFilterState {
  const [status, setStatus] = useState<Job['status']>('open');
  const [search, setSearch] = useState<string | null>(null);
  const [shownJobId, setShownJobId] = useState(createdJobId);

  function showOpenJobs(): void {
    setStatus('open');
    setSearch(null);
  }

  if (createdJobId !== undefined && createdJobId !== shownJobId) {
    setShownJobId(createdJobId);
    showOpenJobs();
  }

  return { status, search, setStatus, setSearch, showOpenJobs };
}
