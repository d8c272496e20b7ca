import { strToU8 } from 'fflate';

import { contentSchema, filePathsOf } from './contentSchema';
import { forEachFile } from './forEachFile';
import {
  BackupError,
  checksumOf,
  CONTENT_PATH,
  FORMAT,
  FORMAT_VERSION,
  LARGEST_ENTRY_BYTES,
  MANIFEST_PATH,
  type BackupTools,
  type Manifest,
} from './format';
import { berlinDay } from '../rules/berlin';
import { readAllWork } from '../storage/work/allWork';
import type { Running } from '../types/running';
import type { Settings } from '../types/settings';
import { LARGEST_ZIP_BYTES, MOST_ZIP_ENTRIES, writeZip, type ZipWriter } from '../zip/zipWriter';

/** More than a file's two headers and its line in the manifest take. */
const OVERHEAD_PER_FILE_BYTES = 1000;

/** Gives the URI of the zip.  */
export async function makeBackup(
  tools: BackupTools,
  settings: Settings,
  running: Running,
): Promise<string> {
  const { files, now } = tools;
  const work = await tools.workDb.write((transaction) => readAllWork(transaction, files));
  // Checked as a restore will check it, while the phone still has the work.
  const content = strToU8(JSON.stringify(contentSchema.parse({ work, settings })));
  const paths = filePathsOf(work);
  requireRestorableSize([content.length, ...paths.map((path) => files.sizeOf(files.uriOf(path)))]);

  const manifest: Manifest = {
    format: FORMAT,
    version: FORMAT_VERSION,
    createdAt: now().toISOString(),
    checksums: {},
  };

  async function add(zip: ZipWriter, path: string, bytes: Uint8Array): Promise<void> {
    manifest.checksums[path] = await checksumOf(bytes, tools);
    await zip.add(path, bytes);
  }

  const { uri } = await writeZip(files, `Turmlog-Backup_${berlinDay(now())}.zip`, async (zip) => {
    await add(zip, CONTENT_PATH, content);
    await forEachFile(paths, running, async (path) =>
      add(zip, path, await files.readBytes(files.uriOf(path))),
    );
    await zip.add(MANIFEST_PATH, strToU8(JSON.stringify(manifest)));
  });
  return uri;
}

function requireRestorableSize(fileSizes: number[]): void {
  const totalBytes = fileSizes.reduce((sum, bytes) => sum + bytes + OVERHEAD_PER_FILE_BYTES, 0);
  const fits =
    totalBytes <= LARGEST_ZIP_BYTES &&
    fileSizes.length < MOST_ZIP_ENTRIES &&
    fileSizes.every((bytes) => bytes <= LARGEST_ENTRY_BYTES);

  if (!fits) throw new BackupError('tooMuchWork');
}
