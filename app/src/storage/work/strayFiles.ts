import { listHeldPictures } from './heldPictures';
import { PHOTO_FOLDER, REPORT_FOLDER, type KeptFile, type WorkStore } from './keptFiles';

/**
 * Lists the photos, PDFs and held pictures that belong to no job. It runs as a write, because
 * writes take turns, and so it never sees a new file before that file's row.
 */
export function listStrayFiles({ workDb, files }: WorkStore): Promise<KeptFile[]> {
  return workDb.write(async (transaction) => {
    const paths = [...(await files.list(REPORT_FOLDER)), ...(await files.list(PHOTO_FOLDER))];
    const withoutRow = await transaction.getAllAsync<KeptFile>(
      `SELECT value AS filePath FROM json_each(?)
       WHERE value NOT IN (SELECT filePath FROM photos) AND value NOT IN (SELECT filePath FROM reports)`,
      [JSON.stringify(paths)],
    );
    const heldForNoJob = await transaction.getAllAsync<KeptFile>(
      `SELECT value ->> 'filePath' AS filePath FROM json_each(?)
       WHERE value ->> 'jobId' NOT IN (SELECT id FROM jobs)`,
      [JSON.stringify(await listHeldPictures(files))],
    );

    return [...withoutRow, ...heldForNoJob];
  });
}
