import { LIST_ORDER } from './jobLists';
import {
  plainOrderNumber,
  readingsOf,
  searchTextOf,
  type SearchedFields,
} from '../../rules/search/jobSearch';
import type { Database } from '../../types/database';

const UNINDEXED_JOBS = `
  SELECT id, title, turbineLabel, customer, orderNumber FROM jobs
  WHERE id IN (SELECT id FROM jobs WHERE id NOT IN (SELECT jobId FROM jobSearch))`;

/** Returns the ids of all matching jobs, open and done, in the order of the list. */
export async function searchJobIds(db: Database, text: string): Promise<string[]> {
  const readings = readingsOf(text);
  if (readings.length === 0) return [];

  await indexNewJobs(db);
  const conditions = readings.map((parts) => parts.map(() => 'instr(words, ?)').join(' AND '));
  const rows = await db.getAllAsync<{ id: string }>(
    `SELECT id FROM jobSearch CROSS JOIN jobs ON id = jobId
     WHERE ${conditions.join(' OR ')} OR instr(plainOrderNumber, ?)
     ORDER BY ${LIST_ORDER}`,
    [...readings.flat(), plainOrderNumber(text)],
  );

  return rows.map(({ id }) => id);
}

/**
 * SQLite cannot fold text, so the app adds the jobs that the index lacks before each search. A
 * trigger takes a job out of the index when its texts change.
 */
async function indexNewJobs(db: Database): Promise<void> {
  await db.transaction(async (transaction) => {
    const jobs = await transaction.getAllAsync<SearchedFields & { id: string }>(UNINDEXED_JOBS, []);
    const rows = jobs.map((job) => [job.id, searchTextOf(job), plainOrderNumber(job.orderNumber)]);

    await transaction.runAsync(
      'INSERT INTO jobSearch SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)',
      [JSON.stringify(rows)],
    );
  });
}
