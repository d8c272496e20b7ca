import { joinParagraphs } from '../../../rules/restore/joinTexts';
import type { SqlDriver, SqlReader } from '../../../types/database';
import { findingDetailsSchema, type FindingEntry } from '../../../types/finding';
import type { RecordKind } from '../recordKind';
import { upsertRow } from '../rows';

// The pieces of SQL in this file are for queries that call their row of `findingEntries` "entry".

export const DETAIL_COLUMNS = findingDetailsSchema.keyof().options.join();

export const FOUND_ON = '(SELECT min(day) FROM findingEntries WHERE findingId = entry.findingId)';

/** The entry that made a finding comes first, wherever its job has been moved. */
function orderOf(table: string): string {
  return `${table}.state != 'new', ${table}.day, ${table}.jobCreatedAt, ${table}.jobId`;
}

/**
 * The condition holds for the latest entry of an open finding, among the entries that `counts`
 * lets pass. To outweigh a fix, an entry must come after it and be entered on a later day, so
 * moving a job reopens nothing.
 */
export function isLatestAndOpen(counts: (table: string) => string = () => 'TRUE'): string {
  return `entry.state != 'fixed' AND ${counts('entry')} AND NOT EXISTS (
    SELECT 1 FROM findingEntries AS other
    WHERE other.findingId = entry.findingId AND ${counts('other')}
      AND ((${orderOf('other')}) > (${orderOf('entry')})
        OR (other.state = 'fixed' AND other.recordedOn >= entry.recordedOn)))`;
}

/** Lists a finding's entries from the first to the latest. */
export function listEntries(db: SqlReader, findingId: string): Promise<FindingEntry[]> {
  return db.getAllAsync(
    `SELECT * FROM findingEntries AS entry WHERE findingId = ? ORDER BY ${orderOf('entry')}`,
    [findingId],
  );
}

export async function writeEntries(transaction: SqlDriver, entries: FindingEntry[]): Promise<void> {
  for (const { findingId, jobId, day, jobCreatedAt, ...changing } of entries)
    await upsertRow(
      transaction,
      'findingEntries',
      { findingId, jobId, day, jobCreatedAt },
      changing,
    );
}

export const findingEntryKind: RecordKind<'findingEntries'> = {
  keyOf: ({ findingId, jobId }) => `${findingId}/${jobId}`,
  // Every part of a backup has all entries, or a missing part could leave a fixed finding open.
  jobIdOf: () => null,
  fields: {
    state: { togetherWith: ['recordedOn'] },
    component: {},
    description: { keepBoth: (a, b) => joinParagraphs(a.description, b.description) },
    severity: {},
    action: { keepBoth: (a, b) => joinParagraphs(a.action, b.action) },
    dueDate: {},
    blade: {},
    side: {},
    radiusM: {},
    damage: {},
    category: {},
  },
  readAll: (db) => db.getAllAsync('SELECT * FROM findingEntries ORDER BY findingId, jobId', []),
  writeAll: writeEntries,
};
