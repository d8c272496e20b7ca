import { screen } from '@testing-library/react-native';

import { INITIAL_FINDING_COUNT } from '../../src/storage/work/findings/findingPage';
import { storeOpenFinding } from '../fixtures/openFinding';
import { aTurbine } from '../fixtures/turbine';
import { aPhone, type TestPhone } from '../phone/TestPhone';
import { tap } from '../phone/user';

async function aPhoneWithCrack() {
  const phone = await aPhone();
  await storeOpenFinding(phone.databases.workDb, 'Gap', {
    component: 'blade',
    severity: 'major',
    action: 'Laminate',
    dueDate: '2027-01-15',
    blade: 'B',
    side: 'trailingEdge',
    radiusM: 21.5,
    damage: 'crack',
    category: 4,
  });

  return phone;
}

async function openList(phone: TestPhone) {
  await phone.openApp();
  await tap('Jobs', 'tab');
  await tap('Findings');
}

function sharedLines({ files, sharing }: TestPhone): string[] {
  return sharing.shared.flatMap((uri) => files.read(uri).toString().split('\r\n'));
}

test('an empty list says where findings come from', async () => {
  await openList(await aPhone());

  expect(screen.getByText(/^Add a finding in a job/)).toBeVisible();
});

test('a row opens the finding in its job', async () => {
  await openList(await aPhoneWithCrack());

  await tap(/^Gap · WEA 07 · Blade B/);

  expect(screen.getByDisplayValue('Laminate')).toBeVisible();
});

test('a finding whose job is on another phone can be read whole', async () => {
  const phone = await aPhoneWithCrack();
  await phone.databases.workDb.transaction((db) => db.runAsync('DELETE FROM jobs', []));
  await openList(phone);

  await tap(/^Gap/);

  for (const text of [
    'Major',
    /Trailing edge/,
    'Crack',
    '4',
    'Laminate',
    '15 Jan 2027',
    '5 Jan 2027',
  ])
    expect(screen.getByText(text)).toBeVisible();
});

test('without a subscription, the CSV has every field of a finding', async () => {
  const phone = await aPhoneWithCrack();
  await openList(phone);

  await tap('Share as CSV');

  expect(sharedLines(phone)).toEqual([
    '\ufeffWind farm or place,Turbine,MaStR number,Component,Description,Severity,Action,Due,Found on,Blade,Side,Radius in m,Damage,Category',
    `Windpark Nordfeld,WEA 07,${aTurbine().id},Blade,Gap,Major,Laminate,2027-01-15,2027-01-05,B,Trailing edge,21.5,Crack,4`,
  ]);
});

test('the CSV keeps Excel from reading a turbine’s name as a date', async () => {
  const phone = await aPhone();
  const turbine = aTurbine({ name: '1.2' });
  await storeOpenFinding(phone.databases.workDb, 'Rust', { job: { turbine } });
  await openList(phone);

  await tap('Share as CSV');

  expect(sharedLines(phone)[1]).toContain(',No. 1.2,');
});

test('the CSV also has the farms that the user has not scrolled to', async () => {
  const phone = await aPhone();
  const count = 3 * INITIAL_FINDING_COUNT;
  for (let number = 0; number < count; number++) {
    const turbine = aTurbine({ id: `SEE${number}`, windFarm: `Feld ${number}` });
    await storeOpenFinding(phone.databases.workDb, `rust-${number}`, { job: { turbine } });
  }
  await openList(phone);

  await tap('Share as CSV');

  expect(sharedLines(phone).slice(1)).toHaveLength(count);
});

test('a CSV that cannot be written says why', async () => {
  const phone = await aPhoneWithCrack();
  jest.spyOn(phone.files, 'startExport').mockRejectedValue(new Error('No space left on device'));
  await openList(phone);

  await tap('Share as CSV');

  expect(screen.getByText(/storage/i)).toBeVisible();
});
