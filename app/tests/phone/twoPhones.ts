import type { TestPhone } from './TestPhone';
import { tap } from './user';
import { addJob } from '../../src/storage/work/jobs';
import type { Job } from '../../src/types/job';
import { anEmptyStore, type Store } from '../fixtures/backup';
import { aJob } from '../fixtures/job';

export async function anotherPhoneWithJob(job: Partial<Job> = {}): Promise<Store> {
  const store = await anEmptyStore();
  await addJob(store.workDb, aJob(job));

  return store;
}

/** Goes from any tab of the open app to the preview of what the backup would change. */
export async function goToOffer(phone: TestPhone, zip: Uint8Array): Promise<void> {
  phone.files.toPick = zip;
  await tap('Jobs', 'tab');
  await tap('Settings');
  await tap(/^Restore a backup/);
  await tap('Choose a file');
}

export async function openOffer(phone: TestPhone, zip: Uint8Array): Promise<void> {
  await phone.openApp();
  await goToOffer(phone, zip);
}

export async function restoreAndGoToJobs(): Promise<void> {
  await tap('Restore');
  await tap('Done');
  await tap('Back');
}
