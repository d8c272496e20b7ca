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
    const rows = await transaction.getAllAsync<KeptFile>(
      'SELECT filePath FROM photos UNION ALL SELECT filePath FROM reports',
      [],
    );
    const known = new Set(rows.map(({ filePath }) => filePath));

    const paths = [...(await files.list(PHOTO_FOLDER)), ...(await files.list(REPORT_FOLDER))];
    const strays = paths.filter((path) => !known.has(path)).map((filePath) => ({ filePath }));

    const jobs = await transaction.getAllAsync<{ id: string }>('SELECT id FROM jobs', []);
    const held = await listHeldPictures(files);
    const heldForNoJob = held.filter(({ jobId }) => !jobs.some(({ id }) => id === jobId));

    await removeKeptFiles(files, [...strays, ...heldForNoJob]);
  });
}
