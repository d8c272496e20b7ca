import { insertRow, nextSequence } from './rows';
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

export function insertLmra(transaction: SqlDriver, lmra: Lmra, sequence: number): Promise<void> {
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
