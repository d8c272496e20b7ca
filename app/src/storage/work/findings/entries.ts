import { entryOrder } from './entryOrder';
import { EMPTY_DETAILS } from '../../../rules/findings/emptyDetails';
import { joinParagraphs } from '../../../rules/restore/joinTexts';
import type { SqlDriver, SqlReader } from '../../../types/database';
import {
  findingDetailsSchema,
  type FindingDetails,
  type FindingEntry,
} from '../../../types/finding';
import type { RecordKind } from '../recordKind';
import { upsertRow } from '../rows';

type EntryKeyAndDates = Omit<FindingEntry, keyof FindingDetails | 'state'>;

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

async function listAllEntries(db: SqlReader): Promise<FindingEntry[]> {
  const entries = await db.getAllAsync<FindingEntry>(
    'SELECT * FROM findingEntries ORDER BY findingId, jobId',
    [],
  );
  const takenBack = await db.getAllAsync<EntryKeyAndDates>(
    'SELECT * FROM takenBackChecks ORDER BY findingId, jobId',
    [],
  );

  return [...entries, ...takenBack.map(takenBackEntry)];
}

export function takenBackEntry(keyAndDates: EntryKeyAndDates): FindingEntry {
  return { ...keyAndDates, ...EMPTY_DETAILS, state: 'takenBack' };
}

export async function writeEntries(transaction: SqlDriver, entries: FindingEntry[]): Promise<void> {
  for (const { findingId, jobId, day, jobCreatedAt, ...changing } of entries) {
    const fixed = { findingId, jobId, day, jobCreatedAt };

    if (changing.state === 'takenBack') {
      await upsertRow(transaction, 'takenBackChecks', fixed, { recordedOn: changing.recordedOn });
    } else {
      await upsertRow(transaction, 'findingEntries', fixed, changing);
    }
  }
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
  readAll: listAllEntries,
  writeAll: writeEntries,
};
