import { screen } from '@testing-library/react-native';
import type { Turbine } from '@turmlog/contract';

import { aTurbine } from './fixtures/turbine';
import { openApp } from './phone/TestPhone';
import { openTurbine, tap } from './phone/user';

async function open(facts: Partial<Turbine> = {}) {
  const phone = await openApp([aTurbine(facts)]);
  await openTurbine();

  return phone;
}

test('a turbine shows the facts of the register', async () => {
  const facts = ['Enercon', 'E-115', '149 m', '115.7 m', '3 MW', '1 Jun 2017', 'SEE900000000007'];

  await open();

  expect(facts.filter((fact) => screen.queryByText(fact))).toEqual(facts);
});

test('a fact that the register lacks reads "Unknown"', async () => {
  await open({ rotorDiameterM: null });

  expect(screen.getByText('Unknown')).toBeVisible();
});

test('a turbine that is temporarily shut down says so', async () => {
  await open({ temporarilyShutDown: true });

  expect(screen.getByText(/^Temporarily shut down/)).toBeVisible();
});

test('Navigate hands the position to the maps app', async () => {
  const phone = await open();

  await tap('Navigate');

  expect(phone.links.openDirections).toHaveBeenCalledWith({ lat: 53.91, lon: 9.1201 });
});

test('a phone without a maps app says so', async () => {
  const phone = await open();
  phone.links.openDirections.mockRejectedValue(new Error('No activity found'));

  await tap('Navigate');

  expect(screen.getByText('No app on this phone can open this.')).toBeVisible();
});

test('a turbine at sea offers no driving directions', async () => {
  await open({ offshore: true });

  expect(screen.queryByRole('button', { name: 'Navigate' })).toBeNull();
});
