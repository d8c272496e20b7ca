import { isStorageFull } from '../../rules/storageFull';
import type { SqlDriver } from '../../types/database';
import type { Files } from '../../types/files';
import type { Services } from '../../types/services';

// A file is kept before its row is committed, and removed after its row is deleted. If the app is
// killed in between, a file is left without a row, and Settings offers it to the user.

export type WorkStore = Pick<Services, 'workDb' | 'files'>;

export const PHOTO_FOLDER = 'photos';
export const REPORT_FOLDER = 'reports';

export interface KeptFile {
  filePath: string;
}

/** A missing file has size 0, like the empty one that a crash leaves of a write. */
export function keptSize(files: Files, path: string): number {
  const uri = files.uriOf(path);

  return files.exists(uri) ? files.sizeOf(uri) : 0;
}

/** This never rejects. A file that cannot be removed now becomes a stray file. */
export async function removeKeptFiles(files: Files, kept: KeptFile[]): Promise<void> {
  await Promise.allSettled(kept.map(({ filePath }) => files.remove(files.uriOf(filePath))));
}

/** Runs a write that moves new files into place with `keep`, and removes them again if it fails. */
export async function addWithFiles<Result>(
  { workDb, files }: WorkStore,
  add: (transaction: SqlDriver, keep: Files['keep']) => Promise<Result>,
): Promise<Result> {
  const kept: KeptFile[] = [];

  async function keep(uri: string, filePath: string): Promise<void> {
    await files.keep(uri, filePath);
    kept.push({ filePath });
  }

  try {
    return await workDb.write((transaction) => add(transaction, keep));
  } catch (error) {
    await removeKeptFiles(files, kept);
    throw error;
  }
}

/** Deletes rows and their files. On a full disk the files go first, since SQLite needs room to delete. */
export async function deleteWithFiles(
  { workDb, files }: WorkStore,
  kept: KeptFile[],
  deleteRows: (transaction: SqlDriver) => Promise<unknown>,
): Promise<void> {
  try {
    await workDb.write(deleteRows);
    await removeKeptFiles(files, kept);
  } catch (error) {
    if (!isStorageFull(error)) throw error;

    await removeKeptFiles(files, kept);
    await workDb.write(deleteRows);
  }
}
