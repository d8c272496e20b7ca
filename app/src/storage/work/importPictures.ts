import type { WorkStore } from './keptFiles';
import { addPhoto, roomForPhotos } from './photos';
import { exifPosition, exifTime } from '../../rules/exif';
import { PHOTO_SIZE } from '../../rules/photos';
import type { Picture } from '../../types/camera';
import type { Progress } from '../../types/report';
import type { Services } from '../../types/services';

type Tools = WorkStore & Pick<Services, 'shrinkPicture' | 'newId' | 'now'>;

export interface IncomingPicture extends Picture {
  /** Known when the picture has just come from the camera. */
  takenAt?: string;
}

export interface ImportOutcome {
  addedIds: string[];
  /** Their files are still there, so they can be tried again. */
  failed: IncomingPicture[];
  /** How many found the job full. */
  leftOut: number;
}

/** One after the other, since a decoded picture takes a lot of memory. A failure costs only its own. */
export async function importPictures(
  tools: Tools,
  jobId: string,
  pictures: IncomingPicture[],
  onProgress?: (progress: Progress) => void,
): Promise<ImportOutcome> {
  const room = await roomForPhotos(tools.workDb, jobId);
  const addedIds: string[] = [];
  const failed: IncomingPicture[] = [];

  for (const picture of pictures) {
    if (addedIds.length === room) break;

    onProgress?.({ done: addedIds.length, total: Math.min(pictures.length, room) });
    try {
      addedIds.push(await importPicture(tools, jobId, picture));
    } catch {
      failed.push(picture);
    }
  }

  const settled = pictures.filter((picture) => !failed.includes(picture));
  await Promise.allSettled(settled.map(({ uri }) => tools.files.remove(uri)));

  return { addedIds, failed, leftOut: settled.length - addedIds.length };
}

async function importPicture(
  tools: Tools,
  jobId: string,
  picture: IncomingPicture,
): Promise<string> {
  const position = exifPosition(picture.exif);
  const photo = {
    id: tools.newId(),
    jobId,
    caption: '',
    finding: null,
    takenAt: picture.takenAt ?? exifTime(picture.exif, tools.now()),
    addedAt: tools.now().toISOString(),
    lat: position?.lat ?? null,
    lon: position?.lon ?? null,
  };

  await addPhoto(tools, photo, await tools.shrinkPicture(picture.uri, PHOTO_SIZE));

  return photo.id;
}
