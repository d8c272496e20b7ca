import { readChecksumCache, saveChecksumCache } from './checksumCache';
import { fillZip } from './fillZip';
import { backupIdOf, type BackupTools } from './format';
import { describeLostFiles } from './lostFiles';
import { splitIntoParts, filterByJob } from './parts';
import { berlinDay } from '../rules/berlin';
import { readAllWork } from '../storage/work/allWork';
import { readRevision } from '../storage/work/revision';
import { savedFileSize } from '../storage/work/savedFiles';
import type { BackupPart } from '../types/backup';
import type { BackupResult } from '../types/backupFiles';
import type { Settings } from '../types/settings';
import type { TaskControl } from '../types/taskControl';
import { writeZip } from '../zip/zipWriter';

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

  // The revision is read before the work, so that a change between the two counts as not backed up.
  const revision = previous?.revision ?? (await readRevision(tools.workDb, files));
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

  const crcs = await readChecksumCache(tools);
  const { uri, result: leftOut } = await writeZip(files, fileNameFor(tools.now(), part), (zip) =>
    fillZip(
      zip,
      tools,
      { purpose: 'backup', backupId, part, content: { work, settings }, crcs },
      control,
    ),
  );
  await saveChecksumCache(tools, crcs);
  const lostPaths = [...leftOut.missingPaths, ...leftOut.unreadablePaths];

  return {
    uri,
    backupId,
    revision,
    part,
    damagedRecords,
    savedJobIds: [...savedBefore, ...jobIds],
    lostFiles: [...(previous?.lostFiles ?? []), ...describeLostFiles(work, lostPaths)],
    unreadableCount: (previous?.unreadableCount ?? 0) + leftOut.unreadablePaths.length,
  };
}

function fileNameFor(now: Date, { number, total }: BackupPart): string {
  const whichPart = total > 1 ? `_${number}-of-${total}` : '';

  return `Turmlog-Backup_${berlinDay(now)}${whichPart}.zip`;
}
