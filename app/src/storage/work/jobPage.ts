import { countOpenInWholeDays, hasJobs, listJobIds, listJobsById } from './jobLists';
import { searchJobIds } from './jobSearch';
import type { Database } from '../../types/database';
import type { JobFilter, JobPage } from '../../types/job';

/** The list loads this many jobs before the user scrolls. */
export const INITIAL_JOB_COUNT = 50;

/** Open jobs are read in whole days, with all overdue ones, because Move takes a whole group. */
export async function readJobPage(
  db: Database,
  filter: JobFilter,
  today: string,
  limit = INITIAL_JOB_COUNT,
): Promise<JobPage> {
  const { status, search } = filter;
  const ids = search === '' ? await listJobIds(db, status) : await searchJobIds(db, search);
  const isOpenList = search === '' && status === 'open';
  const count = isOpenList ? await countOpenInWholeDays(db, today, limit) : limit;

  return {
    filter,
    ids,
    jobs: await listJobsById(db, ids.slice(0, count)),
    hasAnyJob: await hasJobs(db),
  };
}
