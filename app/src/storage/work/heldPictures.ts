import type { KeptFile } from './keptFiles';
import type { RecordKind } from './recordKind';
import { heldPictureName, parseHeldPicturePath } from '../../rules/heldPictureName';
import type { Files } from '../../types/files';
import type { IncomingPicture } from '../../types/photo';
import type { Services } from '../../types/services';

// A photo from the camera is the only copy, so it waits in the documents folder as a pending photo
// until it has been saved to its job.

const FOLDER = 'held';

export async function holdPicture(
  { files, newId }: Pick<Services, 'files' | 'newId'>,
  jobId: string,
  photo: IncomingPicture,
): Promise<IncomingPicture> {
  const path = `${FOLDER}/${heldPictureName({ jobId, takenAt: photo.takenAt }, newId())}`;
  await files.keep(photo.uri, path);

  return { ...photo, uri: files.uriOf(path) };
}

export type HeldPicture = IncomingPicture & KeptFile & { jobId: string };

export async function listHeldPictures(files: Files): Promise<HeldPicture[]> {
  return (await files.list(FOLDER)).sort().map((filePath) => ({
    ...parseHeldPicturePath(filePath),
    filePath,
    uri: files.uriOf(filePath),
    position: null,
  }));
}

export async function heldPicturesOf(files: Files, jobId: string): Promise<HeldPicture[]> {
  return (await listHeldPictures(files)).filter((photo) => photo.jobId === jobId);
}

export const heldPictureKind: RecordKind<'heldPictures'> = {
  keyOf: ({ filePath }) => filePath,
  jobIdOf: ({ jobId }) => jobId,
  fields: {},
  readAll: async (_db, files) =>
    (await listHeldPictures(files)).map(({ jobId, filePath }) => ({ jobId, filePath })),
  // A pending photo has a file and no row.
  writeAll: () => Promise.resolve(),
};
