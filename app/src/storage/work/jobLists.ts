import type { SqlReader } from '../../types/database';
import type { JobCount, JobSummary } from '../../types/job';
import type { LmraOutcome } from '../../types/lmra';

type SummaryRow = Omit<JobSummary, 'latestLmra'> & (LmraOutcome | Record<keyof LmraOutcome, null>);

/** The list loads this many jobs before the user scrolls. */
export const INITIAL_JOB_COUNT = 50;
const NO_LIMIT = -1;

/**
 * Lists open jobs before done ones, each with the newest first. Without `turbineId`, it covers all
 * turbines.
 */
export async function listJobs(
  db: SqlReader,
  { turbineId = null, limit = NO_LIMIT }: { turbineId?: string | null; limit?: number } = {},
): Promise<JobSummary[]> {
  const rows = await db.getAllAsync<SummaryRow>(
    `SELECT id, title, taskType, date, status, turbineId, turbineLabel,
            result, lmras.activity, submittedAt,
            (SELECT count(*) FROM photos WHERE jobId = jobs.id) AS photoCount,
            (SELECT count(*) FROM reports WHERE jobId = jobs.id) AS reportCount,
            (SELECT count(*) FROM lmras WHERE jobId = jobs.id AND result = 'stop') AS stopCount
     FROM jobs
     LEFT JOIN lmras ON lmras.jobId = jobs.id
       AND sequence = (SELECT max(sequence) FROM lmras WHERE jobId = jobs.id)
     WHERE $turbineId IS NULL OR turbineId = $turbineId
     ORDER BY status DESC, date DESC, createdAt DESC, id LIMIT $limit`,
    { $turbineId: turbineId, $limit: limit },
  );

  return rows.map(({ result, activity, submittedAt, ...job }) => ({
    ...job,
    latestLmra: result === null ? null : { result, activity, submittedAt },
  }));
}

/** Counts the open jobs and then the done ones. A status that no job has is left out. */
export function countJobs(db: SqlReader): Promise<JobCount[]> {
  return db.getAllAsync<JobCount>(
    'SELECT status, count(*) AS count FROM jobs GROUP BY status ORDER BY status DESC',
    [],
  );
}

/** Lists the turbines that have an open job, starting with those whose job is closest to `day`. */
export async function listOpenJobTurbineIds(
  db: SqlReader,
  day: string,
  limit: number,
): Promise<string[]> {
  const rows = await db.getAllAsync<{ turbineId: string }>(
    `SELECT turbineId FROM jobs WHERE status = 'open'
     GROUP BY turbineId ORDER BY min(abs(julianday(date) - julianday(?))) LIMIT ?`,
    [day, limit],
  );

  return rows.map(({ turbineId }) => turbineId);
}

export async function findFirstJobTime(db: SqlReader): Promise<string | null> {
  const row = await db.getFirstAsync<{ createdAt: string | null }>(
    'SELECT min(createdAt) AS createdAt FROM jobs',
    [],
  );

  return row?.createdAt ?? null;
}
