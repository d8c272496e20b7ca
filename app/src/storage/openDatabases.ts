import type { DatabaseFiles } from '../types/database';
import type { Databases } from '../types/services';
import { RecoveringDirectory } from './directory/RecoveringDirectory';
import { openDatabaseFile } from './openDatabaseFile';
import { workMigrations } from './work/migrations';
import { WORK_FILE } from './workFiles';

/** Only the user's work can make this fail or wait. The directory opens in the background. */
export async function openDatabases(files: DatabaseFiles): Promise<Databases> {
  const work = await openDatabaseFile(files, WORK_FILE, workMigrations);

  return { workDb: work.db, directoryDb: new RecoveringDirectory(files) };
}
