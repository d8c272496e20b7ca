import { insertJob, type JobChange } from './jobs';
import { insertLmrasByTime } from './lmras';
import { insertRow, nextSequence, replaceRow, setColumns } from './rows';
import { writeWrench } from './wrenches';
import type { Edited, RestorePlan } from '../../types/backup';
import type { SqlDriver } from '../../types/database';
import type { Job } from '../../types/job';

export async function writeRestoredRows(
  transaction: SqlDriver,
  { added, updated }: RestorePlan,
): Promise<void> {
  for (const job of added.jobs) await insertJob(transaction, job, job.changedAt);
  for (const job of updated.jobs) await updateJob(transaction, job);

  for (const photo of added.photos) {
    await insertRow(transaction, 'photos', {
      ...photo,
      changedAt: JSON.stringify(photo.changedAt),
      sequence: await nextSequence(transaction, 'photos', photo.jobId),
    });
  }
  for (const { id, caption, finding, lat, lon, changedAt } of updated.photos) {
    await setColumns(transaction, 'photos', {
      id,
      change: { caption, finding, lat, lon },
      times: changedAt,
    });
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

function updateJob(transaction: SqlDriver, job: Edited<Job>): Promise<void> {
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

  return setColumns(transaction, 'jobs', {
    id,
    change: { ...change, updatedAt },
    times: job.changedAt,
  });
}
