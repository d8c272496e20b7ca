import { addPhoto, remainingPhotoSlots } from './photos';
import type { WorkStore } from './savedFiles';
import { PHOTO_SIZE } from '../../rules/photos';
import type { IncomingPhoto } from '../../types/photo';
import type { Services } from '../../types/services';
import type { Progress } from '../../types/taskControl';

type Tools = WorkStore & Pick<Services, 'resizeImage' | 'newId' | 'now'>;

export interface ImportOutcome {
  addedIds: string[];
  failed: number;
  /** `lastError` is the error of the last photo that failed. */
  lastError: unknown;
  /** `leftOut` counts the photos that were skipped because the job had reached its limit. */
  leftOut: number;
}

/**
 * Imports the photos one at a time, because a decoded image takes a lot of memory. One failure does
 * not stop the others, and an original is removed only after its photo is saved.
 */
export async function importPhotos(
  tools: Tools,
  jobId: string,
  photos: IncomingPhoto[],
  onProgress?: (progress: Progress) => void,
): Promise<ImportOutcome> {
  const freeSlots = await remainingPhotoSlots(tools.workDb, jobId);
  const addedIds: string[] = [];
  const errors: unknown[] = [];

  for (const photo of photos) {
    if (addedIds.length === freeSlots) break;

    onProgress?.({ done: addedIds.length, total: Math.min(photos.length, freeSlots) });
    try {
      addedIds.push(await importPhoto(tools, jobId, photo));
    } catch (error) {
      errors.push(error);
    }
  }

  return {
    addedIds,
    failed: errors.length,
    lastError: errors.at(-1),
    leftOut: photos.length - addedIds.length - errors.length,
  };
}

async function importPhoto(
  tools: Tools,
  jobId: string,
  { uri, takenAt, position }: IncomingPhoto,
): Promise<string> {
  const photo = {
    id: tools.newId(),
    jobId,
    caption: '',
    marks: [],
    takenAt,
    addedAt: tools.now().toISOString(),
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
  };

  await addPhoto(tools, photo, await tools.resizeImage(uri, PHOTO_SIZE));
  // The photo is saved, whether or not its original can be removed.
  await Promise.allSettled([tools.files.remove(uri)]);

  return photo.id;
}
