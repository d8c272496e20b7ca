import type { WorkStore } from './keptFiles';
import { addPhoto, roomForPhotos } from './photos';
import { PHOTO_SIZE } from '../../rules/photos';
import type { IncomingPicture } from '../../types/photo';
import type { Progress } from '../../types/running';
import type { Services } from '../../types/services';

type Tools = WorkStore & Pick<Services, 'shrinkPicture' | 'newId' | 'now'>;

export interface ImportOutcome {
  addedIds: string[];
  failed: number;
  /** This is why the last of the failed pictures failed. */
  lastError: unknown;
  /** How many found the job full. */
  leftOut: number;
}

/**
 * One after the other, since a decoded picture takes a lot of memory. A failure costs only its own,
 * and a picture's file is removed only once it has become a photo.
 */
export async function importPictures(
  tools: Tools,
  jobId: string,
  pictures: IncomingPicture[],
  onProgress?: (progress: Progress) => void,
): Promise<ImportOutcome> {
  const room = await roomForPhotos(tools.workDb, jobId);
  const addedIds: string[] = [];
  const errors: unknown[] = [];

  for (const picture of pictures) {
    if (addedIds.length === room) break;

    onProgress?.({ done: addedIds.length, total: Math.min(pictures.length, room) });
    try {
      addedIds.push(await importPicture(tools, jobId, picture));
    } catch (error) {
      errors.push(error);
    }
  }

  return {
    addedIds,
    failed: errors.length,
    lastError: errors.at(-1),
    leftOut: pictures.length - addedIds.length - errors.length,
  };
}

async function importPicture(
  tools: Tools,
  jobId: string,
  { uri, takenAt, position }: IncomingPicture,
): Promise<string> {
  const photo = {
    id: tools.newId(),
    jobId,
    caption: '',
    finding: null,
    takenAt,
    addedAt: tools.now().toISOString(),
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
  };

  await addPhoto(tools, photo, await tools.shrinkPicture(uri, PHOTO_SIZE));
  // The photo is saved, whether or not its original can be removed.
  await Promise.allSettled([tools.files.remove(uri)]);

  return photo.id;
}
