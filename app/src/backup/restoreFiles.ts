import type { Backup } from './openBackup';
import { RECORD_KINDS } from '../storage/work/allWork';
import type { Files } from '../types/files';
import { KINDS, type Kind, type Work } from '../types/work';

/** The two paths differ where a PDF's name was taken on the phone. */
interface FileCopy {
  from: string;
  to: string;
}

/** Lists the intact files that the backup has for the records of `work`. */
export function filesToCopy(backup: Backup, work: Work): FileCopy[] {
  const lostPaths = new Set(backup.lostFiles.map(({ filePath }) => filePath));

  function copiesOfKind<K extends Kind>(kind: K, records: Work[K], inBackup: Work[K]): FileCopy[] {
    const { keyOf, filePathOf } = RECORD_KINDS[kind];
    if (!filePathOf) return [];

    const sources = new Map(inBackup.map((record) => [keyOf(record), filePathOf(record)]));
    return records.flatMap((record) => {
      const from = sources.get(keyOf(record));

      return from === undefined || lostPaths.has(from) ? [] : { from, to: filePathOf(record) };
    });
  }

  return KINDS.flatMap((kind) => copiesOfKind(kind, work[kind], backup.work[kind]));
}

/** Lists the files that the phone has lost while it still has their records. */
export function filesToPutBack(backup: Backup, phone: Work, files: Files): FileCopy[] {
  return filesToCopy(backup, phone).filter(({ to }) => isMissing(files, to));
}

/** An empty file is what a crash leaves of a write, so it counts as missing. */
export function isMissing(files: Files, path: string): boolean {
  const uri = files.uriOf(path);

  return !files.exists(uri) || files.sizeOf(uri) === 0;
}
