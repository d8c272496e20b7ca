import { screen } from '@testing-library/react-native';

import { aTurbine, PLANNED_VESTAS, someTurbines } from './fixtures/turbine';
import { openApp } from './phone/TestPhone';
import { openTurbine, search, tap } from './phone/user';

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
  jest.spyOn(phone.databases.workDb, 'write').mockRejectedValue(new Error('disk is full'));

  await tap('Clear history');

  expect(screen.getByText(/could not be saved/)).toBeVisible();
});
