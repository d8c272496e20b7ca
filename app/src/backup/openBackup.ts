import { strFromU8 } from 'fflate';
import { z } from 'zod';

import { contentSchema, filePathsOf } from './contentSchema';
import { forEachFile } from './forEachFile';
import {
  BackupError,
  checksumOf,
  CONTENT_PATH,
  FORMAT,
  FORMAT_VERSION,
  MAX_ENTRY_BYTES,
  MANIFEST_PATH,
  manifestHeadSchema,
  manifestSchema,
  type BackupTools,
  type Manifest,
} from './format';
import { describeLostFiles } from './lostFiles';
import { upgradeContent } from './upgradeContent';
import { berlinDay } from '../rules/berlin';
import { fileNameOf } from '../rules/fileNames';
import type { BackupContent, BackupPart, BackupProblem, BackupPurpose } from '../types/backup';
import type { LostFile } from '../types/backupFiles';
import type { PickedFile } from '../types/files';
import type { TaskControl } from '../types/taskControl';
import { salvageZipEntries } from '../zip/salvageEntries';
import { listZipEntries, readZipEntry, startsLikeZip, type ZipEntry } from '../zip/zipReader';
import { MAX_ZIP_BYTES } from '../zip/zipWriter';

/** This matches "/a", "C:a" and "a/../b". */
const UNSAFE_PATH = /^\/|^[a-z]:|(^|\/)\.\.(\/|$)/i;

export interface Backup extends BackupContent {
  purpose: BackupPurpose;
  backupId: string;
  createdAt: string;
  part: BackupPart;
  checksums: Manifest['checksums'];
  /** `intactSizes` maps the path of each file that passes its checksum to its size in bytes. */
  intactSizes: Map<string, number>;
  /** These files have a record in the backup, but are missing from it or fail their checksum. */
  lostFiles: LostFile[];
  /** Rejects unless the bytes have the manifest's checksum. */
  readFile: (path: string) => Promise<Uint8Array>;
}

/** Reads the records, checks every file, and changes nothing. A BackupError names why it is refused. */
export async function openBackup(
  tools: BackupTools,
  file: PickedFile,
  control: TaskControl = { signal: new AbortController().signal, onProgress: () => undefined },
): Promise<Backup> {
  const entries = inBackupFolder(await listEntries(file));

  async function readEntry(path: string): Promise<Uint8Array> {
    const entry = entries.get(path);
    if (!entry || Math.max(entry.sizeBytes, entry.packedBytes) > MAX_ENTRY_BYTES) refuseAsDamaged();

    return readZipEntry(file, entry).catch(refuseAsDamaged);
  }

  const manifest = readManifest(await readEntry(MANIFEST_PATH));
  const { purpose, createdAt, part, checksums, backupId = guessFormat1Id(manifest) } = manifest;

  async function readFile(path: string): Promise<Uint8Array> {
    const bytes = await readEntry(path);
    if ((await checksumOf(bytes, tools)) !== checksums[path]) refuseAsDamaged();

    return bytes;
  }

  const upgradedSchema = z.preprocess(
    (json) => upgradeContent(json, manifest.version),
    contentSchema,
  );
  const content = parse(await readFile(CONTENT_PATH), upgradedSchema, 'damaged');

  const paths = filePathsOf(content.work);
  const intactSizes = new Map<string, number>();
  await forEachFile(paths, control, async (path) => {
    const bytes = await readFile(path).catch(() => null);
    if (bytes !== null) intactSizes.set(path, bytes.length);
  });
  const lostPaths = paths.filter((path) => !intactSizes.has(path));
  const lostFiles = describeLostFiles(content.work, lostPaths);

  return {
    ...content,
    purpose,
    backupId,
    createdAt,
    part,
    checksums,
    intactSizes,
    lostFiles,
    readFile,
  };
}

async function listEntries(file: PickedFile): Promise<ZipEntry[]> {
  if (file.sizeBytes > MAX_ZIP_BYTES) throw new BackupError('tooLarge');

  const entries = await listZipEntries(file).catch(() => listWithoutDirectory(file));
  if (entries.some(({ name }) => UNSAFE_PATH.test(name))) throw new BackupError('unsafePath');

  return entries;
}

async function listWithoutDirectory(file: PickedFile): Promise<ZipEntry[]> {
  if (!(await startsLikeZip(file))) throw new BackupError('foreign');

  const entries = await salvageZipEntries(file).catch(refuseAsDamaged);

  return entries.some(isManifest) ? entries : refuseAsDamaged();
}

function isManifest({ name }: ZipEntry): boolean {
  return fileNameOf(name) === MANIFEST_PATH;
}

/** A backup that was zipped again may lie in a folder, so paths count from where its manifest is. */
function inBackupFolder(entries: ZipEntry[]): Map<string, ZipEntry> {
  const [manifest, ...others] = entries.filter(isManifest);
  if (!manifest) throw new BackupError('foreign');
  if (others.length > 0) throw new BackupError('severalBackups');

  const folder = manifest.name.slice(0, -MANIFEST_PATH.length);

  return new Map(
    entries
      .filter(({ name }) => name.startsWith(folder))
      .map((entry) => [entry.name.slice(folder.length), entry]),
  );
}

function readManifest(bytes: Uint8Array): Manifest {
  const problem = strFromU8(bytes).includes(FORMAT) ? 'damaged' : 'foreign';
  if (parse(bytes, manifestHeadSchema, problem).version > FORMAT_VERSION)
    throw new BackupError('newerFormat');

  return parse(bytes, manifestSchema, 'damaged');
}

/** The parts of a backup in format 1 share only their day and their count, as their file names do. */
function guessFormat1Id({ createdAt, part }: Manifest): string {
  return `${berlinDay(new Date(createdAt))}_${part.total}`;
}

function refuseAsDamaged(): never {
  throw new BackupError('damaged');
}

function parse<Value>(json: Uint8Array, schema: z.ZodType<Value>, otherwise: BackupProblem): Value {
  try {
    return schema.parse(JSON.parse(strFromU8(json)));
  } catch {
    throw new BackupError(otherwise);
  }
}
