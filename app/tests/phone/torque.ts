import { aPhone, type TestPhone } from './TestPhone';
import { tap } from './user';
import { saveWrench } from '../../src/storage/work/wrenches';
import type { Wrench } from '../../src/types/torque';

export async function goToTorque(mode: string): Promise<void> {
  await tap('Tools', 'tab');
  await tap('Torque converter');
  await tap(mode, 'radio');
}

export async function openTorque(mode: string, wrenches: Wrench[] = []): Promise<TestPhone> {
  const phone = await aPhone();
  for (const wrench of wrenches) await saveWrench(phone.databases.workDb, wrench);

  await phone.openApp();
  await goToTorque(mode);
  return phone;
}
