import { BackupError } from './format';
import { isStorageFull } from '../rules/storageFull';
import type { BackupResult } from '../types/backupFiles';
import type { Files } from '../types/files';
import type { TaskControl } from '../types/taskControl';

/** Lets the user pick the folder before the slow zip is made. Returns null if the user cancels. */
export async function saveToFolder(
  files: Files,
  makeZip: () => Promise<BackupResult>,
  { signal }: TaskControl,
): Promise<BackupResult | null> {
  const folder = await files.pickFolder().catch(throwFolderError);
  if (folder === null) return null;

  const made = await makeZip();
  try {
    await folder.saveCopy(made.uri, signal).catch(throwFolderError);
  } finally {
    await files.remove(made.uri);
  }

  return made;
}

function throwFolderError(error: unknown): never {
  throw new BackupError(isStorageFull(error) ? 'storage' : 'notSavedToFolder');
}
