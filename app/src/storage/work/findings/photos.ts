import type { SqlDriver, SqlReader } from '../../../types/database';
import type { FindingPhoto } from '../../../types/finding';
import type { RecordKind } from '../recordKind';

/** Lists the photos of a job's findings, in the order of the job's photos. */
export function listFindingPhotos(db: SqlReader, jobId: string): Promise<FindingPhoto[]> {
  return db.getAllAsync(
    `SELECT findingPhotos.* FROM findingPhotos JOIN photos ON photos.id = photoId
     WHERE findingPhotos.jobId = ? ORDER BY sequence`,
    [jobId],
  );
}

/** Replaces an entry's photos. A photo that its job does not have is left out. */
export async function setFindingPhotos(
  transaction: SqlDriver,
  { findingId, jobId }: Omit<FindingPhoto, 'photoId'>,
  photoIds: string[],
): Promise<void> {
  await transaction.runAsync('DELETE FROM findingPhotos WHERE findingId = ? AND jobId = ?', [
    findingId,
    jobId,
  ]);
  await transaction.runAsync(
    `INSERT INTO findingPhotos (findingId, jobId, photoId)
     SELECT ?, jobId, id FROM photos WHERE jobId = ? AND id IN (SELECT value FROM json_each(?))`,
    [findingId, jobId, JSON.stringify(photoIds)],
  );
}

/** A link is skipped if its entry is missing, which happens when the user keeps a check as taken back. */
async function writeFindingPhotos(transaction: SqlDriver, links: FindingPhoto[]): Promise<void> {
  for (const { findingId, jobId, photoId } of links) {
    await transaction.runAsync(
      `INSERT INTO findingPhotos (findingId, jobId, photoId)
       SELECT findingId, jobId, ? FROM findingEntries WHERE findingId = ? AND jobId = ?`,
      [photoId, findingId, jobId],
    );
  }
}

export const findingPhotoKind: RecordKind<'findingPhotos'> = {
  keyOf: ({ findingId, photoId }) => `${findingId}/${photoId}`,
  jobIdOf: ({ jobId }) => jobId,
  fields: {},
  readAll: (db) => db.getAllAsync('SELECT * FROM findingPhotos ORDER BY photoId, findingId', []),
  writeAll: writeFindingPhotos,
};
