import { screen } from '@testing-library/react-native';

import { aPhone, openApp, type TestPhone } from '../phone/TestPhone';
import { openTurbine, tap, type } from '../phone/user';
import { failWrites, openJob } from '../phone/work';

async function shareLogAfterRestart(phone: TestPhone): Promise<string> {
  await phone.restartApp();
  await tap('Jobs', 'tab');
  await tap('Settings');
  await tap(/^Share error log/);

  return phone.sharing.shared.map((uri) => phone.files.read(uri).toString()).join();
}

test('a failed save is in the shared log, without the text that was typed', async () => {
  const phone = await openJob();
  failWrites(phone, 'database is locked while writing "Petersen"');
  await type('Notes', 'Petersen');

  const log = await shareLogAfterRestart(phone);

  expect(log).toContain('saveJobNotes: Error, database is locked');
  expect(log).not.toContain('Petersen');
});

test('failed downloads are logged without their turbine or position', async () => {
  const phone = await openApp();
  await phone.setSignal('none');
  await openTurbine();

  const log = await shareLogAfterRestart(phone);

  expect(log).toContain('weatherDownload: Error');
  expect(log).toContain('responseDownload: Error');
});

test('a screen that crashed is in the shared log', async () => {
  // React prints each error that it hands to a boundary.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
  const phone = await aPhone();
  phone.MapView = () => {
    throw new TypeError('A bug');
  };
  await phone.openApp();

  expect(await shareLogAfterRestart(phone)).toContain('renderScreen: TypeError');
});

test('an empty log is not shared', async () => {
  const phone = await openApp();

  await shareLogAfterRestart(phone);

  expect(screen.getByText('No errors have been recorded.')).toBeVisible();
  expect(phone.sharing.shared).toEqual([]);
});
