import { parseStored, toRecords, type OnDamaged } from './parseStored';
import type { RecordKind } from './recordKind';
import { upsertRow, type RowOf } from './rows';
import { emptySheet, entriesOf, isEmptySheet } from '../../rules/serviceSheet';
import type { Database, SqlDriver, SqlReader } from '../../types/database';
import {
  serviceSheetSchema,
  type ServiceSheet,
  type SheetEntries,
  type SheetList,
} from '../../types/serviceSheet';

type SheetRow = RowOf<ServiceSheet>;

function toSheet({ jobId, times, parts, bolts }: SheetRow): ServiceSheet {
  const { shape } = serviceSheetSchema;

  return {
    jobId,
    times: parseStored(shape.times, times),
    parts: parseStored(shape.parts, parts),
    bolts: parseStored(shape.bolts, bolts),
  };
}

/** A job without any entry has no row, and gets an empty sheet. */
export async function readServiceSheet(db: SqlReader, jobId: string): Promise<ServiceSheet> {
  const row = await db.getFirstAsync<SheetRow>('SELECT * FROM serviceSheets WHERE jobId = ?', [
    jobId,
  ]);

  return row ? toSheet(row) : emptySheet(jobId);
}

async function listSheets(db: SqlReader, onDamaged?: OnDamaged): Promise<ServiceSheet[]> {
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
    const saved = await readServiceSheet(transaction, jobId);
    const sheet = { ...saved, [list]: change(entriesOf(saved, list)) };

    if (isEmptySheet(sheet)) {
      await transaction.runAsync('DELETE FROM serviceSheets WHERE jobId = ?', [jobId]);
    } else {
      await writeSheets(transaction, [sheet]);
    }
  });
}

async function writeSheets(transaction: SqlDriver, sheets: ServiceSheet[]): Promise<void> {
  for (const { jobId, times, parts, bolts } of sheets) {
    const lists = {
      times: JSON.stringify(times),
      parts: JSON.stringify(parts),
      bolts: JSON.stringify(bolts),
    };

    await upsertRow(transaction, 'serviceSheets', { jobId }, lists);
  }
}

export const serviceSheetKind: RecordKind<'serviceSheets'> = {
  keyOf: ({ jobId }) => jobId,
  jobIdOf: ({ jobId }) => jobId,
  // Two lists are never joined, because an entry and its replacement would both be invoiced.
  fields: { times: {}, parts: {}, bolts: {} },
  readAll: (db, _files, onDamaged) => listSheets(db, onDamaged),
  writeAll: writeSheets,
};
