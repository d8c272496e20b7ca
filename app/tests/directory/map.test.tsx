import { screen } from '@testing-library/react-native';

import { aFix, aTurbine, PLANNED_VESTAS, someTurbines } from '../fixtures/turbine';
import { openApp } from '../phone/TestPhone';
import { tap } from '../phone/user';

const IN_THE_NORTH = 'WEA 07, Existing';
const IN_THE_SOUTH = 'WKA 2, Planned';
const CARD = /Enercon E-115 · 3\sMW/;

const shownMarkers = () =>
  [IN_THE_NORTH, IN_THE_SOUTH].filter((name) => screen.queryByRole('button', { name }));

async function openAtOwnPosition() {
  const phone = await openApp([aTurbine(), PLANNED_VESTAS]);
  phone.location.position = aFix();
  await tap('My location');

  return phone;
}

test('tapping a cluster zooms in until its turbines stand apart', async () => {
  await openApp(someTurbines(3));

  await tap('3 turbines, 0 planned');

  expect(screen.getAllByRole('button', { name: /, Existing$/ })).toHaveLength(3);
});

test('a cluster that zooming cannot split opens a list', async () => {
  await openApp(someTurbines(4).map((turbine) => ({ ...turbine, lat: 53, lon: 9 })));

  await tap('4 turbines, 0 planned');

  expect(screen.getAllByRole('button', { name: /Windpark Nordfeld/ })).toHaveLength(4);
});

test('the list of a shared spot has the standing turbine before the planned one', async () => {
  await openApp([
    aTurbine({ id: 'SEE900000000001', name: 'WEA 1', status: 'planned' }),
    aTurbine(),
  ]);

  await tap('2 turbines, 1 planned');

  expect(screen.getAllByRole('button', { name: /Windpark Nordfeld/ })[0]).toHaveTextContent(
    /WEA 07/,
  );
});

test('tapping a marker shows a card with its manufacturer and power', async () => {
  await openApp();

  await tap(IN_THE_NORTH);

  expect(screen.getByRole('button', { name: CARD })).toBeVisible();
});

test('tapping the card opens the turbine', async () => {
  await openApp();
  await tap(IN_THE_NORTH);

  await tap(CARD);

  expect(screen.getByRole('heading', { name: 'WEA 07' })).toBeVisible();
});

test('tapping beside the markers closes the card', async () => {
  await openApp();
  await tap(IN_THE_NORTH);

  await tap('Open country');

  expect(screen.queryByRole('button', { name: CARD })).toBeNull();
});

test('"My location" shows the turbines around the phone', async () => {
  await openAtOwnPosition();

  expect(shownMarkers()).toEqual([IN_THE_NORTH]);
});

test('"My location" zooms out until a distant nearest turbine shows', async () => {
  const phone = await openApp([aTurbine(), PLANNED_VESTAS]);
  phone.location.position = aFix({ lat: 53.7, lon: 9.5 });

  await tap('My location');

  expect(shownMarkers()).toEqual([IN_THE_NORTH]);
});

test('"My location" zooms in until the nearest turbine stands apart from its neighbour', async () => {
  const phone = await openApp([aTurbine(), { ...PLANNED_VESTAS, lat: 53.9115, lon: 9.1201 }]);
  phone.location.position = aFix();

  await tap('My location');

  expect(shownMarkers()).toEqual([IN_THE_NORTH, IN_THE_SOUTH]);
});

test('"My location" offers a standing turbine before a nearer one that is planned beside it', async () => {
  const phone = await openApp([aTurbine(), { ...PLANNED_VESTAS, lat: 53.9095, lon: 9.1201 }]);
  phone.location.position = aFix();

  await tap('My location');

  expect(screen.getByRole('button', { name: CARD })).toBeVisible();
});

test('"My location" goes to the phone when no turbine is near', async () => {
  const phone = await openApp([aTurbine(), PLANNED_VESTAS]);
  phone.location.position = aFix({ lat: 51, lon: 7 });

  await tap('My location');

  expect(shownMarkers()).toEqual([]);
});

test('a denied position centres the map on Germany', async () => {
  const phone = await openAtOwnPosition();

  phone.location.position = 'denied';
  await tap('My location');

  expect(shownMarkers()).toEqual([IN_THE_NORTH, IN_THE_SOUTH]);
});

test('a denied position leads to the system’s settings', async () => {
  const phone = await openApp();
  phone.location.position = 'denied';
  await tap('My location');

  await tap('Allow');

  expect(phone.links.openSystemSettings).toHaveBeenCalled();
});

test('a position that does not arrive is explained', async () => {
  await openApp();

  await tap('My location');

  expect(screen.getByText(/^No position/)).toBeVisible();
});
