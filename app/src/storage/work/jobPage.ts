import { hasJobs, listJobIds, listJobsById } from './jobLists';
import { searchJobIds } from './jobSearch';
import type { Database } from '../../types/database';
import type { JobFilter, JobPage } from '../../types/job';

/** The list loads this many jobs before the user scrolls. */
export const INITIAL_JOB_COUNT = 50;

/** The list of open jobs ignores the limit, because Move has to take a farm's whole day. */
export async function readJobPage(
  db: Database,
  filter: JobFilter,
  limit = INITIAL_JOB_COUNT,
): Promise<JobPage> {
  const { status, search } = filter;
  const ids = search === '' ? await listJobIds(db, status) : await searchJobIds(db, search);
  const isOpenList = search === '' && status === 'open';

  return {
    filter,
    ids,
    jobs: await listJobsById(db, isOpenList ? ids : ids.slice(0, limit)),
    hasAnyJob: await hasJobs(db),
  };
}
