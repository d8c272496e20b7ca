import { saveSampleFinding } from './saveSampleFindings';
import { type SamplePhoto, SCENES, type WeekTools } from './types';
import { PHOTO_SIZE } from '../../../app/src/rules/photos';
import { addPhoto } from '../../../app/src/storage/work/photos';
import type { Job } from '../../../app/src/types/job';
import { drawnPhoto } from '../../stand-ins/drawnPhotos';

const DRAWING_PX = 1200;

export async function saveSamplePhoto(
  tools: WeekTools,
  job: Job,
  { scene, finding, ...sample }: SamplePhoto,
): Promise<void> {
  const drawing = drawnPhoto(SCENES.indexOf(scene), DRAWING_PX);
  const uri = await tools.resizeImage(
    `data:image/svg+xml,${encodeURIComponent(drawing)}`,
    PHOTO_SIZE,
  );
  const photo = {
    id: tools.newId(),
    jobId: job.id,
    caption: '',
    marks: [],
    takenAt: job.updatedAt,
    addedAt: job.updatedAt,
    lat: job.turbine.lat,
    lon: job.turbine.lon,
    ...sample,
  };

  await addPhoto(tools, photo, uri);
  if (finding) await saveSampleFinding(tools, job, finding, [photo.id]);
}
