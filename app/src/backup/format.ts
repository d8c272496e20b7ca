import { strToU8 } from 'fflate';
import { z } from 'zod';

import { isDamage } from '../rules/damage';
import { isStorageFull } from '../rules/storageFull';
import { BACKUP_PURPOSES, type BackupProblem } from '../types/backup';
import type { Services } from '../types/services';
import type { Work } from '../types/work';

export const FORMAT = 'turmlog-backup';
/** Raise this version whenever an older app could not restore all of a backup. */
export const FORMAT_VERSION = 2;

export const MANIFEST_PATH = 'manifest.json';
export const CONTENT_PATH = 'content.json';

/** An entry is read into memory in one piece, so its size is limited. */
export const MAX_ENTRY_BYTES = 200_000_000;

export type BackupTools = Pick<Services, 'workDb' | 'files' | 'sha256' | 'now'>;

/** Every version of the manifest has these fields. */
export const manifestHeadSchema = z.object({ format: z.literal(FORMAT), version: z.int() });

const MAX_PARTS = 1000;
const partNumberSchema = z.int().min(1).max(MAX_PARTS);

export const manifestSchema = manifestHeadSchema.extend({
  purpose: z.enum(BACKUP_PURPOSES).default('backup'),
  /** All parts of one backup have the same id. Format 1 has none. */
  backupId: z.string().optional(),
  createdAt: z.iso.datetime(),
  part: z
    .object({ number: partNumberSchema, total: partNumberSchema })
    .default({ number: 1, total: 1 }),
  /** `checksums` maps each file's path to its SHA-256 in hex. */
  checksums: z.record(z.string(), z.string()),
});
export type Manifest = z.infer<typeof manifestSchema>;

export class BackupError extends Error {
  override name = 'BackupError';

  constructor(readonly problem: BackupProblem) {
    super(`The backup was refused: ${problem}`);
  }
}

export function problemOf(error: Error): BackupProblem {
  if (isStorageFull(error)) return 'storage';
  if (isDamage(error)) return 'workDamaged';

  return error instanceof BackupError ? error.problem : 'other';
}

export async function checksumOf(bytes: Uint8Array, { sha256 }: BackupTools): Promise<string> {
  const digest = new Uint8Array(await sha256(bytes));

  return Array.from(digest, (byte) => byte.toString(16).padStart(2, '0')).join('');
}

/** A backup's id is the checksum of all records, so it changes whenever a record of any kind does. */
export function backupIdOf(work: Work, tools: BackupTools): Promise<string> {
  return checksumOf(strToU8(JSON.stringify(work)), tools);
}
