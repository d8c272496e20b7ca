import { DETAIL_COLUMNS, FOUND_ON } from './entries';
import { listFindingPhotos } from './photos';
import type { SqlReader } from '../../../types/database';
import type { FindingDetails, JobFinding } from '../../../types/finding';
import type { Job } from '../../../types/job';

type Row = Pick<JobFinding, 'id' | 'state' | 'foundOn'> & FindingDetails;

const isBeforeJob = (day: string, jobCreatedAt: string) =>
  `(${day} < $date OR (${day} = $date AND ($withLater OR ${jobCreatedAt} <= $createdAt)))`;

const JOB_HAS_ENTRY = 'id IN (SELECT findingId FROM findingEntries WHERE jobId = $jobId)';

const IS_OPEN_NOW = 'jobId IN (SELECT jobId FROM openFindings WHERE findingId = id)';

/** This condition picks the entry with which the earlier jobs had left a finding open. */
const WAS_LEFT_OPEN = `
  state != 'fixed' AND ${isBeforeJob('day', 'jobCreatedAt')} AND jobId NOT IN (
    SELECT jobId FROM supersededEntries
    WHERE findingId = id AND ${isBeforeJob('byDay', 'byJobCreatedAt')})`;

/**
 * Lists the findings as they stood in a job, in the order in which they were made. One that earlier
 * jobs had left open is not checked, unless the job has an entry for it.
 */
export function listJobFindings(db: SqlReader, job: Job): Promise<JobFinding[]> {
  return readFindings(db, job, { withLater: false });
}

/** Jobs are not always worked as planned, so an open job can also check what later ones found. */
export function listFindingsToCheck(db: SqlReader, job: Job): Promise<JobFinding[]> {
  return readFindings(db, job, { withLater: job.status === 'open' });
}

async function readFindings(
  db: SqlReader,
  job: Job,
  { withLater }: { withLater: boolean },
): Promise<JobFinding[]> {
  const rows = await db.getAllAsync<Row>(
    `SELECT id, iif(jobId = $jobId, state, 'notChecked') AS state, ${FOUND_ON} AS foundOn,
            ${DETAIL_COLUMNS}
     FROM findings JOIN findingEntries AS entry ON findingId = id
     WHERE turbineId = $turbineId
       AND CASE WHEN ${JOB_HAS_ENTRY} THEN jobId = $jobId
                WHEN ${FOUND_ON} > $date THEN $withLater AND ${IS_OPEN_NOW}
                ELSE ${WAS_LEFT_OPEN} END
     ORDER BY findings.rowid`,
    {
      $jobId: job.id,
      $turbineId: job.turbine.id,
      $date: job.date,
      $createdAt: job.createdAt,
      $withLater: Number(withLater),
    },
  );
  const photos = await listFindingPhotos(db, job.id);

  return rows.map(({ id, state, foundOn, ...details }) => ({
    id,
    state,
    details,
    foundOn,
    photoIds: photos.filter(({ findingId }) => findingId === id).map(({ photoId }) => photoId),
  }));
}
