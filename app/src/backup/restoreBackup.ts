import { forEachFile } from './forEachFile';
import type { BackupTools } from './format';
import type { Backup } from './openBackup';
import { filesToCopy, filesToPutBack, isMissing } from './restoreFiles';
import { planRestore } from '../rules/restore/planRestore';
import { readAllWork, RECORD_KINDS, writeWork } from '../storage/work/allWork';
import { removeKeptFiles } from '../storage/work/keptFiles';
import type { Choices, RestorePlan } from '../types/restore';
import type { Running } from '../types/running';

export function planFor(
  { workDb, files }: BackupTools,
  backup: Backup,
  choices: Choices,
): Promise<RestorePlan> {
  return workDb.write(async (transaction) =>
    planRestore(RECORD_KINDS, await readAllWork(transaction, files), backup.work, choices),
  );
}

/** All or nothing: the files come first, and the rows that point to them follow in one transaction. */
export async function restoreWork(
  tools: BackupTools,
  backup: Backup,
  plan: RestorePlan,
  running: Running,
): Promise<void> {
  const { workDb, files } = tools;
  const phone = await readAllWork(workDb, files);
  const copies = [...filesToCopy(backup, plan.added), ...filesToPutBack(backup, phone, files)];
  const newFiles = copies
    .filter(({ to }) => isMissing(files, to))
    .map(({ to }) => ({ filePath: to }));

  try {
    await workDb.write(async (transaction) => {
      await forEachFile(copies, running, async ({ from, to }) =>
        files.write(to, await backup.readFile(from)),
      );
      await writeWork(transaction, plan.added);
      await writeWork(transaction, plan.updated);
      running.signal.throwIfAborted();
    });
  } catch (error) {
    await removeKeptFiles(files, newFiles);
    throw error;
  }
}
