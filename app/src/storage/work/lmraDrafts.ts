import { parseStored, toRecords, type OnDamaged } from './parseStored';
import type { RecordKind } from './recordKind';
import { upsertRow, type RowOf } from './rows';
import { wasSubmittedAs } from '../../rules/restore/submittedDraft';
import type { Database, SqlReader } from '../../types/database';
import { lmraFormSchema, type JobDraft, type LmraDraft } from '../../types/lmra';

export async function findLmraDraft(db: SqlReader, jobId: string): Promise<LmraDraft | null> {
  const row = await db.getFirstAsync<{ form: string; touchedAt: string }>(
    'SELECT form, touchedAt FROM lmraDrafts WHERE jobId = ?',
    [jobId],
  );

  return row && { form: parseStored(lmraFormSchema, row.form), touchedAt: row.touchedAt };
}

async function listLmraDrafts(db: SqlReader, onDamaged?: OnDamaged): Promise<JobDraft[]> {
  const rows = await db.getAllAsync<RowOf<JobDraft>>('SELECT * FROM lmraDrafts ORDER BY jobId', []);

  return toRecords(
    rows,
    (row) => ({ ...row, form: parseStored(lmraFormSchema, row.form) }),
    onDamaged,
  );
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

export const lmraDraftKind: RecordKind<'lmraDrafts'> = {
  keyOf: ({ jobId }) => jobId,
  jobIdOf: ({ jobId }) => jobId,
  // A form keeps its own time, or old answers could pass for fresh ones.
  fields: { form: { togetherWith: ['touchedAt'] } },
  skipReason: (draft, { lmras }) =>
    lmras.some((lmra) => wasSubmittedAs(draft, lmra)) ? 'alreadySubmitted' : null,
  readAll: (db, _files, onDamaged) => listLmraDrafts(db, onDamaged),
  writeAll: async (transaction, drafts) => {
    for (const { jobId, form, ...rest } of drafts) {
      await upsertRow(
        transaction,
        'lmraDrafts',
        { jobId },
        { ...rest, form: JSON.stringify(form) },
      );
    }
  },
};
