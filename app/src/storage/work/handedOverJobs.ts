import type { Database, SqlDriver } from '../../types/database';

/** Only open jobs are marked. A trigger removes the mark when a job becomes done, also by a restore. */
export async function markHandedOver(db: Database, jobIds: string[], day: string): Promise<void> {
  await db.transaction((transaction) =>
    transaction.runAsync(
      `INSERT OR REPLACE INTO handedOverJobs (jobId, handedOverOn)
       SELECT id, $day FROM jobs WHERE status = 'open' AND id IN (SELECT value FROM json_each($ids))`,
      { $day: day, $ids: JSON.stringify(jobIds) },
    ),
  );
}

export async function unmarkHandedOver(transaction: SqlDriver, jobIds: string[]): Promise<void> {
  await transaction.runAsync(
    'DELETE FROM handedOverJobs WHERE jobId IN (SELECT value FROM json_each(?))',
    [JSON.stringify(jobIds)],
  );
}
