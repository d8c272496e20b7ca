import type { TestPhone } from './TestPhone';
import { tap } from './user';
import { aPhoneWithJob, goToJob } from './work';
import { addSheetEntries, readServiceSheet } from '../../src/storage/work/serviceSheets';
import { saveWrench } from '../../src/storage/work/wrenches';
import type { BoltEntry } from '../../src/types/boltEntry';
import type { Wrench } from '../../src/types/torque';
import { aJob } from '../fixtures/job';
import { aWrench } from '../fixtures/wrench';

export async function goToBolts(): Promise<void> {
  await goToJob();
  await tap(/^Bolt record/);
}

/** Opens the bolt record of a job that has these joints. */
export async function openBolts(
  joints: BoltEntry[] = [],
  wrenches: Wrench[] = [aWrench()],
): Promise<TestPhone> {
  const phone = await aPhoneWithJob();
  const { workDb } = phone.databases;
  await addSheetEntries(workDb, aJob().id, 'bolts', joints);
  for (const wrench of wrenches) await saveWrench(workDb, wrench);
  await phone.openApp();
  await goToBolts();

  return phone;
}

export async function savedJoints({ databases }: TestPhone): Promise<BoltEntry[]> {
  return (await readServiceSheet(databases.workDb, aJob().id)).bolts;
}
