import { listPendingPhotos } from './pendingPhotos';
import type { Database, SqlReader } from '../../types/database';
import type { Files } from '../../types/files';

export const TABLES_IN_NO_BACKUP = [
  // This table records which job the open camera belongs to.
  'awaitedPictures',
  // This table records which open jobs this phone has handed over.
  'handedOverJobs',
  // The search history is not the user's work.
  'history',
  // The next search fills this index from the jobs.
  'jobSearch',
  // Triggers fill this index from the findings' entries.
  'openFindings',
  // This table records which parts of a backup this phone has restored.
  'restoredParts',
  // This table has the mark of the latest change.
  'revision',
  // Triggers fill this index from the sheets' times.
  'timeDays',
];

/**
 * Makes each write to the user's work set a new random mark. The triggers last as long as the
 * connection, so a migration that adds a table need not add any.
 */
export function trackRevision(db: Database): Promise<void> {
  return db.transaction(async (transaction) => {
    const tables = await transaction.getAllAsync<{ name: string }>(
      `SELECT name FROM sqlite_schema WHERE type = 'table' AND name NOT GLOB 'sqlite_*'
         AND name NOT IN (SELECT value FROM json_each(?))`,
      [JSON.stringify(TABLES_IN_NO_BACKUP)],
    );
    const triggers = tables.flatMap(({ name }) =>
      ['INSERT', 'UPDATE', 'DELETE'].map(
        (event) => `CREATE TEMP TRIGGER IF NOT EXISTS ${name}_${event} AFTER ${event} ON ${name}
          BEGIN UPDATE revision SET mark = hex(randomblob(8)); END;`,
      ),
    );

    await transaction.execAsync(triggers.join('\n'));
  });
}

/** Returns a text that changes whenever the work does. Pending photos have no rows, so it lists their files. */
export async function readRevision(db: SqlReader, files: Files): Promise<string> {
  const row = await db.getFirstAsync<{ mark: string }>('SELECT mark FROM revision', []);
  const pending = await listPendingPhotos(files);

  return [row?.mark, ...pending.map(({ filePath }) => filePath)].join();
}
