import { parseStored, toRecords, type OnDamaged } from './parseStored';
import type { RecordKind } from './recordKind';
import { upsertRow, type RowOf } from './rows';
import type { Database, SqlDriver, SqlReader } from '../../types/database';
import { lmraFormSchema, type JobDraft, type LmraDraft, type LmraForm } from '../../types/lmra';
import { timeSchema } from '../../types/stored';

// The start is stored in the form's JSON. A draft without one takes the time of its last change.
const storedFormSchema = lmraFormSchema.extend({ startedAt: timeSchema.optional() });

type DraftRow = RowOf<Omit<JobDraft, 'startedAt'>>;

function toDraft({ jobId, form: json, touchedAt }: DraftRow): JobDraft {
  const { startedAt = touchedAt, ...form } = parseStored(storedFormSchema, json);

  return { jobId, form, startedAt, touchedAt };
}

function formToJson(form: LmraForm, startedAt: string): string {
  return JSON.stringify({ ...form, startedAt });
}

export async function findLmraDraft(db: SqlReader, jobId: string): Promise<JobDraft | null> {
  const row = await db.getFirstAsync<DraftRow>('SELECT * FROM lmraDrafts WHERE jobId = ?', [jobId]);

  return row && toDraft(row);
}

async function listLmraDrafts(db: SqlReader, onDamaged?: OnDamaged): Promise<JobDraft[]> {
  const rows = await db.getAllAsync<DraftRow>('SELECT * FROM lmraDrafts ORDER BY jobId', []);

  return toRecords(rows, toDraft, onDamaged);
}

/** A job has one draft at most, and one that is already there stays as it is. */
export async function startLmraDraft(
  db: Database,
  jobId: string,
  { form, touchedAt }: LmraDraft,
): Promise<void> {
  await db.transaction((transaction) =>
    transaction.runAsync(
      'INSERT OR IGNORE INTO lmraDrafts (jobId, form, touchedAt) VALUES (?, ?, ?)',
      [jobId, formToJson(form, touchedAt), touchedAt],
    ),
  );
}

/** A change that arrives after the draft was submitted does not bring it back. */
export async function saveLmraDraft(
  db: Database,
  jobId: string,
  { form, touchedAt }: LmraDraft,
): Promise<void> {
  await db.transaction(async (transaction) => {
    const saved = await findLmraDraft(transaction, jobId);

    if (saved) await writeLmraDrafts(transaction, [{ ...saved, form, touchedAt }]);
  });
}

async function writeLmraDrafts(transaction: SqlDriver, drafts: JobDraft[]): Promise<void> {
  for (const { jobId, form, startedAt, ...rest } of drafts) {
    const changing = { ...rest, form: formToJson(form, startedAt) };

    await upsertRow(transaction, 'lmraDrafts', { jobId }, changing);
  }
}

export function discardLmraDraft(db: Database, jobId: string): Promise<void> {
  return db.transaction((transaction) => deleteLmraDraft(transaction, jobId));
}

export async function deleteLmraDraft(transaction: SqlDriver, jobId: string): Promise<void> {
  await transaction.runAsync('DELETE FROM lmraDrafts WHERE jobId = ?', [jobId]);
}

export const lmraDraftKind: RecordKind<'lmraDrafts'> = {
  keyOf: ({ jobId }) => jobId,
  jobIdOf: ({ jobId }) => jobId,
  // A form keeps its own times, or old answers could pass for fresh ones.
  fields: { form: { togetherWith: ['startedAt', 'touchedAt'] } },
  readAll: (db, _files, onDamaged) => listLmraDrafts(db, onDamaged),
  writeAll: writeLmraDrafts,
};
