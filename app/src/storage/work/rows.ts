import { changeTimesSchema, type ChangeTimes } from '../../types/backup';
import type { Database, SqlDriver, SqlReader, SqlValue } from '../../types/database';

/** Its keys are names of columns. They come from the code, never from the user. */
type Columns = Record<string, SqlValue>;

type Table = 'jobs' | 'photos' | 'lmras' | 'reports' | 'lmraDrafts' | 'favorites' | 'logo';

export function insertRow(transaction: SqlDriver, table: Table, row: Columns): Promise<void> {
  return writeRow(transaction, `INSERT INTO ${table}`, row);
}

/** Only for tables that no other refers to, since replacing deletes the old row. */
export function replaceRow(
  transaction: SqlDriver,
  table: 'siteNotes' | 'wrenches',
  row: Columns,
): Promise<void> {
  return writeRow(transaction, `REPLACE INTO ${table}`, row);
}

async function writeRow(transaction: SqlDriver, command: string, row: Columns): Promise<void> {
  const names = Object.keys(row);

  await transaction.runAsync(
    `${command} (${names.join()}) VALUES (${names.map(() => '?').join()})`,
    Object.values(row),
  );
}

/**
 * Writes only the given columns, so that two changes to one row never undo each other. Each
 * column's time goes into `changedAt`, for a restore to compare.
 */
export async function updateRow(
  db: Database,
  table: 'jobs' | 'photos',
  id: string,
  change: Columns,
  now: Date,
): Promise<void> {
  const times = Object.fromEntries(Object.keys(change).map((name) => [name, now.toISOString()]));

  await db.write((transaction) => setColumns(transaction, table, { id, change, times }));
}

export async function setColumns(
  transaction: SqlDriver,
  table: 'jobs' | 'photos',
  { id, change, times }: { id: string; change: Columns; times: ChangeTimes },
): Promise<void> {
  const assignments = Object.keys(change).map((name) => `${name} = ?`);

  await transaction.runAsync(
    `UPDATE ${table} SET ${assignments.join()}, changedAt = json_patch(changedAt, ?) WHERE id = ?`,
    [...Object.values(change), JSON.stringify(times), id],
  );
}

export function readChangeTimes({ changedAt }: { changedAt: string }): ChangeTimes {
  return changeTimesSchema.parse(JSON.parse(changedAt));
}

/** A job's rows are ordered by this and not by their time, because a phone's clock can be set back. */
export async function nextSequence(db: SqlReader, table: Table, jobId: string): Promise<number> {
  const row = await db.getFirstAsync<{ last: number | null }>(
    `SELECT max(sequence) AS last FROM ${table} WHERE jobId = ?`,
    [jobId],
  );

  return (row?.last ?? 0) + 1;
}
