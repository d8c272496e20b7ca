import { aPhone, type TestPhone } from './TestPhone';
import { tap } from './user';
import { addJob } from '../../src/storage/work/jobs';
import { addPhoto } from '../../src/storage/work/photos';
import type { Job } from '../../src/types/job';
import type { Lmra } from '../../src/types/lmra';
import type { Photo } from '../../src/types/photo';
import { aJob, aPhoto } from '../fixtures/job';
import { storeLmra } from '../fixtures/lmra';

interface Work {
  job?: Partial<Job>;
  photos?: Partial<Photo>[];
  lmras?: Lmra[];
}

export async function storeWork(
  { databases: { workDb }, files }: TestPhone,
  { job, photos = [], lmras = [] }: Work,
): Promise<void> {
  const jobId = aJob(job).id;
  await addJob(workDb, aJob(job));

  for (const lmra of lmras) await storeLmra(workDb, { ...lmra, jobId });
  for (const [index, photo] of photos.entries()) {
    await addPhoto(
      { workDb, files },
      aPhoto({ id: `${jobId}-${index}`, jobId, ...photo }),
      files.writeTemporary('jpeg'),
    );
  }
}

/** Returns a subscriber's phone that holds one job. */
export async function aPhoneWithJob(work: Work = {}): Promise<TestPhone> {
  const phone = await aPhone();
  phone.billing.setStatus('active');
  await storeWork(phone, work);

  return phone;
}

export async function goToJob(title = aJob().title): Promise<void> {
  await tap('Jobs', 'tab');
  await tap(new RegExp(title));
}

/** Opens the app on a phone with one job, and goes to that job. */
export async function openJob(work?: Work): Promise<TestPhone> {
  const phone = await aPhoneWithJob(work);
  await phone.openApp();
  await goToJob();

  return phone;
}

/** Writes fail until the returned function is called. */
export function failWrites(
  { databases }: TestPhone,
  message = 'database or disk is full',
): () => void {
  const write = jest.spyOn(databases.workDb, 'transaction').mockRejectedValue(new Error(message));

  return () => write.mockRestore();
}
