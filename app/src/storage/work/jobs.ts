import { turbineSchema } from '@turmlog/contract';

import { heldPicturesOf } from './heldPictures';
import { removeKeptFiles, type KeptFile, type WorkStore } from './keptFiles';
import { listLmras } from './lmras';
import { listPhotos } from './photos';
import { insertRow, readChangeTimes, updateRow } from './rows';
import { nameAndSite } from '../../rules/turbineLabels';
import type { ChangeTimes, Edited } from '../../types/backup';
import type { Database, SqlDriver, SqlReader } from '../../types/database';
import type { Job, JobDetails, JobProgress, WholeJob } from '../../types/job';

type JobRow = Omit<Job, 'turbine'> & { turbine: string };

const COLUMNS = `id, turbine, title, taskType, date, customer, orderNumber, status, notes,
  stateLeft, createdAt, updatedAt`;

export function addJob(db: Database, job: Job): Promise<void> {
  return db.write((transaction) => insertJob(transaction, job));
}

export function insertJob(
  transaction: SqlDriver,
  job: Job,
  changedAt: ChangeTimes = {},
): Promise<void> {
  return insertRow(transaction, 'jobs', {
    ...job,
    turbineId: job.turbine.id,
    turbineLabel: nameAndSite(job.turbine),
    turbine: JSON.stringify(job.turbine),
    changedAt: JSON.stringify(changedAt),
  });
}

export async function findJob(db: SqlReader, id: string): Promise<Job | null> {
  const row = await db.getFirstAsync<JobRow>(`SELECT ${COLUMNS} FROM jobs WHERE id = ?`, [id]);

  return row && toJob(row);
}

export async function findLastJob(db: SqlReader): Promise<Job | null> {
  const row = await db.getFirstAsync<JobRow>(
    `SELECT ${COLUMNS} FROM jobs WHERE createdAt = (SELECT max(createdAt) FROM jobs)`,
    [],
  );

  return row && toJob(row);
}

export async function listAllJobs(db: SqlReader): Promise<Edited<Job>[]> {
  const rows = await db.getAllAsync<JobRow & { changedAt: string }>(
    `SELECT ${COLUMNS}, changedAt FROM jobs ORDER BY id`,
    [],
  );

  return rows.map((row) => ({ ...toJob(row), changedAt: readChangeTimes(row) }));
}

function toJob(row: JobRow): Job {
  return { ...row, turbine: turbineSchema.parse(JSON.parse(row.turbine)) };
}

/** Waits for the writes before it, so that it has the last letter that was typed. */
export function readWholeJob(db: Database, id: string): Promise<WholeJob> {
  return db.write(async (transaction) => {
    const job = await findJob(transaction, id);
    if (job === null) throw new Error('The job has been deleted.');

    return {
      job,
      lmras: await listLmras(transaction, id),
      photos: await listPhotos(transaction, id),
    };
  });
}

export type JobChange = Partial<JobDetails & JobProgress>;

export function changeJob(db: Database, id: string, change: JobChange, now: Date): Promise<void> {
  return updateRow(db, 'jobs', id, { ...change, updatedAt: now.toISOString() }, now);
}

/** Its photos, LMRAs and PDFs go with it. */
export async function deleteJob({ workDb, files }: WorkStore, id: string): Promise<void> {
  const kept = await workDb.write(async (transaction) => {
    const ofJob = await transaction.getAllAsync<KeptFile>(
      `SELECT filePath FROM photos WHERE jobId = $id
       UNION ALL SELECT filePath FROM reports WHERE jobId = $id`,
      { $id: id },
    );
    await transaction.runAsync('DELETE FROM jobs WHERE id = ?', [id]);

    return ofJob;
  });

  await removeKeptFiles(files, [...kept, ...(await heldPicturesOf(files, id))]);
}
