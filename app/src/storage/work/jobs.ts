import { deleteFindingsOnlyIn } from './findings/findings';
import { listJobFindings } from './findings/jobFindings';
import { listLmras } from './lmras';
import { toRecords, type OnDamaged } from './parseStored';
import { pendingPhotosOf } from './pendingPhotos';
import { listPhotos } from './photos';
import type { RecordKind } from './recordKind';
import { updateRow, upsertRow, type RowOf } from './rows';
import { deleteWithFiles, type SavedFile, type WorkStore } from './savedFiles';
import { readServiceSheet } from './serviceSheets';
import { listSignatures } from './signatures';
import { turbineFromJson, turbineToJson } from './turbineJson';
import { MAX_JOB_TEXT_LENGTH } from '../../rules/jobDetails';
import { joinInLine, joinParagraphs } from '../../rules/restore/joinTexts';
import type { SignedJob } from '../../rules/signatures';
import { nameAndSite } from '../../rules/turbineLabels';
import type { Database, SqlDriver, SqlReader } from '../../types/database';
import {
  jobSchema,
  type Job,
  type JobDetails,
  type JobProgress,
  type JobWithRecords,
} from '../../types/job';

type JobRow = RowOf<Job>;

const COLUMNS = jobSchema.keyof().options.join();

export function addJob(db: Database, job: Job): Promise<void> {
  return db.transaction((transaction) => writeJobs(transaction, [job]));
}

/** Adds all of the jobs or none. If one of them is already there, they have been added before. */
export function addJobsOnce(db: Database, jobs: Job[]): Promise<void> {
  return db.transaction(async (transaction) => {
    for (const { id } of jobs) if (await findJob(transaction, id)) return;

    await writeJobs(transaction, jobs);
  });
}

async function writeJobs(transaction: SqlDriver, jobs: Job[]): Promise<void> {
  for (const { id, turbine, ...changing } of jobs) {
    const fixed = {
      id,
      turbineId: turbine.id,
      turbineLabel: nameAndSite(turbine),
      turbine: turbineToJson(turbine),
    };

    await upsertRow(transaction, 'jobs', fixed, changing);
  }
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

/** Returns the customer of the newest job at these turbines that names one. */
export async function findLastCustomer(
  db: SqlReader,
  turbineIds: string[],
): Promise<string | null> {
  const row = await db.getFirstAsync<Pick<Job, 'customer'>>(
    `SELECT customer FROM jobs
     WHERE turbineId IN (SELECT value FROM json_each(?)) AND customer != ''
     ORDER BY createdAt DESC LIMIT 1`,
    [JSON.stringify(turbineIds)],
  );

  return row?.customer ?? null;
}

async function listAllJobs(db: SqlReader, onDamaged?: OnDamaged): Promise<Job[]> {
  const rows = await db.getAllAsync<JobRow>(`SELECT ${COLUMNS} FROM jobs ORDER BY id`, []);

  return toRecords(rows, toJob, onDamaged);
}

function toJob(row: JobRow): Job {
  return { ...row, turbine: turbineFromJson(row.turbine) };
}

/** Reads a job's signatures with all that they cover. */
export async function findSignedJob(db: SqlReader, id: string): Promise<SignedJob | null> {
  const job = await findJob(db, id);
  if (job === null) return null;

  return {
    job,
    findings: await listJobFindings(db, job),
    sheet: await readServiceSheet(db, id),
    signatures: await listSignatures(db, id),
  };
}

/** Reads in a transaction, which waits for earlier writes, so the result includes the latest edit. */
export function readWholeJob(db: Database, id: string): Promise<JobWithRecords> {
  return db.transaction(async (transaction) => {
    const signedJob = await findSignedJob(transaction, id);
    if (signedJob === null) throw new Error('The job has been deleted.');

    return {
      ...signedJob,
      lmras: await listLmras(transaction, id),
      photos: await listPhotos(transaction, id),
    };
  });
}

export type JobChange = Partial<JobDetails & JobProgress>;

export function changeJob(db: Database, id: string, change: JobChange, now: Date): Promise<void> {
  return updateRow(db, 'jobs', id, { ...change, updatedAt: now.toISOString() });
}

/** Deletes the job together with its photos, LMRAs, PDFs and the findings that only it has. */
export async function deleteJob(store: WorkStore, id: string): Promise<void> {
  const saved = await store.workDb.getAllAsync<SavedFile>(
    `SELECT filePath FROM photos WHERE jobId = $id
     UNION ALL SELECT filePath FROM reports WHERE jobId = $id`,
    { $id: id },
  );
  const pending = await pendingPhotosOf(store.files, id);

  await deleteWithFiles(store, [...saved, ...pending], async (transaction) => {
    await deleteFindingsOnlyIn(transaction, id);
    await transaction.runAsync('DELETE FROM jobs WHERE id = ?', [id]);
  });
}

export const jobKind: RecordKind<'jobs'> = {
  keyOf: ({ id }) => id,
  jobIdOf: ({ id }) => id,
  fields: {
    title: { keepBoth: (a, b) => joinInLine(a.title, b.title, MAX_JOB_TEXT_LENGTH) },
    taskType: {},
    activity: {},
    liftLimitMs: {},
    date: {},
    customer: { keepBoth: (a, b) => joinInLine(a.customer, b.customer, MAX_JOB_TEXT_LENGTH) },
    orderNumber: {
      keepBoth: (a, b) => joinInLine(a.orderNumber, b.orderNumber, MAX_JOB_TEXT_LENGTH),
    },
    status: {},
    notes: { keepBoth: (a, b) => joinParagraphs(a.notes, b.notes) },
    stateLeft: {},
  },
  readAll: (db, _files, onDamaged) => listAllJobs(db, onDamaged),
  writeAll: writeJobs,
};
