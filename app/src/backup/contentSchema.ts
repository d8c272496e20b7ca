import { z } from 'zod';

import { settingsSchema } from '../rules/settings';
import { RECORD_KINDS } from '../storage/work/allWork';
import { photoPath } from '../storage/work/photos';
import type { BackupContent } from '../types/backup';
import { KINDS, workSchema, type Kind, type Records, type Work } from '../types/work';

export const contentSchema: z.ZodType<BackupContent> = z.object({
  work: workSchema
    // A photo's path must match its id, or its file could replace that of another photo.
    .refine(({ photos }) => photos.every(({ id, filePath }) => filePath === photoPath(id))),
  settings: settingsSchema.nullable(),
});

interface OwnedFile {
  /** `owner` names the file's record by its kind and key, which are the same on every phone. */
  owner: string;
  jobId: string | null;
  filePath: string;
}

export function filesOf(work: Work): OwnedFile[] {
  return KINDS.flatMap((kind) => filesOfKind(kind, work[kind]));
}

function filesOfKind<K extends Kind>(kind: K, records: Work[K]): OwnedFile[] {
  const { keyOf, jobIdOf } = RECORD_KINDS[kind];

  return records.flatMap((record) => {
    const filePath = filePathOf(record);

    return filePath === null
      ? []
      : { owner: `${kind}/${keyOf(record)}`, jobId: jobIdOf(record), filePath };
  });
}

function filePathOf(record: Records[Kind]): string | null {
  return 'filePath' in record ? record.filePath : null;
}

export function filePathsOf(work: Work): string[] {
  return filesOf(work).map(({ filePath }) => filePath);
}
