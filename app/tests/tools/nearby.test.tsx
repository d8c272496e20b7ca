import { screen } from '@testing-library/react-native';
import type { Place } from '@turmlog/contract';

import type { EntitlementStatus } from '../../src/types/billing';
import { aPhone } from '../phone/TestPhone';
import { openTurbine, tap } from '../phone/user';

const INN: Place = {
  id: 'way/1',
  name: 'Landgasthof Moorkamp',
  lat: 53.92,
  lon: 9.15,
  distanceKm: 2.257,
  phone: '04821/123 45-0',
  openingHours: 'Tu-Su 07:00-22:00',
};
const UNNAMED: Place = {
  id: 'node/2',
  name: null,
  lat: 54,
  lon: 9.2,
  distanceKm: 11.3,
  phone: null,
  openingHours: null,
};

async function openTurbineAs(status: EntitlementStatus = 'active') {
  const phone = await aPhone();
  phone.billing.setStatus(status);
  phone.server.places = { hotel: [INN], fuel: [UNNAMED] };
  await phone.openApp();
  await openTurbine();

  return phone;
}

async function openNearby() {
  const phone = await openTurbineAs();
  await tap('Nearby');

  return phone;
}

test.each<EntitlementStatus>(['none', 'expired'])(
  'with the entitlement %s, Nearby opens the paywall',
  async (status) => {
    await openTurbineAs(status);

    await tap('Nearby');

    expect(screen.getByText('Beds, fuel and food nearby.')).toBeVisible();
  },
);

test('places are looked up around the turbine', async () => {
  const phone = await openNearby();

  expect(phone.server.requests).toContain('hotel near 53.91,9.1201');
});

test('a row has its number, name, distance and opening hours', async () => {
  await openNearby();

  expect(
    screen.getByRole('button', {
      name: /^1\. Landgasthof Moorkamp · 2\.3\skm · Tue-Sun 07:00-22:00/,
    }),
  ).toBeVisible();
});

test('a place has a pin with the same number', async () => {
  await openNearby();

  expect(screen.getByRole('button', { name: 'Pin 1: Landgasthof Moorkamp' })).toBeVisible();
});

test('a tap on a pin chooses its place', async () => {
  await openNearby();

  await tap(/^Pin 1/);

  expect(screen.getByRole('button', { name: 'Chosen: Landgasthof Moorkamp' })).toBeVisible();
});

test('a tap on a row hands the place to the maps app', async () => {
  const phone = await openNearby();

  await tap(/^1\. Landgasthof/);

  expect(phone.links.openDirections).toHaveBeenCalledWith({ lat: 53.92, lon: 9.15 });
});

test('Call hands the number to the dialler', async () => {
  const phone = await openNearby();

  await tap('Call Landgasthof Moorkamp');

  expect(phone.links.dial).toHaveBeenCalledWith('+494821123450');
});

test('a tablet without a dialler shows the number', async () => {
  const phone = await openNearby();
  phone.links.dial.mockRejectedValue(new Error('Unable to open URL'));

  await tap('Call Landgasthof Moorkamp');

  expect(screen.getByText('No call was made. The number is +494821123450.')).toBeVisible();
});

test('a place without a name goes by its category', async () => {
  await openNearby();

  await tap('Fuel', 'radio');

  expect(screen.getByText('Fuel station')).toBeVisible();
});

test('a place without a number has no Call', async () => {
  await openNearby();

  await tap('Fuel', 'radio');

  expect(screen.getByRole('button', { name: /^1\. Fuel station/ })).toBeVisible();
  expect(screen.queryByRole('button', { name: /^Call/ })).toBeNull();
});

test('nothing within 25 km is a state of its own', async () => {
  await openNearby();

  await tap('Hospital', 'radio');

  expect(screen.getByText('Nothing within 25 km')).toBeVisible();
});

test('offline, the screen says "Needs connection"', async () => {
  const phone = await openTurbineAs();
  await phone.setSignal('none');

  await tap('Nearby');

  expect(screen.getByText('Needs connection')).toBeVisible();
});

test('offline, whoever looks for a hospital is told to call 112', async () => {
  const phone = await openNearby();
  await phone.setSignal('none');

  await tap('Hospital', 'radio');

  expect(screen.getByText('In an emergency, call 112.')).toBeVisible();
});

test('the places load by themselves when the signal returns', async () => {
  const phone = await openTurbineAs();
  await phone.setSignal('none');
  await tap('Nearby');

  await phone.setSignal('good');

  expect(screen.getByText('Landgasthof Moorkamp')).toBeVisible();
});

test('after a failed request, Retry sends it again', async () => {
  const phone = await openTurbineAs();
  phone.server.responsesLeft = 0;
  await tap('Nearby');
  phone.server.responsesLeft = Infinity;

  await tap('Retry');

  expect(screen.getByText('Landgasthof Moorkamp')).toBeVisible();
});

test('a number that cannot be dialled is shown as it is written', async () => {
  const phone = await openTurbineAs();
  phone.server.places = { hotel: [{ ...INN, phone: '04821 927-111 -112' }] };

  await tap('Nearby');

  expect(screen.getByText('04821 927-111 -112')).toBeVisible();
});
