import { filesOf } from './contentSchema';
import { checksumOf, type BackupTools } from './format';
import type { Backup } from './openBackup';
import { savedFileSize } from '../storage/work/savedFiles';
import type { Files } from '../types/files';
import type { Work } from '../types/work';

/** The two paths differ where a PDF's name was taken on the phone. */
interface FileCopy {
  from: string;
  to: string;
}

/** Lists the intact files that the backup has for the records of `work`. */
export function filesToCopy(backup: Backup, work: Work): FileCopy[] {
  const sources = new Map(filesOf(backup.work).map(({ owner, filePath }) => [owner, filePath]));

  return filesOf(work).flatMap(({ owner, filePath }) => {
    const from = sources.get(owner);

    return from !== undefined && backup.intactSizes.has(from) ? { from, to: filePath } : [];
  });
}

/** A record's file never changes, so one that is shorter than the backup's is lost or cut off. */
export function filesToPutBack(backup: Backup, phone: Work, files: Files): FileCopy[] {
  return filesToCopy(backup, phone).filter(
    ({ from, to }) => savedFileSize(files, to) < (backup.intactSizes.get(from) ?? 0),
  );
}

export async function hasSameFile(
  tools: BackupTools,
  backup: Backup,
  { from, to }: FileCopy,
): Promise<boolean> {
  const { files } = tools;
  if (savedFileSize(files, to) === 0) return false;

  const bytes = await files.readBytes(files.uriOf(to)).catch(() => null);

  return bytes !== null && (await checksumOf(bytes, tools)) === backup.checksums[from];
}
