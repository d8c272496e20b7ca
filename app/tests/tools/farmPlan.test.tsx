import { act, fireEvent, screen } from '@testing-library/react-native';

import { aTurbine } from '../fixtures/turbine';
import { southOfTurbine, type TestLocation } from '../phone/TestLocation';
import { openApp } from '../phone/TestPhone';
import { openTurbine, tap, tapQuickly } from '../phone/user';

const FARM = [
  aTurbine(),
  aTurbine({ id: 'east', name: 'WEA 08', windFarm: 'WP Nordfeld II', lon: 9.1261 }),
  aTurbine({ id: 'twin-1', name: 'N 1', lat: 53.914 }),
  aTurbine({ id: 'twin-2', name: 'N 2', lat: 53.914 }),
];

async function openPlan(position: TestLocation['position'] = southOfTurbine(300)) {
  const phone = await openApp(FARM);
  phone.location.position = position;
  await phone.setSignal('none');
  await openTurbine();
  await tap('Farm plan');
  await fireEvent(screen.getByTestId('plan'), 'layout', {
    nativeEvent: { layout: { width: 390, height: 520 } },
  });

  return phone;
}

test('the plan gives the distance and bearing to the turbine', async () => {
  await openPlan();

  expect(screen.getByText('300 m')).toBeVisible();
  expect(screen.getByText('N 0°')).toBeVisible();
});

test('the distance follows the phone', async () => {
  const phone = await openPlan();

  await act(() => phone.location.watchers.forEach((report) => report(southOfTurbine(-120))));

  expect(screen.getByText('120 m')).toBeVisible();
});

test('a tap picks a neighbour, however its farm is spelled', async () => {
  const phone = await openPlan('denied');

  await tap(/^WEA 08/);
  await tap('Navigate');

  expect(phone.links.openDirections).toHaveBeenCalledWith({ lat: 53.91, lon: 9.1261 });
});

test('turbines that share a position are picked from a list', async () => {
  await openPlan();

  await tap(/2 turbines here/);
  await tap(/^N 2/);

  expect(screen.getByRole('heading', { name: 'N 2' })).toBeVisible();
});

test('Details opens the picked turbine', async () => {
  await openPlan();
  await tap(/^WEA 08/);

  await tap('Details');

  expect(screen.getByText('east')).toBeVisible();
});

test('every quick tap on the zoom changes the scale bar', async () => {
  await openPlan();

  await tapQuickly('Zoom out');
  await tap('Zoom out');

  expect(screen.getByLabelText('Scale bar: 500 m')).toBeVisible();
});
