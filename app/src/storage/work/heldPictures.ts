import type { KeptFile } from './keptFiles';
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
  return (await files.list(FOLDER)).sort().map((filePath) => {
    const [jobId = '', takenAtMs] = fileNameOf(filePath).split('_');
    const takenAt = takenAtMs ? new Date(Number(takenAtMs)).toISOString() : null;

    return { filePath, jobId, uri: files.uriOf(filePath), takenAt, position: null };
  });
}

export async function heldPicturesOf(files: Files, jobId: string): Promise<HeldPicture[]> {
  return (await listHeldPictures(files)).filter((picture) => picture.jobId === jobId);
}
