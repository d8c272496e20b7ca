import { BackupError } from './format';
import { isStorageFull } from '../rules/storageFull';
import type { MadeBackup } from '../types/backupFiles';
import type { Files } from '../types/files';
import type { Running } from '../types/running';

/** The folder is chosen first, so that nobody waits for a zip in vain. Gives null if none is chosen. */
export async function saveToFolder(
  files: Files,
  makeZip: () => Promise<MadeBackup>,
  { signal }: Running,
): Promise<MadeBackup | null> {
  const folder = await files.pickFolder().catch(blameFolder);
  if (folder === null) return null;

  const made = await makeZip();
  try {
    await folder.saveCopy(made.uri, signal).catch(blameFolder);
  } finally {
    await files.remove(made.uri);
  }

  return made;
}

function blameFolder(error: unknown): never {
  throw new BackupError(isStorageFull(error) ? 'storage' : 'notSavedToFolder');
}
