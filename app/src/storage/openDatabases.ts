import { isStorageFull } from '../rules/storageFull';
import type { DatabaseFiles } from '../types/database';
import type { Databases } from '../types/services';
import { RecoveringDirectory } from './directory/RecoveringDirectory';
import { openDatabaseFile, type OpenFile } from './openDatabaseFile';
import { MIN_USABLE_VERSION, workMigrations } from './work/migrations';
import { WORK_FILE } from './workFiles';

/** Waits only for the work database, and fails only with it. The directory opens in the background. */
export async function openDatabases(
  files: DatabaseFiles,
): Promise<Databases & { closeWork: OpenFile['close'] }> {
  const work = await openWork(files);

  return { workDb: work.db, directoryDb: new RecoveringDirectory(files), closeWork: work.close };
}

/** On a full disk the later migrations wait for the next start, so that a job can be deleted to make room. */
async function openWork(files: DatabaseFiles): Promise<OpenFile> {
  try {
    return await openDatabaseFile(files, WORK_FILE, workMigrations);
  } catch (error) {
    if (!isStorageFull(error)) throw error;

    return openDatabaseFile(files, WORK_FILE, workMigrations.slice(0, MIN_USABLE_VERSION));
  }
}
