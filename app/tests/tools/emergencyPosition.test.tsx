import { screen } from '@testing-library/react-native';
import type { Turbine } from '@turmlog/contract';

import { aTurbine } from '../fixtures/turbine';
import { southOfTurbine } from '../phone/TestLocation';
import { openApp } from '../phone/TestPhone';
import { openTurbine, tap, type } from '../phone/user';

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

  expect(screen.getByText('Position der Anlage laut Register').parent).toHaveTextContent(
    /laut Register\s*51[.,]87120°\sN\s+13[.,]76340°\sO/,
  );
});

test('the German text says that a rough position is rough', async () => {
  await open(ROUGH);

  await tap('Emergency card');

  expect(screen.getByText('Diese Position ist ungenau.')).toBeVisible();
});

test('without a turbine or a position, the text says what to give instead', async () => {
  await openApp();

  await tap('Emergency card');

  expect(screen.getAllByText(/^No position yet/)).not.toHaveLength(0);
});

test('Navigate warns of a rough position', async () => {
  await open(ROUGH);

  expect(screen.getByText(/^Navigate may end far from the turbine/)).toBeVisible();
});

test('Navigate does not warn of an exact position', async () => {
  await open(EXACT);

  expect(screen.queryByText(/^Navigate may end far from the turbine/)).toBeNull();
});

async function openCard40MetresAway(accuracyM: number) {
  const phone = await openApp([aTurbine()]);
  phone.location.position = { ...southOfTurbine(40), accuracyM };
  await tap('Emergency card');
}

test('from an exact position of the phone, the card offers a turbine with its distance', async () => {
  await openCard40MetresAway(5);

  expect(screen.getByRole('button', { name: /^WEA 07/ })).toHaveTextContent(/40\sm/);
});

test('from a rough position of the phone, the card gives a warning in place of distances', async () => {
  await openCard40MetresAway(3000);

  expect(screen.getByText(/^Go by the name on the tower/)).toBeVisible();
  expect(screen.getByRole('button', { name: /^WEA 07/ })).not.toHaveTextContent(/40\sm/);
});

test('a planned turbine is marked on the card and in the text to read aloud', async () => {
  await open({ status: 'planned' });

  await tap('Emergency card');

  expect(screen.getByText('The register has this turbine as planned.')).toBeVisible();
  expect(screen.getByText('Geplant oder im Bau')).toBeVisible();
});
