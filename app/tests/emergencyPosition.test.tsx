import { screen } from '@testing-library/react-native';
import type { Turbine } from '@turmlog/contract';

import { aTurbine } from './fixtures/turbine';
import { openApp } from './phone/TestPhone';
import { openTurbine, tap, type } from './phone/user';

const EXACT = { lat: 51.8712, lon: 13.7634 };
const ROUGH = { lat: 51, lon: 13 };

async function open(facts: Partial<Turbine>) {
  await openApp([aTurbine(facts)]);
  await openTurbine();
}

test('the text to read aloud has a position beside the tower ID', async () => {
  await open(EXACT);
  await tap(/^Add site notes/);
  await type('Tower ID', 'V 248107');
  await tap('Done');

  await tap('Emergency card');

  expect(screen.getByText('Position der Anlage laut Register')).toBeVisible();
});

test('the German text says that a rough position is rough', async () => {
  await open(ROUGH);

  await tap('Emergency card');

  expect(screen.getByText('Diese Position ist nur ungefähr.')).toBeVisible();
});

test('without a turbine or a position, the text says what to give instead', async () => {
  await openApp();

  await tap('Emergency card');

  expect(screen.getAllByText(/^No position yet/)).not.toHaveLength(0);
});

test.each([
  [ROUGH, 1],
  [EXACT, 0],
])('at %j Navigate has %d warnings', async (position, count) => {
  await open(position);

  expect(screen.queryAllByText(/^Navigate may end far from the turbine/)).toHaveLength(count);
});

test('a planned turbine is marked on the card and in the text to read aloud', async () => {
  await open({ status: 'planned' });

  await tap('Emergency card');

  expect(screen.getByText('The register has this turbine as planned.')).toBeVisible();
  expect(screen.getByText('Geplant oder im Bau')).toBeVisible();
});
