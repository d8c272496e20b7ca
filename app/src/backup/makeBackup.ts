import { strToU8 } from 'fflate';

import { readChecksumCache, saveChecksumCache } from './checksumCache';
import { contentSchema, filePathsOf } from './contentSchema';
import { forEachFile } from './forEachFile';
import {
  BackupError,
  backupIdOf,
  checksumOf,
  CONTENT_PATH,
  FORMAT,
  FORMAT_VERSION,
  MAX_ENTRY_BYTES,
  MANIFEST_PATH,
  type BackupTools,
  type Manifest,
} from './format';
import { describeLostFiles } from './lostFiles';
import { splitIntoParts, filterByJob } from './parts';
import { berlinDay } from '../rules/berlin';
import { readAllWork } from '../storage/work/allWork';
import { savedFileSize } from '../storage/work/savedFiles';
import type { BackupContent, BackupPart } from '../types/backup';
import type { BackupResult } from '../types/backupFiles';
import type { Settings } from '../types/settings';
import type { TaskControl } from '../types/taskControl';
import { writeZip, type ZipWriter } from '../zip/zipWriter';

/** Makes one zip. A backup in several parts takes one call per part, each given the previous result. */
export async function makeBackup(
  tools: BackupTools,
  settings: Settings,
  control: TaskControl,
  previous?: BackupResult,
): Promise<BackupResult> {
  const { files } = tools;
  const savedBefore = new Set(previous?.savedJobIds);
  const partsBefore = previous?.part.number ?? 0;

  const damagedRecords: BackupResult['damagedRecords'] = [];
  const allWork = await tools.workDb.transaction((transaction) =>
    readAllWork(transaction, files, (kind) => damagedRecords.push(kind)),
  );
  const unsaved = filterByJob(allWork, (id) => !savedBefore.has(id));
  const partsLeft = splitIntoParts(unsaved, (path) => savedFileSize(files, path));

  const jobIds = new Set(partsLeft[0]);
  const work = filterByJob(unsaved, (id) => jobIds.has(id));
  const part = { number: partsBefore + 1, total: partsBefore + partsLeft.length };
  const backupId = previous?.backupId ?? (await backupIdOf(allWork, tools));

  const { uri, result: leftOut } = await writeZip(files, fileNameFor(tools.now(), part), (zip) =>
    fillPart(zip, tools, { work, settings }, { backupId, part }, control),
  );
  const lostPaths = [...leftOut.missingPaths, ...leftOut.unreadablePaths];

  return {
    uri,
    backupId,
    part,
    damagedRecords,
    savedJobIds: [...savedBefore, ...jobIds],
    lostFiles: [...(previous?.lostFiles ?? []), ...describeLostFiles(work, lostPaths)],
    unreadableCount: (previous?.unreadableCount ?? 0) + leftOut.unreadablePaths.length,
  };
}

/** Fills the zip and returns the paths of the files that it left out. Their records are still saved. */
async function fillPart(
  zip: ZipWriter,
  tools: BackupTools,
  content: BackupContent,
  identity: Pick<Manifest, 'backupId' | 'part'>,
  control: TaskControl,
): Promise<{ missingPaths: string[]; unreadablePaths: string[] }> {
  const { files, now } = tools;
  const crcs = await readChecksumCache(tools);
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
  await saveChecksumCache(tools, crcs);

  return { missingPaths, unreadablePaths };
}

function fileNameFor(now: Date, { number, total }: BackupPart): string {
  const whichPart = total > 1 ? `_${number}-of-${total}` : '';

  return `Turmlog-Backup_${berlinDay(now)}${whichPart}.zip`;
}
