import { parseStored, toRecords, type OnDamaged } from './parseStored';
import type { RecordKind } from './recordKind';
import { upsertRow } from './rows';
import { emptySheet, entriesOf } from '../../rules/serviceSheet';
import type { Database, SqlDriver, SqlReader } from '../../types/database';
import {
  serviceSheetSchema,
  type SavedSheet,
  type ServiceSheet,
  type SheetEntries,
  type SheetList,
} from '../../types/serviceSheet';

type SheetRow = { jobId: string } & Record<SheetList, string | null>;

function toSheet({ jobId, times, parts, bolts }: SheetRow): SavedSheet {
  const { shape } = serviceSheetSchema;

  return {
    jobId,
    times: times === null ? null : parseStored(shape.times, times),
    parts: parts === null ? null : parseStored(shape.parts, parts),
    bolts: bolts === null ? null : parseStored(shape.bolts, bolts),
  };
}

/** A job that has never had an entry has no row. */
export async function readServiceSheet(db: SqlReader, jobId: string): Promise<ServiceSheet> {
  const row = await db.getFirstAsync<SheetRow>('SELECT * FROM serviceSheets WHERE jobId = ?', [
    jobId,
  ]);
  if (row === null) return emptySheet(jobId);

  const { times, parts, bolts } = toSheet(row);

  return { jobId, times: times ?? [], parts: parts ?? [], bolts: bolts ?? [] };
}

async function listSheets(db: SqlReader, onDamaged?: OnDamaged): Promise<SavedSheet[]> {
  const rows = await db.getAllAsync<SheetRow>('SELECT * FROM serviceSheets ORDER BY jobId', []);

  return toRecords(rows, toSheet, onDamaged);
}

/** Replaces the entry that has the same id, or else adds the entry at the end. */
export function saveSheetEntry<L extends SheetList>(
  db: Database,
  jobId: string,
  list: L,
  entry: SheetEntries[L],
): Promise<void> {
  return changeList(db, jobId, list, (entries) =>
    entries.some(({ id }) => id === entry.id)
      ? entries.map((saved) => (saved.id === entry.id ? entry : saved))
      : [...entries, entry],
  );
}

export function addSheetEntries<L extends SheetList>(
  db: Database,
  jobId: string,
  list: L,
  added: SheetEntries[L][],
): Promise<void> {
  return changeList(db, jobId, list, (entries) => [...entries, ...added]);
}

export function deleteSheetEntry(
  db: Database,
  jobId: string,
  list: SheetList,
  id: string,
): Promise<void> {
  return changeList(db, jobId, list, (entries) => entries.filter((entry) => entry.id !== id));
}

/** One transaction reads and writes the sheet, so two quick changes never undo each other. */
function changeList<L extends SheetList>(
  db: Database,
  jobId: string,
  list: L,
  change: (entries: SheetEntries[L][]) => SheetEntries[L][],
): Promise<void> {
  return db.transaction(async (transaction) => {
    const entries = entriesOf(await readServiceSheet(transaction, jobId), list);
    const changed = change(entries);
    // A blank form deletes an entry that was never saved, which must not count as emptying the list.
    if (entries.length === 0 && changed.length === 0) return;

    await upsertRow(transaction, 'serviceSheets', { jobId }, { [list]: JSON.stringify(changed) });
  });
}

async function writeSheets(transaction: SqlDriver, sheets: SavedSheet[]): Promise<void> {
  for (const { jobId, times, parts, bolts } of sheets) {
    const lists = {
      times: times && JSON.stringify(times),
      parts: parts && JSON.stringify(parts),
      bolts: bolts && JSON.stringify(bolts),
    };

    await upsertRow(transaction, 'serviceSheets', { jobId }, lists);
  }
}

/** Two lists are never joined, because an entry and its replacement would both be invoiced. */
const WHOLE_LIST = { isUnset: (list: unknown): boolean => list === null };

export const serviceSheetKind: RecordKind<'serviceSheets'> = {
  keyOf: ({ jobId }) => jobId,
  jobIdOf: ({ jobId }) => jobId,
  fields: { times: WHOLE_LIST, parts: WHOLE_LIST, bolts: WHOLE_LIST },
  readAll: (db, _files, onDamaged) => listSheets(db, onDamaged),
  writeAll: writeSheets,
};
