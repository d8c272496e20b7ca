import { strToU8 } from 'fflate';

import type { ChecksumCache } from './checksumCache';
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
  type BackupTools,
  type Manifest,
} from './format';
import { savedFileSize } from '../storage/work/savedFiles';
import type { BackupContent } from '../types/backup';
import type { TaskControl } from '../types/taskControl';
import type { ZipWriter } from '../zip/zipWriter';

interface ZipInput extends Pick<Manifest, 'purpose' | 'backupId' | 'part'> {
  content: BackupContent;
  /** The CRC of each entry is looked up in this map, and added to it. */
  crcs: ChecksumCache;
}

/** Fills the zip and returns the paths of the files that it left out. Their records are still saved. */
export async function fillZip(
  zip: ZipWriter,
  tools: BackupTools,
  { content, crcs, ...identity }: ZipInput,
  control: TaskControl,
): Promise<{ missingPaths: string[]; unreadablePaths: string[] }> {
  const { files, now } = tools;
  const missingPaths: string[] = [];
  const unreadablePaths: string[] = [];
  const manifest: Manifest = {
    format: FORMAT,
    version: FORMAT_VERSION,
    createdAt: now().toISOString(),
    ...identity,
    checksums: {},
  };

  async function add(path: string, bytes: Uint8Array): Promise<void> {
    if (bytes.length > MAX_ENTRY_BYTES) throw new BackupError('fileTooLarge');

    const checksum = await checksumOf(bytes, tools);
    manifest.checksums[path] = checksum;
    crcs.set(checksum, await zip.add(path, bytes, crcs.get(checksum)));
  }

  // The records are checked as a restore will check them, while the phone still has the work.
  await add(CONTENT_PATH, strToU8(JSON.stringify(contentSchema.parse(content))));
  await forEachFile(filePathsOf(content.work), control, async (path) => {
    if (savedFileSize(files, path) === 0) {
      missingPaths.push(path);
      return;
    }

    const bytes = await files.readBytes(files.uriOf(path)).catch(() => null);
    if (bytes === null) unreadablePaths.push(path);
    else await add(path, bytes);
  });
  await zip.add(MANIFEST_PATH, strToU8(JSON.stringify(manifest)));

  return { missingPaths, unreadablePaths };
}
