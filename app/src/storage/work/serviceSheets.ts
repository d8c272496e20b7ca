import { parseStored, toRecords, type OnDamaged } from './parseStored';
import type { RecordKind } from './recordKind';
import { upsertRow, type RowOf } from './rows';
import { entriesOf } from '../../rules/serviceSheet';
import type { Database, SqlDriver, SqlReader } from '../../types/database';
import {
  savedSheetSchema,
  type SavedSheet,
  type ServiceSheet,
  type SheetEntries,
  type SheetList,
} from '../../types/serviceSheet';

type SheetRow = RowOf<ServiceSheet>;

function toSheet({ jobId, times, parts, bolts }: SheetRow): SavedSheet {
  const { shape } = savedSheetSchema;

  return {
    jobId,
    times: parseStored(shape.times, times),
    parts: parseStored(shape.parts, parts),
    bolts: parseStored(shape.bolts, bolts),
  };
}

/** A job that has never had an entry has no row. */
async function readSavedSheet(db: SqlReader, jobId: string): Promise<SavedSheet> {
  const row = await db.getFirstAsync<SheetRow>('SELECT * FROM serviceSheets WHERE jobId = ?', [
    jobId,
  ]);

  return row ? toSheet(row) : { jobId, times: null, parts: null, bolts: null };
}

export async function readServiceSheet(db: SqlReader, jobId: string): Promise<ServiceSheet> {
  return withEmptyLists(await readSavedSheet(db, jobId));
}

function withEmptyLists({ jobId, times, parts, bolts }: SavedSheet): ServiceSheet {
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
    const sheet = await readSavedSheet(transaction, jobId);
    const entries = entriesOf(withEmptyLists(sheet), list);
    const changed = change(entries);
    // A blank form deletes an entry that was never saved, which must not count as emptying the list.
    if (entries.length === 0 && changed.length === 0) return;

    await writeSheets(transaction, [{ ...sheet, [list]: changed }]);
  });
}

async function writeSheets(transaction: SqlDriver, sheets: SavedSheet[]): Promise<void> {
  for (const { jobId, times, parts, bolts } of sheets) {
    const lists = {
      times: JSON.stringify(times),
      parts: JSON.stringify(parts),
      bolts: JSON.stringify(bolts),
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
