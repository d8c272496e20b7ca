import type { KeptFile } from './keptFiles';
import type { RecordKind } from './recordKind';
import { heldPictureName, parseHeldPicturePath } from '../../rules/heldPictureName';
import type { Files } from '../../types/files';
import type { IncomingPicture } from '../../types/photo';
import type { Services } from '../../types/services';

// A picture from the camera is the only copy, so it is held in the documents folder until it has
// become a photo.

const FOLDER = 'held';

export async function holdPicture(
  { files, newId }: Pick<Services, 'files' | 'newId'>,
  jobId: string,
  picture: IncomingPicture,
): Promise<IncomingPicture> {
  const path = `${FOLDER}/${heldPictureName({ jobId, takenAt: picture.takenAt }, newId())}`;
  await files.keep(picture.uri, path);

  return { ...picture, uri: files.uriOf(path) };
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
  return (await listHeldPictures(files)).filter((picture) => picture.jobId === jobId);
}

export const heldPictureKind: RecordKind<'heldPictures'> = {
  keyOf: ({ filePath }) => filePath,
  jobIdOf: ({ jobId }) => jobId,
  fields: {},
  readAll: async (_db, files) =>
    (await listHeldPictures(files)).map(({ jobId, filePath }) => ({ jobId, filePath })),
  // A held picture has a file and no row.
  writeAll: () => Promise.resolve(),
};
