import { screen } from '@testing-library/react-native';

import { addFavorite } from '../../src/storage/work/favorites';
import { PLANNED_VESTAS, someTurbines } from '../fixtures/turbine';
import { FAILED_CHECK, MORNING, warningsWith } from '../fixtures/weather';
import { aPhone, openApp } from '../phone/TestPhone';
import { openTurbine, pullToRefresh, tap, waitMinutes } from '../phone/user';

const EMPTY = 'Star a turbine to keep it here.';

const card = () => screen.getByRole('button', { name: /^WEA 07/ });
const strip = () => screen.getByRole('button', { name: /^Today/ });

async function starATurbine() {
  const phone = await openApp();
  phone.server.weather = { inHour: { 11: { thunder: true } } };
  await openTurbine();
  await tap('Add to favorites');
  await tap('Back');
  await tap('Favorites', 'tab');

  return phone;
}

async function unstar() {
  await tap(/^WEA 07/);
  await tap('Remove from favorites');
  await tap('Back');
}

async function phoneWithFavorites(count: number) {
  const phone = await aPhone(someTurbines(count));
  for (const turbine of someTurbines(count)) {
    await addFavorite(phone.databases.workDb, { turbine, addedAt: MORNING.toISOString() });
  }
  return phone;
}

test('a fresh install has no favorites, and says how to get one', async () => {
  await openApp();

  await tap('Favorites', 'tab');

  expect(screen.getByText(EMPTY)).toBeVisible();
});

test('offline, a favorite shows its cached weather with its age', async () => {
  const phone = await starATurbine();
  await phone.setSignal('none');

  await waitMinutes(45);

  expect(card()).toHaveTextContent(/9\.4 m\/s.*45 min ago/);
});

test('a favorite and its weather are still there after a restart offline', async () => {
  const phone = await starATurbine();
  await phone.setSignal('none');
  await waitMinutes(120);

  await phone.restartApp();
  await tap('Favorites', 'tab');

  expect(card()).toHaveTextContent(/9\.4 m\/s.*2 h ago/);
});

test('the strip names the workable hours', async () => {
  await starATurbine();

  expect(strip()).toHaveTextContent(/^Todaytill 11 12–18Fri6–18/);
});

test('a free user’s strip has no hours after the third day', async () => {
  await starATurbine();

  expect(strip()).toHaveTextContent(/Sat6–18Sun\D*$/);
});

test('a pull fetches the weather again, though it is fresh', async () => {
  const phone = await starATurbine();
  phone.server.weather = { always: { gustHubMs: 20 } };

  await pullToRefresh();

  expect(card()).toHaveTextContent(/Above limit/);
});

test('a favorite says when its warnings could not be checked', async () => {
  const phone = await starATurbine();
  phone.server.weather = { warnings: FAILED_CHECK };

  await pullToRefresh();

  expect(card()).toHaveTextContent(/Warnings not checked/);
});

test('warnings that could not be checked are tried again after a quarter of an hour', async () => {
  const phone = await starATurbine();
  phone.server.weather = { warnings: FAILED_CHECK };
  await pullToRefresh();
  phone.server.weather = { warnings: warningsWith() };

  await waitMinutes(16);

  expect(card()).toHaveTextContent(/Official warning/);
});

test('the star removes a favorite again', async () => {
  await starATurbine();

  await unstar();

  expect(screen.getByText(EMPTY)).toBeVisible();
});

test('Undo brings a removed favorite back', async () => {
  await starATurbine();
  await unstar();

  await tap('Undo');

  expect(card()).toBeVisible();
});

test('a favorite that has left the register says so', async () => {
  const phone = await starATurbine();
  phone.server.publish([PLANNED_VESTAS]);
  await waitMinutes(8 * 24 * 60);

  await phone.restartApp();
  await tap('Favorites', 'tab');

  expect(card()).toHaveTextContent(/No longer in the register/);
});

test('the weather of favorites is fetched ahead, without opening them', async () => {
  const phone = await phoneWithFavorites(8);

  await phone.openApp();

  expect(phone.server.requests).toHaveLength(8);
});

test('prefetching sends only a few requests at a time', async () => {
  const phone = await phoneWithFavorites(8);
  phone.server.signal = 'hanging';
  const getWeather = jest.spyOn(phone.server, 'getWeather');

  await phone.openApp();

  expect(getWeather).toHaveBeenCalledTimes(3);
});
