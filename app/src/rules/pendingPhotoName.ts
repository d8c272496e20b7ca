import { fileNameOf } from './fileNames';
import type { Photo } from '../types/photo';

type Origin = Pick<Photo, 'jobId' | 'takenAt'>;

/** The job id and time go into the name, because a full disk can refuse a database write but not a rename. */
export function pendingPhotoName({ jobId, takenAt }: Origin, id: string): string {
  const takenAtMillis = takenAt === null ? '' : Date.parse(takenAt);

  return `${jobId}_${takenAtMillis}_${id}.jpg`;
}

export function parsePendingPhotoPath(filePath: string): Origin {
  const [jobId = '', takenAtMillis] = fileNameOf(filePath).split('_');

  return { jobId, takenAt: takenAtMillis ? new Date(Number(takenAtMillis)).toISOString() : null };
}
