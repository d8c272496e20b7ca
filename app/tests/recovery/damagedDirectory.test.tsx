import { screen } from '@testing-library/react-native';

import { aTurbine, someTurbines } from '../fixtures/turbine';
import { aDiskPhone, removeDiskPhones, DAMAGES } from '../phone/DiskPhone';
import { openTurbine, search } from '../phone/user';
import { goToJob } from '../phone/work';

const BACK_TO_VERSION_2 = `
  DROP TABLE formerTurbines; DROP TABLE mapTiles; DROP TABLE placeWords;
  PRAGMA user_version = 2; VACUUM;`;

const foundTurbine = () => screen.getByRole('button', { name: /^WEA 07/ });

async function openDamagedOffline() {
  const phone = await aDiskPhone();
  phone.damage('directory.db');
  phone.server.signal = 'none';
  await phone.openApp();
}

async function updateAppOnFullDisk() {
  const phone = await aDiskPhone();
  await phone.runSql('directory.db', BACK_TO_VERSION_2);
  const bytesBefore = phone.read('directory.db');
  phone.stopGrowthOf('directory.db');
  await phone.openApp();

  return { phone, bytesBefore };
}

afterEach(removeDiskPhones);

test.each(Object.entries(DAMAGES))('a directory with %s is downloaded anew', async (_, damage) => {
  const phone = await aDiskPhone();
  phone.damage('directory.db', damage);
  await phone.openApp();

  phone.server.signal = 'none';
  await phone.restartApp();
  await search('nordfeld');

  expect(foundTurbine()).toBeVisible();
});

test('a job opens without a signal although the directory is damaged', async () => {
  await openDamagedOffline();

  await goToJob();

  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeVisible();
});

test('the user learns why the turbines have to be loaded again', async () => {
  await openDamagedOffline();

  expect(screen.getByText(/^The turbine directory was damaged/)).toBeVisible();
});

test.each(['turbines', 'placeWords'])(
  'damage that only a query on %s meets is mended without a restart',
  async (table) => {
    const phone = await aDiskPhone();
    await phone.damageTable('directory.db', table);
    await phone.openApp();
    await search('nordfled');

    await search('nordfeld');

    expect(foundTurbine()).toBeVisible();
  },
);

test('damage that an update meets leads to a whole directory', async () => {
  const phone = await aDiskPhone();
  await phone.damageTable('directory.db', 'formerTurbines');
  phone.server.publish([aTurbine({ id: 'SEE900000000002', name: 'WEA 08' })]);
  jest.setSystemTime(new Date('2027-03-01'));
  await phone.openApp();

  await search('nordfeld');

  expect(screen.getByRole('button', { name: /^WEA 08/ })).toBeVisible();
});

test('cached weather that is garbled is fetched again', async () => {
  const phone = await aDiskPhone();
  await phone.runSql('directory.db', `INSERT INTO weather VALUES ('${aTurbine().id}', '', '{"s')`);
  await phone.openApp();

  await openTurbine();

  expect(screen.getByText('Your limit: 12 m/s')).toBeVisible();
});

test('a job opens although a full disk keeps the directory from being migrated', async () => {
  await updateAppOnFullDisk();

  await goToJob();

  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeVisible();
});

test('with a signal, search works although the directory could not be migrated', async () => {
  await updateAppOnFullDisk();

  await search('nordfeld');

  expect(foundTurbine()).toBeVisible();
});

test('a directory that a full disk keeps from being migrated stays for the next start', async () => {
  const { phone, bytesBefore } = await updateAppOnFullDisk();

  expect(phone.read('directory.db').equals(bytesBefore)).toBe(true);
});

test('a download that finds no room blames the storage and not the signal', async () => {
  const phone = await aDiskPhone();
  await phone.runSql('directory.db', 'UPDATE syncState SET usable = 0, datasetVersion = NULL');
  phone.server.publish(someTurbines(50));
  phone.stopGrowthOf('directory.db');

  await phone.openApp();

  expect(screen.getByText('No room for the turbines')).toBeVisible();
});
