import { PHOTO_FOLDER, removeKeptFiles, type WorkStore } from './keptFiles';
import { insertRow, nextSequence, readChangeTimes, updateRow } from './rows';
import { MOST_PHOTOS } from '../../rules/photos';
import type { Edited } from '../../types/backup';
import type { Database, SqlReader } from '../../types/database';
import type { Photo, PhotoChange } from '../../types/photo';

const COLUMNS = 'id, jobId, filePath, caption, finding, takenAt, addedAt, lat, lon';

export function photoPath(id: string): string {
  return `${PHOTO_FOLDER}/${id}.jpg`;
}

export async function listAllPhotos(db: SqlReader): Promise<Edited<Photo>[]> {
  const rows = await db.getAllAsync<Photo & { changedAt: string }>(
    `SELECT ${COLUMNS}, changedAt FROM photos ORDER BY jobId, sequence`,
    [],
  );

  return rows.map((row) => ({ ...row, changedAt: readChangeTimes(row) }));
}

/** In the order in which they were added. */
export function listPhotos(db: SqlReader, jobId: string): Promise<Photo[]> {
  return db.getAllAsync<Photo>(`SELECT ${COLUMNS} FROM photos WHERE jobId = ? ORDER BY sequence`, [
    jobId,
  ]);
}

/** Takes over the temporary JPEG at `uri`. */
export function addPhoto(
  { workDb, files }: WorkStore,
  photo: Omit<Photo, 'filePath'>,
  uri: string,
): Promise<void> {
  return workDb.write(async (transaction) => {
    if ((await roomForPhotos(transaction, photo.jobId)) === 0) throw new Error('The job is full.');

    const filePath = photoPath(photo.id);
    const sequence = await nextSequence(transaction, 'photos', photo.jobId);

    await files.keep(uri, filePath);
    await insertRow(transaction, 'photos', { ...photo, filePath, sequence });
  });
}

export async function roomForPhotos(db: SqlReader, jobId: string): Promise<number> {
  const row = await db.getFirstAsync<{ count: number }>(
    'SELECT count(*) AS count FROM photos WHERE jobId = ?',
    [jobId],
  );

  // A restore can bring a job above the limit.
  return Math.max(0, MOST_PHOTOS - (row?.count ?? 0));
}

export function changePhoto(
  db: Database,
  id: string,
  change: PhotoChange,
  now: Date,
): Promise<void> {
  return updateRow(db, 'photos', id, change, now);
}

export async function deletePhoto({ workDb, files }: WorkStore, photo: Photo): Promise<void> {
  await workDb.write((transaction) =>
    transaction.runAsync('DELETE FROM photos WHERE id = ?', [photo.id]),
  );
  await removeKeptFiles(files, [photo]);
}
