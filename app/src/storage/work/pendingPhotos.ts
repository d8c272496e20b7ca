import type { RecordKind } from './recordKind';
import type { SavedFile } from './savedFiles';
import { pendingPhotoName, parsePendingPhotoPath } from '../../rules/pendingPhotoName';
import type { Files } from '../../types/files';
import type { IncomingPhoto } from '../../types/photo';
import type { Services } from '../../types/services';

// A photo from the camera is the only copy, so it waits in the documents folder as a pending photo
// until it has been saved to its job.

const FOLDER = 'held';

export async function addPendingPhoto(
  { files, newId }: Pick<Services, 'files' | 'newId'>,
  jobId: string,
  photo: IncomingPhoto,
): Promise<IncomingPhoto> {
  const path = `${FOLDER}/${pendingPhotoName({ jobId, takenAt: photo.takenAt }, newId())}`;
  await files.moveToDocuments(photo.uri, path);

  return { ...photo, uri: files.uriOf(path) };
}

export type PendingPhoto = IncomingPhoto & SavedFile & { jobId: string };

export async function listPendingPhotos(files: Files): Promise<PendingPhoto[]> {
  return (await files.list(FOLDER)).sort().map((filePath) => ({
    ...parsePendingPhotoPath(filePath),
    filePath,
    uri: files.uriOf(filePath),
    position: null,
  }));
}

export async function pendingPhotosOf(files: Files, jobId: string): Promise<PendingPhoto[]> {
  return (await listPendingPhotos(files)).filter((photo) => photo.jobId === jobId);
}

export const pendingPhotoKind: RecordKind<'heldPictures'> = {
  keyOf: ({ filePath }) => filePath,
  jobIdOf: ({ jobId }) => jobId,
  fields: {},
  readAll: async (_db, files) =>
    (await listPendingPhotos(files)).map(({ jobId, filePath }) => ({ jobId, filePath })),
  // A pending photo has a file and no row.
  writeAll: () => Promise.resolve(),
};
