import { listEntries, takenBackEntry, writeEntries } from './entries';
import { listFindingsOnlyIn, writeFindings } from './findings';
import { listFindingsToCheck } from './jobFindings';
import { setFindingPhotos } from './photos';
import { berlinDay } from '../../../rules/berlin';
import type { Database, SqlDriver, SqlReader } from '../../../types/database';
import type { FindingCheck, FindingInput } from '../../../types/finding';
import type { Job } from '../../../types/job';
import { findJob } from '../jobs';

/** Makes a finding, or rewords it in this job alone. An unchecked finding becomes "still there". */
export function saveFinding(
  db: Database,
  jobId: string,
  { id, details, photoIds }: FindingInput,
  now: Date,
): Promise<void> {
  return db.transaction(async (transaction) => {
    const job = await readJob(transaction, jobId);
    const entries = await listEntries(transaction, id);
    const entry = entries.find((each) => each.jobId === jobId) ?? {
      ...entryKeyAndDates(id, job, now),
      state: entries.length === 0 ? ('new' as const) : ('stillThere' as const),
    };

    await writeFindings(transaction, [{ id, turbine: job.turbine }]);
    await writeEntries(transaction, [{ ...entry, ...details }]);
    await setFindingPhotos(transaction, entry, photoIds);
  });
}

/**
 * Saves a job's check of a finding, or takes it back. In the job that made the finding, anything
 * but a fix leaves it "new".
 */
export function setFindingState(
  db: Database,
  jobId: string,
  check: FindingCheck,
  now: Date,
): Promise<void> {
  return db.transaction(async (transaction) => {
    const job = await readJob(transaction, jobId);
    const finding = (await listFindingsToCheck(transaction, job)).find(({ id }) => id === check.id);
    if (!finding) throw new Error('The job does not have this finding.');

    const [firstEntry] = await listEntries(transaction, finding.id);
    const isFoundInJob = firstEntry?.jobId === jobId;
    const state = isFoundInJob && check.state !== 'fixed' ? 'new' : check.state;
    const keyAndDates = entryKeyAndDates(finding.id, job, now);

    await writeEntries(transaction, [
      state === null ? takenBackEntry(keyAndDates) : { ...keyAndDates, ...finding.details, state },
    ]);
  });
}

/** Takes a finding out of a job. It stays with its turbine if another job has an entry for it. */
export function deleteFinding(db: Database, jobId: string, id: string): Promise<void> {
  return db.transaction(async (transaction) => {
    const isOnlyHere = (await listFindingsOnlyIn(transaction, jobId)).includes(id);

    if (isOnlyHere) await transaction.runAsync('DELETE FROM findings WHERE id = ?', [id]);
    else await deleteEntry(transaction, id, jobId);
  });
}

async function readJob(db: SqlReader, id: string): Promise<Job> {
  const job = await findJob(db, id);
  if (job === null) throw new Error('The job has been deleted.');

  return job;
}

function entryKeyAndDates(findingId: string, job: Job, now: Date) {
  return {
    findingId,
    jobId: job.id,
    day: job.date,
    jobCreatedAt: job.createdAt,
    recordedOn: berlinDay(now),
  };
}

async function deleteEntry(
  transaction: SqlDriver,
  findingId: string,
  jobId: string,
): Promise<void> {
  await transaction.runAsync('DELETE FROM findingEntries WHERE findingId = ? AND jobId = ?', [
    findingId,
    jobId,
  ]);
}
