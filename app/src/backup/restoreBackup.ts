import { forEachFile } from './forEachFile';
import type { BackupTools } from './format';
import type { Backup } from './openBackup';
import { planRestore } from './planRestore';
import { filesToCopy, filesToPutBack, hasSameFile } from './restoreFiles';
import { readAllWork, writeWork } from '../storage/work/allWork';
import { unmarkHandedOver } from '../storage/work/handedOverJobs';
import { deleteLmraDraft } from '../storage/work/lmraDrafts';
import { savedFileSize, removeSavedFiles, type SavedFile } from '../storage/work/savedFiles';
import type { Choices } from '../types/restore';
import type { TaskControl } from '../types/taskControl';

/** One transaction reads, plans and writes. If it fails, the files that it added are removed again. */
export async function restoreWork(
  tools: BackupTools,
  backup: Backup,
  choices: Choices,
  control: TaskControl,
): Promise<void> {
  const { workDb, files } = tools;
  const newFiles: SavedFile[] = [];

  try {
    const replacedFiles = await workDb.transaction(async (transaction) => {
      const phone = await readAllWork(transaction, files);
      const { added, updated, replaced } = await planRestore(tools, phone, backup, choices);
      const copies = [...filesToCopy(backup, added), ...filesToPutBack(backup, phone, files)];

      await forEachFile(copies, control, async (copy) => {
        if (await hasSameFile(tools, backup, copy)) return;

        if (savedFileSize(files, copy.to) === 0) newFiles.push({ filePath: copy.to });
        await files.write(copy.to, await backup.readFile(copy.from));
      });
      for (const { jobId } of replaced.lmraDrafts) await deleteLmraDraft(transaction, jobId);
      // An update can bring back a finding's entry, to which an added photo is then linked.
      await writeWork(transaction, updated);
      await writeWork(transaction, added);
      if (backup.purpose === 'handOver') {
        const returnedIds = backup.work.jobs.map(({ id }) => id);
        await unmarkHandedOver(transaction, returnedIds);
      }
      control.signal.throwIfAborted();

      return replaced.heldPictures;
    });
    await removeSavedFiles(files, replacedFiles);
  } catch (error) {
    await removeSavedFiles(files, newFiles);
    throw error;
  }
}
