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
import { splitIntoParts, withJobs } from './parts';
import { berlinDay } from '../rules/berlin';
import { readAllWork } from '../storage/work/allWork';
import type { BackupContent, BackupPart, MadeBackup } from '../types/backup';
import type { Running } from '../types/running';
import type { Settings } from '../types/settings';
import { writeZip, type ZipWriter } from '../zip/zipWriter';

/** Makes one zip. Work that needs several takes a call for each, with the result of the one before. */
export async function makeBackup(
  tools: BackupTools,
  settings: Settings,
  running: Running,
  before?: MadeBackup,
): Promise<MadeBackup> {
  const { files } = tools;
  const savedBefore = new Set(before?.savedJobIds);
  const partsBefore = before?.part.number ?? 0;

  const allWork = await tools.workDb.write((transaction) => readAllWork(transaction, files));
  const unsaved = withJobs(allWork, (id) => !savedBefore.has(id));
  const partsLeft = splitIntoParts(unsaved, (path) => files.sizeOf(files.uriOf(path)));

  const jobIds = new Set(partsLeft[0]);
  const work = withJobs(unsaved, (id) => jobIds.has(id));
  const part = { number: partsBefore + 1, total: partsBefore + partsLeft.length };
  const uri = await writePart(tools, { work, settings }, part, running);

  return { uri, part, savedJobIds: [...savedBefore, ...jobIds] };
}

async function writePart(
  tools: BackupTools,
  content: BackupContent,
  part: BackupPart,
  running: Running,
): Promise<string> {
  const { files, now } = tools;
  const manifest: Manifest = {
    format: FORMAT,
    version: FORMAT_VERSION,
    createdAt: now().toISOString(),
    part,
    checksums: {},
  };

  async function add(zip: ZipWriter, path: string, bytes: Uint8Array): Promise<void> {
    if (bytes.length > LARGEST_ENTRY_BYTES) throw new BackupError('fileTooLarge');

    manifest.checksums[path] = await checksumOf(bytes, tools);
    await zip.add(path, bytes);
  }

  const { uri } = await writeZip(files, fileNameFor(now(), part), async (zip) => {
    // Checked as a restore will check it, while the phone still has the work.
    await add(zip, CONTENT_PATH, strToU8(JSON.stringify(contentSchema.parse(content))));
    await forEachFile(filePathsOf(content.work), running, async (path) =>
      add(zip, path, await files.readBytes(files.uriOf(path))),
    );
    await zip.add(MANIFEST_PATH, strToU8(JSON.stringify(manifest)));
  });

  return uri;
}

function fileNameFor(now: Date, { number, total }: BackupPart): string {
  const whichPart = total > 1 ? `_${number}-of-${total}` : '';

  return `Turmlog-Backup_${berlinDay(now)}${whichPart}.zip`;
}
