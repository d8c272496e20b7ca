import type { DatabaseFiles } from '../types/database';
import type { Databases } from '../types/services';
import { RecoveringDirectory } from './directory/RecoveringDirectory';
import { openDatabaseFile, type OpenFile } from './openDatabaseFile';
import { workMigrations } from './work/migrations';
import { trackRevision } from './work/revision';
import { WORK_FILE } from './workFiles';

/** Waits only for the work database, and fails only with it. The directory opens in the background. */
export async function openDatabases(
  files: DatabaseFiles,
): Promise<Databases & { closeWork: OpenFile['close'] }> {
  const work = await openDatabaseFile(files, WORK_FILE, workMigrations, trackRevision);

  return { workDb: work.db, directoryDb: new RecoveringDirectory(files), closeWork: work.close };
}
