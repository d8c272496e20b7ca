import { insertRow, nextSequence } from './rows';
import { RECENT_MILLIS } from '../../rules/lmra/recent';
import type { Database, SqlDriver, SqlReader } from '../../types/database';
import { lmraSchema, type Lmra } from '../../types/lmra';

/** The oldest first. */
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

export async function listAllLmras(db: SqlReader): Promise<Lmra[]> {
  const rows = await db.getAllAsync<{ record: string }>(
    'SELECT record FROM lmras ORDER BY jobId, sequence',
    [],
  );

  return rows.map(toLmra);
}

/** The job's draft becomes this record, so one draft never gives two. */
export function submitLmra(db: Database, lmra: Lmra): Promise<void> {
  const { jobId } = lmra;

  return db.write(async (transaction) => {
    const drafts = await transaction.runAsync('DELETE FROM lmraDrafts WHERE jobId = ?', [jobId]);
    if (drafts.changes === 0) throw new Error('The job has no LMRA to submit.');

    await insertLmra(transaction, lmra, await nextSequence(transaction, 'lmras', jobId));
  });
}

/**
 * Puts each before the first LMRA of its job that was submitted later, so that an earlier go cannot
 * hide a later stop. Locked rows cannot be renumbered, so such a sequence is a fraction.
 */
export async function insertLmrasByTime(transaction: SqlDriver, lmras: Lmra[]): Promise<void> {
  // Looked up before any is inserted, so that the given order holds whatever its clock said.
  const placed = [];
  for (const lmra of lmras)
    placed.push({ lmra, follower: await firstLaterSequence(transaction, lmra) });

  for (const { lmra, follower } of placed) {
    const sequence =
      follower === null
        ? await nextSequence(transaction, 'lmras', lmra.jobId)
        : await sequenceJustBefore(transaction, lmra.jobId, follower);

    await insertLmra(transaction, lmra, sequence);
  }
}

async function firstLaterSequence(
  db: SqlReader,
  { jobId, submittedAt }: Lmra,
): Promise<number | null> {
  const row = await db.getFirstAsync<{ first: number | null }>(
    'SELECT min(sequence) AS first FROM lmras WHERE jobId = ? AND submittedAt > ?',
    [jobId, submittedAt],
  );

  return row?.first ?? null;
}

async function sequenceJustBefore(db: SqlReader, jobId: string, follower: number): Promise<number> {
  const row = await db.getFirstAsync<{ last: number | null }>(
    'SELECT max(sequence) AS last FROM lmras WHERE jobId = ? AND sequence < ?',
    [jobId, follower],
  );

  return ((row?.last ?? 0) + follower) / 2;
}

function insertLmra(transaction: SqlDriver, lmra: Lmra, sequence: number): Promise<void> {
  const { jobId, result, activity, submittedAt } = lmra;
  const row = {
    jobId,
    sequence,
    result,
    activity,
    submittedAt,
    record: JSON.stringify(lmraSchema.parse(lmra)),
  };

  return insertRow(transaction, 'lmras', row);
}

/** The names on the latest LMRA of any job. */
export async function findLastCrew(db: SqlReader): Promise<string[]> {
  const row = await db.getFirstAsync<{ record: string }>(
    `SELECT record FROM lmras WHERE (jobId, sequence) =
       (SELECT jobId, sequence FROM lmras ORDER BY submittedAt DESC LIMIT 1)`,
    [],
  );

  return row ? toLmra(row).crew : [];
}

function toLmra({ record }: { record: string }): Lmra {
  return lmraSchema.parse(JSON.parse(record));
}
