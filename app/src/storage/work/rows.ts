import type { Database, SqlDriver, SqlReader, SqlValue } from '../../types/database';

// The names of tables and columns in this file come from the code, never from the user.

type Columns = Record<string, SqlValue>;

/** A row holds a record's lists and objects as JSON. */
export type RowOf<Item> = { [F in keyof Item]: Item[F] extends SqlValue ? Item[F] : string };

export async function insertRow(
  transaction: SqlDriver,
  table: string,
  row: Columns,
): Promise<void> {
  await transaction.runAsync(insertSql(table, row), Object.values(row));
}

/** Inserts a row, or updates the one that has its key. The `fixed` columns are written only once. */
export async function upsertRow(
  transaction: SqlDriver,
  table: string,
  fixed: Columns,
  changing: Columns,
): Promise<void> {
  const row = { ...fixed, ...changing };
  const assignments = Object.keys(changing).map((name) => `${name} = excluded.${name}`);

  await transaction.runAsync(
    `${insertSql(table, row)} ON CONFLICT DO UPDATE SET ${assignments.join()}`,
    Object.values(row),
  );
}

function insertSql(table: string, row: Columns): string {
  const names = Object.keys(row);

  return `INSERT INTO ${table} (${names.join()}) VALUES (${names.map(() => '?').join()})`;
}

/** Writes only the given columns, so that two changes to one row never undo each other. */
export async function updateRow(
  db: Database,
  table: string,
  id: string,
  change: Columns,
): Promise<void> {
  const assignments = Object.keys(change).map((name) => `${name} = ?`);

  await db.transaction((transaction) =>
    transaction.runAsync(`UPDATE ${table} SET ${assignments.join()} WHERE id = ?`, [
      ...Object.values(change),
      id,
    ]),
  );
}

/**
 * A job's rows are ordered by sequence number and not by time, because a phone's clock can be set
 * back.
 */
export async function nextSequence(db: SqlReader, table: string, jobId: string): Promise<number> {
  const row = await db.getFirstAsync<{ last: number | null }>(
    `SELECT max(sequence) AS last FROM ${table} WHERE jobId = ?`,
    [jobId],
  );

  return (row?.last ?? 0) + 1;
}
