import { CREW } from './sampleCrew';
import type { WeekTools } from './types';
import { copyToSign } from '../../../app/src/rules/signatures';
import { readWholeJob } from '../../../app/src/storage/work/jobs';
import { saveSignature } from '../../../app/src/storage/work/signatures';
import type { Job } from '../../../app/src/types/job';
import type { Stroke } from '../../../app/src/types/signature';

/** The strokes read "J. B", followed by a scrawl. */
// prettier-ignore
const STROKES: Stroke[] = [
  [[60, 70], [130, 30], [120, 110], [90, 210], [45, 200], [70, 160], [140, 130]],
  [[160, 170]],
  [[220, 45], [195, 180]],
  [[195, 60], [265, 30], [280, 80], [205, 108], [285, 110], [270, 175], [205, 172]],
  [[295, 170], [312, 110], [320, 175], [350, 110], [358, 175], [385, 112], [395, 175], [425, 115], [455, 25], [440, 180], [485, 140], [505, 45], [495, 180], [560, 140]],
];

export async function saveSampleSignatures({ workDb }: WeekTools, job: Job): Promise<void> {
  const [name = ''] = CREW;
  const signed = {
    jobId: job.id,
    signedAt: `${job.date}T15:10:00.000Z`,
    ...copyToSign(await readWholeJob(workDb, job.id)),
  };

  await saveSignature(workDb, {
    ...signed,
    role: 'technician',
    name,
    strokes: STROKES,
    isAbsent: false,
  });
  await saveSignature(workDb, {
    ...signed,
    role: 'customer',
    name: '',
    strokes: [],
    isAbsent: true,
  });
}
