import { entryOrder } from './entryOrder';
import { joinParagraphs } from '../../../rules/restore/joinTexts';
import type { SqlDriver, SqlReader } from '../../../types/database';
import { findingDetailsSchema, type FindingEntry } from '../../../types/finding';
import type { RecordKind } from '../recordKind';
import { upsertRow } from '../rows';

// The next two pieces of SQL are for queries that call their row of `findingEntries` "entry".

export const DETAIL_COLUMNS = findingDetailsSchema
  .keyof()
  .options.map((name) => `entry.${name}`)
  .join();

export const FOUND_ON = `(SELECT day FROM findingEntries WHERE findingId = entry.findingId
  ORDER BY ${entryOrder('findingEntries')})`;

/** Lists a finding's entries from the first to the latest. */
export function listEntries(db: SqlReader, findingId: string): Promise<FindingEntry[]> {
  return db.getAllAsync(
    `SELECT * FROM findingEntries WHERE findingId = ?
     ORDER BY ${entryOrder('findingEntries')}`,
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
