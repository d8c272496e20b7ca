import { screen } from '@testing-library/react-native';
import type { Turbine } from '@turmlog/contract';

import { aTurbine } from '../fixtures/turbine';
import { openApp } from '../phone/TestPhone';
import { openTurbine, tap, waitMinutes } from '../phone/user';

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

const ADDRESS = 'Moorweg 4, 25524 Itzehoe (Edendorf)';
const FROM_REGISTER = '25524 Itzehoe';
const ROUGH = aTurbine({ lat: 51, lon: 13 });

async function openWithAddress(address: string | null, turbine = aTurbine()) {
  const phone = await openApp([turbine]);
  phone.server.address = address;
  await openTurbine();

  return phone;
}

test('a turbine shows the nearest address with its credit', async () => {
  await openWithAddress(ADDRESS);

  expect(screen.getByText(ADDRESS)).toBeVisible();
  expect(screen.getByText(/© OpenStreetMap contributors/)).toBeVisible();
});

test('where there is no address, the register’s postcode and municipality show', async () => {
  await openWithAddress(null);

  expect(screen.getByText(FROM_REGISTER)).toBeVisible();
});

test('offline, a turbine that was never opened shows its postcode and municipality', async () => {
  const phone = await openApp();
  await phone.setSignal('none');

  await openTurbine();

  expect(screen.getByText(FROM_REGISTER)).toBeVisible();
});

test('an address is requested once', async () => {
  const phone = await openWithAddress(ADDRESS);

  await phone.restartApp();
  await openTurbine();

  expect(phone.server.requests.filter((request) => request.startsWith('address'))).toEqual([
    'address 53.91,9.1201',
  ]);
});

test('a cached address still shows offline a year later', async () => {
  const phone = await openWithAddress(ADDRESS);
  await phone.restartApp();
  await phone.setSignal('none');
  await waitMinutes(365 * 24 * 60);

  await openTurbine();

  expect(screen.getByText(ADDRESS)).toBeVisible();
});

test('a turbine with a rough position shows its municipality in place of an address', async () => {
  await openWithAddress(ADDRESS, ROUGH);

  expect(screen.getByText(FROM_REGISTER)).toBeVisible();
});

test('no address is requested at a rough position', async () => {
  const phone = await openWithAddress(ADDRESS, ROUGH);

  expect(phone.server.requests.filter((request) => request.startsWith('address'))).toEqual([]);
});
