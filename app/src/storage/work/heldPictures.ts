import type { KeptFile } from './keptFiles';
import type { RecordKind } from './recordKind';
import { fileNameOf } from '../../rules/fileNames';
import type { Files } from '../../types/files';
import type { IncomingPicture } from '../../types/photo';
import type { Services } from '../../types/services';

// A picture from the camera is the only copy, so it is held in the documents folder until it has
// become a photo. Its name carries its job and its time: a full disk refuses a row, but not a move.

const FOLDER = 'held';

export async function holdPicture(
  { files, newId }: Pick<Services, 'files' | 'newId'>,
  jobId: string,
  picture: IncomingPicture,
): Promise<IncomingPicture> {
  const takenAtMs = picture.takenAt === null ? '' : Date.parse(picture.takenAt);
  const path = `${FOLDER}/${jobId}_${takenAtMs}_${newId()}.jpg`;
  await files.keep(picture.uri, path);

  return { ...picture, uri: files.uriOf(path) };
}

export type HeldPicture = IncomingPicture & KeptFile & { jobId: string };

export async function listHeldPictures(files: Files): Promise<HeldPicture[]> {
  return (await files.list(FOLDER)).sort().map((filePath) => ({
    ...readFileName(filePath),
    filePath,
    uri: files.uriOf(filePath),
    position: null,
  }));
}

function readFileName(filePath: string): Pick<HeldPicture, 'jobId' | 'takenAt'> {
  const [jobId = '', takenAtMillis] = fileNameOf(filePath).split('_');

  return { jobId, takenAt: takenAtMillis ? new Date(Number(takenAtMillis)).toISOString() : null };
}

export async function heldPicturesOf(files: Files, jobId: string): Promise<HeldPicture[]> {
  return (await listHeldPictures(files)).filter((picture) => picture.jobId === jobId);
}

export const heldPictureKind: RecordKind<'heldPictures'> = {
  keyOf: ({ filePath }) => filePath,
  jobIdOf: ({ jobId }) => jobId,
  filePathOf: ({ filePath }) => filePath,
  fields: {},
  skipReason: ({ filePath }, { photos }) => {
    const { jobId, takenAt } = readFileName(filePath);
    const isPhoto = photos.some((photo) => photo.jobId === jobId && photo.takenAt === takenAt);

    return takenAt !== null && isPhoto ? 'alreadyPhoto' : null;
  },
  readAll: async (_db, files) =>
    (await listHeldPictures(files)).map(({ jobId, filePath }) => ({ jobId, filePath })),
  // A held picture has a file and no row.
  writeAll: () => Promise.resolve(),
};
