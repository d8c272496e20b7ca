import { listPendingPhotos } from './pendingPhotos';
import { PHOTO_FOLDER, REPORT_FOLDER, type SavedFile, type WorkStore } from './savedFiles';

/**
 * Lists the photos, PDFs and pending photos that belong to no job. Transactions take turns, so this
 * one never sees a new file before that file's row.
 */
export function listStrayFiles({ workDb, files }: WorkStore): Promise<SavedFile[]> {
  return workDb.transaction(async (transaction) => {
    const paths = [...(await files.list(REPORT_FOLDER)), ...(await files.list(PHOTO_FOLDER))];
    const fileRows = await transaction.getAllAsync<SavedFile>(
      'SELECT filePath FROM photos UNION ALL SELECT filePath FROM reports',
      [],
    );
    const jobRows = await transaction.getAllAsync<{ id: string }>('SELECT id FROM jobs', []);
    const rowPaths = new Set(fileRows.map(({ filePath }) => filePath));
    const jobIds = new Set(jobRows.map(({ id }) => id));

    const withoutRow = paths.filter((path) => !rowPaths.has(path));
    const pendingWithoutJob = (await listPendingPhotos(files))
      .filter(({ jobId }) => !jobIds.has(jobId))
      .map(({ filePath }) => filePath);

    return [...withoutRow, ...pendingWithoutJob].map((filePath) => ({ filePath }));
  });
}
