import { insertJob, type JobChange } from './jobs';
import { insertLmra } from './lmras';
import { insertRow, nextSequence, replaceRow, updateRow } from './rows';
import { writeWrench } from './wrenches';
import type { RestorePlan } from '../../types/backup';
import type { SqlDriver, SqlParams } from '../../types/database';
import type { Job } from '../../types/job';
import type { Lmra } from '../../types/lmra';

export async function writeRestoredRows(
  transaction: SqlDriver,
  { added, updated }: RestorePlan,
): Promise<void> {
  for (const job of added.jobs) await insertJob(transaction, job);
  for (const job of updated.jobs) await updateJob(transaction, job);

  for (const photo of added.photos) {
    await insertRow(transaction, 'photos', {
      ...photo,
      sequence: await nextSequence(transaction, 'photos', photo.jobId),
    });
  }
  for (const { id, caption, finding, lat, lon, updatedAt } of updated.photos) {
    await updateRow(transaction, 'photos', id, { caption, finding, lat, lon, updatedAt });
  }

  await insertLmrasByTime(transaction, added.lmras);
  for (const draft of added.lmraDrafts) {
    await insertRow(transaction, 'lmraDrafts', { ...draft, form: JSON.stringify(draft.form) });
  }
  for (const report of added.reports) await insertRow(transaction, 'reports', { ...report });

  for (const { turbine, addedAt } of added.favorites) {
    await insertRow(transaction, 'favorites', {
      turbineId: turbine.id,
      turbine: JSON.stringify(turbine),
      addedAt,
    });
  }
  for (const note of [...added.siteNotes, ...updated.siteNotes])
    await replaceRow(transaction, 'siteNotes', { ...note });
  for (const wrench of [...added.wrenches, ...updated.wrenches])
    await writeWrench(transaction, wrench);
  if (added.logo !== null) await insertRow(transaction, 'logo', { dataUrl: added.logo });
}

function updateJob(transaction: SqlDriver, job: Job): Promise<void> {
  const { id, title, taskType, date, customer, orderNumber, status, notes, stateLeft, updatedAt } =
    job;
  const change = {
    title,
    taskType,
    date,
    customer,
    orderNumber,
    status,
    notes,
    stateLeft,
  } satisfies Required<JobChange>;

  return updateRow(transaction, 'jobs', id, { ...change, updatedAt });
}

/** An older "go" from a backup must not become the latest LMRA of a job that has since had a stop. */
async function insertLmrasByTime(transaction: SqlDriver, lmras: Lmra[]): Promise<void> {
  const sequenceOf = async (sql: string, params: SqlParams) =>
    (await transaction.getFirstAsync<{ sequence: number | null }>(sql, params))?.sequence ?? null;

  // Looked up before any is inserted, so that the backup's own order holds whatever its clock said.
  const followers = [];
  for (const { jobId, submittedAt } of lmras) {
    followers.push(
      await sequenceOf(
        'SELECT min(sequence) AS sequence FROM lmras WHERE jobId = ? AND submittedAt > ?',
        [jobId, submittedAt],
      ),
    );
  }

  for (const [index, lmra] of lmras.entries()) {
    const follower = followers[index] ?? null;
    if (follower === null) {
      await insertLmra(transaction, lmra, await nextSequence(transaction, 'lmras', lmra.jobId));
      continue;
    }

    // Locked rows cannot be renumbered, so it gets a fraction between its neighbours.
    const before = await sequenceOf(
      'SELECT max(sequence) AS sequence FROM lmras WHERE jobId = ? AND sequence < ?',
      [lmra.jobId, follower],
    );
    await insertLmra(transaction, lmra, ((before ?? 0) + follower) / 2);
  }
}
