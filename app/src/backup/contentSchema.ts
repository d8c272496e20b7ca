import { z } from 'zod';

import { settingsSchema } from '../rules/settings';
import { RECORD_KINDS } from '../storage/work/allWork';
import { photoPath } from '../storage/work/photos';
import type { BackupContent } from '../types/backup';
import { KINDS, workSchema, type Kind, type Work } from '../types/work';

const format1Schema = z.looseObject({ logo: z.string().nullable() });

/** Format 1 has its logo as a single value. Its change times are dropped like any unknown field. */
function upgradeWork(work: unknown): unknown {
  const { data } = format1Schema.safeParse(work);
  if (!data) return work;

  return { ...data, logos: data.logo === null ? [] : [{ dataUrl: data.logo }] };
}

export const contentSchema: z.ZodType<BackupContent> = z.object({
  work: z
    .preprocess(upgradeWork, workSchema)
    // Under any other name a photo's file could replace that of another.
    .refine(({ photos }) => photos.every(({ id, filePath }) => filePath === photoPath(id))),
  settings: settingsSchema,
});

export function filesOf(work: Work): { jobId: string | null; filePath: string }[] {
  function filesOfKind<K extends Kind>(kind: K, records: Work[K]) {
    const { jobIdOf, filePathOf } = RECORD_KINDS[kind];
    if (!filePathOf) return [];

    return records.map((record) => ({ jobId: jobIdOf(record), filePath: filePathOf(record) }));
  }

  return KINDS.flatMap((kind) => filesOfKind(kind, work[kind]));
}

export function filePathsOf(work: Work): string[] {
  return filesOf(work).map(({ filePath }) => filePath);
}
