import { parseStored, toRecords, type OnDamaged } from './parseStored';
import type { RecordKind } from './recordKind';
import { nextSequence, updateRow, upsertRow, type RowOf } from './rows';
import { PHOTO_FOLDER, addWithFiles, deleteWithFiles, type WorkStore } from './savedFiles';
import { joinMarks } from '../../rules/marks';
import { MAX_CAPTION_LENGTH, MAX_PHOTOS } from '../../rules/photos';
import { joinInLine } from '../../rules/restore/joinTexts';
import type { Database, SqlDriver, SqlReader } from '../../types/database';
import { photoSchema, type Photo, type PhotoChange } from '../../types/photo';

const COLUMNS = photoSchema.keyof().options.join();

export function photoPath(id: string): string {
  return `${PHOTO_FOLDER}/${id}.jpg`;
}

function toPhoto(row: RowOf<Photo>): Photo {
  return { ...row, marks: parseStored(photoSchema.shape.marks, row.marks) };
}

async function listAllPhotos(db: SqlReader, onDamaged?: OnDamaged): Promise<Photo[]> {
  const rows = await db.getAllAsync<RowOf<Photo>>(
    `SELECT ${COLUMNS} FROM photos ORDER BY jobId, sequence`,
    [],
  );

  return toRecords(rows, toPhoto, onDamaged);
}

/** Lists a job's photos in the order in which they were added. */
export async function listPhotos(db: SqlReader, jobId: string): Promise<Photo[]> {
  const rows = await db.getAllAsync<RowOf<Photo>>(
    `SELECT ${COLUMNS} FROM photos WHERE jobId = ? ORDER BY sequence`,
    [jobId],
  );

  return rows.map(toPhoto);
}

/** Moves the temporary JPEG at `uri` into the documents folder and adds its row. */
export function addPhoto(
  store: WorkStore,
  photo: Omit<Photo, 'filePath'>,
  uri: string,
): Promise<void> {
  return addWithFiles(store, async (transaction, saveFile) => {
    if ((await remainingPhotoSlots(transaction, photo.jobId)) === 0)
      throw new Error('The job is full.');

    const filePath = photoPath(photo.id);

    await saveFile(uri, filePath);
    await writePhotos(transaction, [{ ...photo, filePath }]);
  });
}

async function writePhotos(transaction: SqlDriver, photos: Photo[]): Promise<void> {
  for (const { id, jobId, marks, ...changing } of photos) {
    const sequence = await nextSequence(transaction, 'photos', jobId);

    await upsertRow(
      transaction,
      'photos',
      { id, jobId, sequence },
      { ...changing, marks: JSON.stringify(marks) },
    );
  }
}

export async function remainingPhotoSlots(db: SqlReader, jobId: string): Promise<number> {
  const row = await db.getFirstAsync<{ count: number }>(
    'SELECT count(*) AS count FROM photos WHERE jobId = ?',
    [jobId],
  );

  // A restore can bring a job above the limit.
  return Math.max(0, MAX_PHOTOS - (row?.count ?? 0));
}

export function changePhoto(db: Database, id: string, change: PhotoChange): Promise<void> {
  return updateRow(db, 'photos', id, change);
}

export async function deletePhoto(store: WorkStore, photo: Photo): Promise<void> {
  await deleteWithFiles(store, [photo], (transaction) =>
    transaction.runAsync('DELETE FROM photos WHERE id = ?', [photo.id]),
  );
}

export const photoKind: RecordKind<'photos'> = {
  keyOf: ({ id }) => id,
  jobIdOf: ({ jobId }) => jobId,
  fields: {
    caption: { keepBoth: (a, b) => joinInLine(a.caption, b.caption, MAX_CAPTION_LENGTH) },
    marks: { keepBoth: (a, b) => joinMarks(a.marks, b.marks) },
    lat: { togetherWith: ['lon'] },
  },
  readAll: (db, _files, onDamaged) => listAllPhotos(db, onDamaged),
  writeAll: writePhotos,
};
