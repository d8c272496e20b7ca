import { LIST_ORDER } from './jobLists';
import {
  plainOrderNumber,
  readingsOf,
  searchTextOf,
  type SearchedFields,
} from '../../rules/search/jobSearch';
import type { Database, SqlReader } from '../../types/database';

type IndexRow = [jobId: string, words: string, plainOrderNumber: string];

const ROWS_FROM_JSON = 'SELECT value ->> 0, value ->> 1, value ->> 2 FROM json_each(?)';

const UNINDEXED_JOBS = `
  SELECT id, title, turbineLabel, customer, orderNumber FROM jobs
  WHERE id IN (SELECT id FROM jobs WHERE id NOT IN (SELECT jobId FROM jobSearch))`;

/** Returns the ids of all matching jobs, open and done, in the order of the list. */
export async function searchJobIds(db: Database, text: string): Promise<string[]> {
  const readings = readingsOf(text);
  if (readings.length === 0) return [];

  const unsavedRows = await indexNewJobs(db);
  const conditions = readings.map((parts) => parts.map(() => 'instr(words, ?)').join(' AND '));
  const rows = await db.getAllAsync<{ id: string }>(
    `SELECT id FROM (SELECT * FROM jobSearch UNION ALL ${ROWS_FROM_JSON})
     CROSS JOIN jobs ON id = jobId
     WHERE ${conditions.join(' OR ')} OR instr(plainOrderNumber, ?)
     ORDER BY ${LIST_ORDER}`,
    [JSON.stringify(unsavedRows), ...readings.flat(), plainOrderNumber(text)],
  );

  return rows.map(({ id }) => id);
}

/**
 * SQLite cannot fold text, so the app adds the jobs that the index lacks before each search. A
 * trigger takes a job out of the index when its texts change. The result has the rows that could
 * not be saved, because on a full disk the user searches for a job to delete.
 */
async function indexNewJobs(db: Database): Promise<IndexRow[]> {
  try {
    await db.transaction(async (transaction) => {
      const rows = await buildMissingRows(transaction);
      await transaction.runAsync(`INSERT INTO jobSearch ${ROWS_FROM_JSON}`, [JSON.stringify(rows)]);
    });

    return [];
  } catch {
    return buildMissingRows(db);
  }
}

async function buildMissingRows(db: SqlReader): Promise<IndexRow[]> {
  const jobs = await db.getAllAsync<SearchedFields & { id: string }>(UNINDEXED_JOBS, []);

  return jobs.map((job) => [job.id, searchTextOf(job), plainOrderNumber(job.orderNumber)]);
}
