import { deleteLmraDraft, findLmraDraft } from './lmraDrafts';
import { parseStored, toRecords, type OnDamaged } from './parseStored';
import type { RecordKind } from './recordKind';
import { insertRow, nextSequence } from './rows';
import { RECENT_MILLIS } from '../../rules/lmra/recent';
import { interleaveLmras } from '../../rules/restore/interleaveLmras';
import type { Database, SqlDriver, SqlReader } from '../../types/database';
import {
  LMRA_VERSION,
  lmraSchema,
  type BackedUpLmra,
  type Lmra,
  type NewLmra,
} from '../../types/lmra';

/** Lists a job's LMRAs with the oldest first. */
export async function listLmras(db: SqlReader, jobId: string): Promise<Lmra[]> {
  const rows = await db.getAllAsync<{ record: string }>(
    'SELECT record FROM lmras WHERE jobId = ? ORDER BY sequence',
    [jobId],
  );

  return rows.map(toLmra);
}

/** Returns the recent LMRAs of all jobs at a turbine. Those of one job are in their order. */
export async function listRecentLmras(
  db: SqlReader,
  turbineId: string,
  now: Date,
): Promise<Lmra[]> {
  const rows = await db.getAllAsync<{ record: string }>(
    `SELECT record FROM lmras
     WHERE jobId IN (SELECT id FROM jobs WHERE turbineId = ?) AND submittedAt >= ?
     ORDER BY jobId, sequence`,
    [turbineId, new Date(now.getTime() - RECENT_MILLIS).toISOString()],
  );

  return rows.map(toLmra);
}

async function listAllLmras(db: SqlReader, onDamaged?: OnDamaged): Promise<BackedUpLmra[]> {
  const rows = await db.getAllAsync<{ record: string; isOwn: number }>(
    'SELECT record, isOwn FROM lmras ORDER BY jobId, sequence',
    [],
  );

  return toRecords(rows, (row) => ({ ...toLmra(row), isOwn: row.isOwn === 1 }), onDamaged);
}

/** The job's draft becomes this record, so one draft never gives two. */
export function submitLmra(db: Database, lmra: NewLmra): Promise<Lmra> {
  const { jobId } = lmra;

  return db.transaction(async (transaction) => {
    const draft = await findLmraDraft(transaction, jobId);
    if (draft === null) throw new Error('The job has no LMRA to submit.');

    const submitted = { ...lmra, draftStartedAt: draft.startedAt };
    const sequence = await nextSequence(transaction, 'lmras', jobId);
    await deleteLmraDraft(transaction, jobId);
    await insertLmra(transaction, { ...submitted, isOwn: true }, sequence);

    return submitted;
  });
}

/**
 * A backup's LMRAs stay the user's own only on a phone that has none yet. On any other phone, the
 * backup may be a colleague's.
 */
async function writeLmras(transaction: SqlDriver, lmras: BackedUpLmra[]): Promise<void> {
  const isNewPhone = (await transaction.getFirstAsync('SELECT 1 FROM lmras', [])) === null;

  for (const jobId of new Set(lmras.map((lmra) => lmra.jobId))) {
    const ofJob = lmras
      .filter((lmra) => lmra.jobId === jobId)
      .map((lmra) => ({ ...lmra, isOwn: lmra.isOwn && isNewPhone }));

    await addRestoredLmras(transaction, jobId, ofJob);
  }
}

/** Merges the restored LMRAs into the job's list, and renumbers the list above the numbers in use. */
async function addRestoredLmras(
  transaction: SqlDriver,
  jobId: string,
  restored: BackedUpLmra[],
): Promise<void> {
  const onPhone = await listLmras(transaction, jobId);
  const firstSequence = await nextSequence(transaction, 'lmras', jobId);

  for (const [index, lmra] of interleaveLmras(onPhone, restored).entries()) {
    const sequence = firstSequence + index;
    const added = restored.find((each) => each === lmra);

    if (added) {
      await insertLmra(transaction, added, sequence);
    } else {
      await transaction.runAsync(
        "UPDATE lmras SET sequence = ? WHERE jobId = ? AND record ->> 'id' = ?",
        [sequence, jobId, lmra.id],
      );
    }
  }
}

function insertLmra(transaction: SqlDriver, lmra: BackedUpLmra, sequence: number): Promise<void> {
  const { jobId, result, activity, submittedAt } = lmra;
  const row = {
    jobId,
    sequence,
    result,
    activity,
    submittedAt,
    isOwn: Number(lmra.isOwn),
    record: JSON.stringify({ version: LMRA_VERSION, ...lmraSchema.parse(lmra) }),
  };

  return insertRow(transaction, 'lmras', row);
}

/**
 * Returns the crew of the job's latest LMRA, or else of any job's. An LMRA that may be a
 * colleague's does not count.
 */
export async function findOwnCrew(db: SqlReader, jobId: string): Promise<string[]> {
  // Other jobs' LMRAs all get the rank 0, so they follow this job's and are ordered by their time.
  const row = await db.getFirstAsync<{ record: string }>(
    `SELECT record FROM lmras WHERE (jobId, sequence) =
       (SELECT jobId, sequence FROM lmras WHERE isOwn
        ORDER BY iif(jobId = ?, sequence, 0) DESC, submittedAt DESC LIMIT 1)`,
    [jobId],
  );

  return row ? toLmra(row).crew : [];
}

/** A new LMRA or time entry starts with the user's own crew, or else with the technician. */
export async function findDefaultCrew(
  db: SqlReader,
  jobId: string,
  technician: string,
): Promise<string[]> {
  const ownCrew = await findOwnCrew(db, jobId);

  return ownCrew.length > 0 ? ownCrew : [technician];
}

function toLmra({ record }: { record: string }): Lmra {
  return parseStored(lmraSchema, record);
}

export const lmraKind: RecordKind<'lmras'> = {
  keyOf: ({ id }) => id,
  jobIdOf: ({ jobId }) => jobId,
  fields: {},
  readAll: (db, _files, onDamaged) => listAllLmras(db, onDamaged),
  writeAll: writeLmras,
};
