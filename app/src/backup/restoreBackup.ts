import { forEachFile } from './forEachFile';
import type { BackupTools } from './format';
import type { Backup } from './openBackup';
import { planRestore } from '../rules/restore/planRestore';
import { readAllWork, RECORD_KINDS, writeWork } from '../storage/work/allWork';
import { removeKeptFiles } from '../storage/work/keptFiles';
import { listStrayFiles } from '../storage/work/strayFiles';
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
  const strayPaths = new Set((await listStrayFiles(tools)).map(({ filePath }) => filePath));

  try {
    await workDb.write(async (transaction) => {
      await forEachFile(filesToCopy(backup, plan), running, async ({ from, to }) =>
        files.write(to, await backup.readFile(from)),
      );
      await writeWork(transaction, plan.added);
      await writeWork(transaction, plan.updated);
      running.signal.throwIfAborted();
    });
  } catch (error) {
    const ownFiles = filesToCopy(backup, plan).filter(({ to }) => !strayPaths.has(to));
    await removeKeptFiles(
      files,
      ownFiles.map(({ to }) => ({ filePath: to })),
    );
    throw error;
  }
}

/** A PDF gets another name if its own is taken. */
function filesToCopy({ work }: Backup, { added }: RestorePlan): { from: string; to: string }[] {
  const newPaths = new Map(added.reports.map(({ id, filePath }) => [id, filePath]));

  return [
    ...[...added.photos, ...added.heldPictures].map(({ filePath }) => ({
      from: filePath,
      to: filePath,
    })),
    ...work.reports.flatMap(({ id, filePath }) => {
      const to = newPaths.get(id);

      return to === undefined ? [] : { from: filePath, to };
    }),
  ];
}
