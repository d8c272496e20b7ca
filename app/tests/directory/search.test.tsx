import { screen } from '@testing-library/react-native';

import { saveSiteNote } from '../../src/storage/work/siteNotes';
import { aTurbine, PLANNED_VESTAS, someTurbines } from '../fixtures/turbine';
import { openApp } from '../phone/TestPhone';
import { openTurbine, search, tap } from '../phone/user';

const TURBINES = [aTurbine(), PLANNED_VESTAS];

const listedNames = () => screen.queryAllByRole('button', { name: /^W[EK]A \d+ / });

async function openAppWithHistory() {
  const phone = await openApp(TURBINES);
  await openTurbine('WEA 07');
  await tap('Back');
  await tap('Clear search');

  return phone;
}

test('searching a farm lists its turbines', async () => {
  await openApp(TURBINES);

  await search('Nordfeld');

  expect(listedNames()).toEqual([screen.getByRole('button', { name: /^WEA 07/ })]);
});

test('a row names the farm, status, type, power and municipality', async () => {
  await openApp(TURBINES);

  await search('Nordfeld');

  expect(listedNames()[0]).toHaveTextContent(
    /Windpark Nordfeld.*Existing.*Enercon E-115 · 3 MW · Itzehoe/,
  );
});

test('a search without a match says so', async () => {
  await openApp(TURBINES);

  await search('Atlantis');

  expect(screen.getByText('No turbine found')).toBeVisible();
});

test('a guess stands under "Similar", and is not counted as a match', async () => {
  await openApp(TURBINES);

  await search('Nordfled 7');

  expect(screen.getByRole('heading', { name: 'Similar' })).toBeVisible();
  expect(listedNames()).toHaveLength(1);
  expect(screen.queryByText('1 turbine')).toBeNull();
});

test('coordinates list the nearest turbine with its distance from them', async () => {
  await openApp(TURBINES);

  await search('53,909, 9,12');

  expect(listedNames()[0]).toHaveTextContent(/WEA 07.*11\d\sm/);
});

test('a noted tower ID finds its turbine, and shows in the row', async () => {
  const phone = await openApp(TURBINES);
  await saveSiteNote(phone.databases.workDb, {
    turbineId: aTurbine().id,
    field: 'towerId',
    text: 'E 115999',
    updatedAt: new Date().toISOString(),
  });
  await phone.restartApp();

  await search('e115999');

  expect(listedNames()[0]).toHaveTextContent(/WEA 07.*Tower ID E 115999/);
});

test('two turbines of the same label show what tells them apart', async () => {
  await openApp([aTurbine(), aTurbine({ id: 'SEE900000000008', commissioningDate: '2003-01-01' })]);

  await search('Nordfeld');

  expect(screen.getByText('In service since 2017')).toBeVisible();
  expect(screen.getByText('In service since 2003')).toBeVisible();
});

test('a search that has not finished yet shows that it is running', async () => {
  const phone = await openApp(TURBINES);
  await search('Nordfeld');
  jest
    .spyOn(phone.databases.directoryDb, 'getAllAsync')
    .mockReturnValue(new Promise(() => undefined));

  await search('Sonnenhang');

  expect(screen.getByLabelText(/^Loading/)).toBeVisible();
});

test('the list says when it shows only the first 200', async () => {
  await openApp(someTurbines(201));

  await search('Nordfeld');

  expect(screen.getByText('First 200 shown')).toBeVisible();
});

test('opening a result adds it to the history', async () => {
  await openAppWithHistory();

  expect(screen.getByRole('button', { name: /^WEA 07/ })).toBeVisible();
});

test('the history outlives a restart', async () => {
  const phone = await openAppWithHistory();

  await phone.restartApp();
  await tap('Search', 'tab');

  expect(listedNames()).toHaveLength(1);
});

test.each(['Remove WEA 07 from history', 'Clear history'])(
  '"%s" empties the history',
  async (button) => {
    await openAppWithHistory();

    await tap(button);

    expect(listedNames()).toEqual([]);
  },
);

test('Undo brings a cleared history back', async () => {
  await openAppWithHistory();
  await tap('Clear history');

  await tap('Undo');

  expect(listedNames()).toHaveLength(1);
});

test('a write that fails is reported', async () => {
  const phone = await openAppWithHistory();
  jest.spyOn(phone.databases.workDb, 'transaction').mockRejectedValue(new Error('disk is full'));

  await tap('Clear history');

  expect(screen.getByText(/could not be saved/)).toBeVisible();
});
