import { readableTurbine, TURBINE_JSON } from './readableTurbine';
import type { SqlReader } from '../../types/database';
import type { FindingCounts } from '../../types/finding';
import type { Job, JobSummary } from '../../types/job';
import { type Activity, type LmraOutcome, lmraSchema } from '../../types/lmra';

type LmraColumns = Omit<LmraOutcome, 'activity'> & { lmraActivity: Activity };
type SummaryRow = Omit<JobSummary, 'turbine' | 'latestLmra' | 'otherCrew' | 'findingCounts'> & {
  turbine: string;
  otherCrew: string | null;
} & FindingCounts &
  (LmraColumns | Record<keyof LmraColumns, null>);

const crewSchema = lmraSchema.shape.crew.catch([]);

/** Open jobs come first, from the earliest day on. Done jobs follow, with the newest first. */
export const LIST_ORDER = `status DESC,
  CASE WHEN status = 'open' THEN date END ASC,
  CASE WHEN status = 'open' THEN createdAt END ASC,
  date DESC, createdAt DESC, jobs.rowid`;

/**
 * Lists open jobs before done ones, each with the newest first. Without `turbineId`, it covers all
 * turbines.
 */
export function listJobs(
  db: SqlReader,
  { turbineId = null }: { turbineId?: string | null } = {},
): Promise<JobSummary[]> {
  return readSummaries(
    db,
    `${turbineId === null ? '' : 'WHERE turbineId = $turbineId'}
     ORDER BY status DESC, date DESC, createdAt DESC, id`,
    turbineId === null ? {} : { $turbineId: turbineId },
  );
}

export function listJobsById(db: SqlReader, ids: string[]): Promise<JobSummary[]> {
  return readSummaries(
    db,
    `WHERE id IN (SELECT value FROM json_each($ids)) ORDER BY ${LIST_ORDER}`,
    { $ids: JSON.stringify(ids) },
  );
}

/** A job whose saved turbine is damaged stays in the list, with null for its turbine. */
async function readSummaries(
  db: SqlReader,
  clauses: string,
  params: Record<string, string | null>,
): Promise<JobSummary[]> {
  const rows = await db.getAllAsync<SummaryRow>(
    `SELECT id, title, date, status, stateLeft, customer, orderNumber, jobs.activity, liftLimitMs,
            turbineId, turbineLabel, ${TURBINE_JSON} AS turbine,
            result, lmras.activity AS lmraActivity, submittedAt, handedOverOn,
            iif(NOT isOwn AND json_valid(record), record -> 'crew', NULL) AS otherCrew,
            ${countOf('new')}, ${countOf('stillThere')}, ${countOf('fixed')}
     FROM jobs
     LEFT JOIN handedOverJobs ON handedOverJobs.jobId = jobs.id
     LEFT JOIN lmras ON lmras.jobId = jobs.id
       AND sequence = (SELECT max(sequence) FROM lmras WHERE jobId = jobs.id)
     ${clauses}`,
    params,
  );

  return rows.map(
    ({ turbine, result, lmraActivity, submittedAt, new: found, stillThere, fixed, ...job }) => ({
      ...job,
      turbine: readableTurbine(turbine),
      latestLmra: result === null ? null : { result, activity: lmraActivity, submittedAt },
      otherCrew: crewSchema.parse(JSON.parse(job.otherCrew ?? '[]')),
      findingCounts: { new: found, stillThere, fixed },
    }),
  );
}

function countOf(state: keyof FindingCounts): string {
  return `(SELECT count(*) FROM findingEntries WHERE jobId = jobs.id AND state = '${state}') AS ${state}`;
}

export async function listJobIds(db: SqlReader, status: Job['status']): Promise<string[]> {
  const rows = await db.getAllAsync<{ id: string }>(
    `SELECT id FROM jobs WHERE status = ? ORDER BY ${LIST_ORDER}`,
    [status],
  );

  return rows.map(({ id }) => id);
}

/**
 * Counts the earliest `limit` open jobs, and the others on the same days. Overdue jobs and today's
 * always count.
 */
export async function countOpenInWholeDays(
  db: SqlReader,
  today: string,
  limit: number,
): Promise<number> {
  const row = await db.getFirstAsync<{ count: number }>(
    `WITH earliest AS (SELECT date FROM jobs WHERE status = 'open' ORDER BY date LIMIT $limit)
     SELECT count(*) AS count FROM jobs
     WHERE status = 'open' AND date <= max($today, (SELECT max(date) FROM earliest))`,
    { $today: today, $limit: limit },
  );

  return row?.count ?? 0;
}

export async function hasJobs(db: SqlReader): Promise<boolean> {
  return (await db.getFirstAsync('SELECT 1 FROM jobs LIMIT 1', [])) !== null;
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
