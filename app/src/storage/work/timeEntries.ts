import { parseStored } from './parseStored';
import { earliestFirst } from '../../rules/times/duration';
import type { SqlReader } from '../../types/database';
import type { JobTimeEntry } from '../../types/jobTimeEntry';
import { serviceSheetSchema } from '../../types/serviceSheet';

/**
 * Returns the entries of all jobs that start from `firstDay` to `lastDay`, the earliest first.
 * Damaged times within those days throw, because a sum without them would be too low.
 */
export async function listTimeEntries(
  db: SqlReader,
  firstDay: string,
  lastDay: string,
): Promise<JobTimeEntry[]> {
  const rows = await db.getAllAsync<JobTimeEntry['job'] & { times: string }>(
    `SELECT id, title, turbineLabel, customer, orderNumber, times
     FROM jobs JOIN serviceSheets ON serviceSheets.jobId = jobs.id
     WHERE id IN (SELECT jobId FROM timeDays WHERE day BETWEEN ? AND ?)
     ORDER BY id`,
    [firstDay, lastDay],
  );
  const entries = rows.flatMap(({ times, ...job }) =>
    parseStored(serviceSheetSchema.shape.times, times).map((entry) => ({ ...entry, job })),
  );

  return earliestFirst(entries.filter(({ day }) => day >= firstDay && day <= lastDay));
}
