import { listHeldPictures } from './heldPictures';
import type { Files } from '../../types/files';
import type { Services } from '../../types/services';

// No row ever points to a missing file: a file is kept before its row is inserted, and removed
// after its row is deleted. A failure in between leaves a file without a row, which is cleared away.

export type WorkStore = Pick<Services, 'workDb' | 'files'>;

export const PHOTO_FOLDER = 'photos';
export const REPORT_FOLDER = 'reports';

export interface KeptFile {
  filePath: string;
}

/** For files whose rows are gone. One that cannot be removed now is left to `clearAwayStrayFiles`. */
export async function removeKeptFiles(files: Files, kept: KeptFile[]): Promise<void> {
  await Promise.allSettled(kept.map(({ filePath }) => files.remove(files.uriOf(filePath))));
}

/** A file and its row are added within one write, and since writes take turns, this never comes between them. */
export async function clearAwayStrayFiles({ workDb, files }: WorkStore): Promise<void> {
  await workDb.write(async (transaction) => {
    const paths = [...(await files.list(PHOTO_FOLDER)), ...(await files.list(REPORT_FOLDER))];
    const strays = await transaction.getAllAsync<KeptFile>(
      `SELECT value AS filePath FROM json_each(?)
       WHERE value NOT IN (SELECT filePath FROM photos) AND value NOT IN (SELECT filePath FROM reports)`,
      [JSON.stringify(paths)],
    );
    const heldForNoJob = await transaction.getAllAsync<KeptFile>(
      `SELECT value ->> 'filePath' AS filePath FROM json_each(?)
       WHERE value ->> 'jobId' NOT IN (SELECT id FROM jobs)`,
      [JSON.stringify(await listHeldPictures(files))],
    );

    await removeKeptFiles(files, [...strays, ...heldForNoJob]);
  });
}
