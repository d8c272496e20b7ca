import type { Work } from '../../types/backup';
import type { Database, SqlReader } from '../../types/database';
import { lmraFormSchema, type LmraDraft } from '../../types/lmra';

export async function findLmraDraft(db: SqlReader, jobId: string): Promise<LmraDraft | null> {
  const row = await db.getFirstAsync<{ form: string; touchedAt: string }>(
    'SELECT form, touchedAt FROM lmraDrafts WHERE jobId = ?',
    [jobId],
  );

  return row && { form: lmraFormSchema.parse(JSON.parse(row.form)), touchedAt: row.touchedAt };
}

export async function listLmraDrafts(db: SqlReader): Promise<Work['lmraDrafts']> {
  const rows = await db.getAllAsync<{ jobId: string; form: string; touchedAt: string }>(
    'SELECT * FROM lmraDrafts ORDER BY jobId',
    [],
  );

  return rows.map((row) => ({ ...row, form: lmraFormSchema.parse(JSON.parse(row.form)) }));
}

/** A job has one draft at most, and one that is already there stays as it is. */
export async function startLmraDraft(
  db: Database,
  jobId: string,
  { form, touchedAt }: LmraDraft,
): Promise<void> {
  await db.write((transaction) =>
    transaction.runAsync(
      'INSERT OR IGNORE INTO lmraDrafts (jobId, form, touchedAt) VALUES (?, ?, ?)',
      [jobId, JSON.stringify(form), touchedAt],
    ),
  );
}

/** A change that arrives after the draft was submitted does not bring it back. */
export async function saveLmraDraft(
  db: Database,
  jobId: string,
  { form, touchedAt }: LmraDraft,
): Promise<void> {
  await db.write((transaction) =>
    transaction.runAsync('UPDATE lmraDrafts SET form = ?, touchedAt = ? WHERE jobId = ?', [
      JSON.stringify(form),
      touchedAt,
      jobId,
    ]),
  );
}

export async function discardLmraDraft(db: Database, jobId: string): Promise<void> {
  await db.write((transaction) =>
    transaction.runAsync('DELETE FROM lmraDrafts WHERE jobId = ?', [jobId]),
  );
}
