import { isStorageFull } from '../../rules/storageFull';
import type { SqlDriver } from '../../types/database';
import type { Files } from '../../types/files';
import type { Services } from '../../types/services';

// A file is saved before its row is committed, and removed after its row is deleted. If the app is
// killed in between, a file is left without a row, and Settings offers it to the user.

export type WorkStore = Pick<Services, 'workDb' | 'files'>;

export const PHOTO_FOLDER = 'photos';
export const REPORT_FOLDER = 'reports';

export interface SavedFile {
  filePath: string;
}

/** Returns 0 for a missing file, the same as for the empty file that a crash during a write leaves. */
export function savedFileSize(files: Files, path: string): number {
  const uri = files.uriOf(path);

  return files.exists(uri) ? files.sizeOf(uri) : 0;
}

/** Removes the files and never rejects. A file that cannot be removed now becomes a stray file. */
export async function removeSavedFiles(files: Files, saved: SavedFile[]): Promise<void> {
  await Promise.allSettled(saved.map(({ filePath }) => files.remove(files.uriOf(filePath))));
}

/**
 * Runs a transaction that moves new files into place with `saveFile`, and removes them again if it
 * fails.
 */
export async function addWithFiles<Result>(
  { workDb, files }: WorkStore,
  add: (transaction: SqlDriver, saveFile: Files['moveToDocuments']) => Promise<Result>,
): Promise<Result> {
  const saved: SavedFile[] = [];

  async function saveFile(uri: string, filePath: string): Promise<void> {
    await files.moveToDocuments(uri, filePath);
    saved.push({ filePath });
  }

  try {
    return await workDb.transaction((transaction) => add(transaction, saveFile));
  } catch (error) {
    await removeSavedFiles(files, saved);
    throw error;
  }
}

/** Deletes rows and their files. On a full disk the files go first, since SQLite needs room to delete. */
export async function deleteWithFiles(
  { workDb, files }: WorkStore,
  saved: SavedFile[],
  deleteRows: (transaction: SqlDriver) => Promise<unknown>,
): Promise<void> {
  try {
    await workDb.transaction(deleteRows);
    await removeSavedFiles(files, saved);
  } catch (error) {
    if (!isStorageFull(error)) throw error;

    await removeSavedFiles(files, saved);
    await workDb.transaction(deleteRows);
  }
}
