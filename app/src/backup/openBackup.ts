import { strFromU8 } from 'fflate';
import { z } from 'zod';

import { contentSchema, filePathsOf } from './contentSchema';
import {
  BackupError,
  checksumOf,
  CONTENT_PATH,
  FORMAT_VERSION,
  LARGEST_ENTRY_BYTES,
  MANIFEST_PATH,
  manifestHeadSchema,
  manifestSchema,
  type BackupTools,
  type Manifest,
} from './format';
import type { BackupContent, BackupPart, BackupProblem } from '../types/backup';
import type { PickedFile } from '../types/files';
import { listZipEntries, readZipEntry, startsLikeZip, type ZipEntry } from '../zip/zipReader';
import { LARGEST_ZIP_BYTES } from '../zip/zipWriter';

/** "/a", "C:a", "..\a" or "a/../b". */
const LEAVES_ITS_FOLDER = /^[/\\]|^[a-z]:|(^|[/\\])\.\.([/\\]|$)/i;

export interface Backup extends BackupContent {
  createdAt: string;
  part: BackupPart;
  /** Rejects unless the bytes have the manifest's checksum. */
  readFile: (path: string) => Promise<Uint8Array>;
}

/** Reads the records, and changes nothing. It rejects with a BackupError that names the cause. */
export async function openBackup(tools: BackupTools, file: PickedFile): Promise<Backup> {
  const entries = await listEntries(file);

  async function readStored(path: string): Promise<Uint8Array | null> {
    const entry = entries.get(path);
    const isAsWeWriteIt = entry && !entry.isCompressed && entry.sizeBytes <= LARGEST_ENTRY_BYTES;

    return isAsWeWriteIt ? readZipEntry(file, entry) : null;
  }

  const { createdAt, part, checksums } = readManifest(await readStored(MANIFEST_PATH));

  async function readFile(path: string): Promise<Uint8Array> {
    const bytes = await readStored(path);
    if (!bytes || (await checksumOf(bytes, tools)) !== checksums[path])
      throw new BackupError('damaged');

    return bytes;
  }

  const content = parse(await readFile(CONTENT_PATH), contentSchema, 'damaged');
  if (!filePathsOf(content.work).every((path) => entries.has(path)))
    throw new BackupError('damaged');

  return { ...content, createdAt, part, readFile };
}

async function listEntries(file: PickedFile): Promise<Map<string, ZipEntry>> {
  if (file.sizeBytes > LARGEST_ZIP_BYTES) throw new BackupError('tooLarge');
  if (!(await startsLikeZip(file))) throw new BackupError('foreign');

  const entries = await listZipEntries(file);
  if (entries === null) throw new BackupError('damaged');
  if (entries.some(({ name }) => LEAVES_ITS_FOLDER.test(name))) throw new BackupError('unsafePath');

  return new Map(entries.map((entry) => [entry.name, entry]));
}

function readManifest(bytes: Uint8Array | null): Manifest {
  if (bytes === null) throw new BackupError('foreign');
  if (parse(bytes, manifestHeadSchema, 'foreign').version > FORMAT_VERSION)
    throw new BackupError('newerFormat');

  return parse(bytes, manifestSchema, 'damaged');
}

function parse<Value>(json: Uint8Array, schema: z.ZodType<Value>, otherwise: BackupProblem): Value {
  try {
    return schema.parse(JSON.parse(strFromU8(json)));
  } catch {
    throw new BackupError(otherwise);
  }
}
