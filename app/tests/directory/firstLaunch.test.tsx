import { screen } from '@testing-library/react-native';

import { aTurbine, someTurbines } from '../fixtures/turbine';
import { aNewPhone, aPhone } from '../phone/TestPhone';
import { search, tap } from '../phone/user';

const OFFLINE_MESSAGE = 'Connect once to load turbines';

async function launchOffline() {
  const phone = await aNewPhone();
  phone.server.signal = 'none';
  await phone.openApp();

  return phone;
}

async function loseSignalOnPageFour() {
  const phone = await aNewPhone(someTurbines(10));
  phone.server.responsesLeft = 3;
  await phone.openApp();

  return phone;
}

test('a fresh install loads the turbines and shows them as clusters over Germany', async () => {
  const phone = await aNewPhone(someTurbines(5));

  await phone.openApp();

  expect(screen.getByRole('button', { name: '5 turbines, 0 planned' })).toBeVisible();
});

test('a first launch offline asks to connect once', async () => {
  await launchOffline();

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeVisible();
});

test('Retry loads the turbines once there is a signal', async () => {
  const phone = await launchOffline();

  phone.server.signal = 'good';
  await tap('Retry');

  expect(screen.getByRole('button', { name: 'My location' })).toBeVisible();
});

test('the download starts by itself when the signal returns', async () => {
  const phone = await launchOffline();
  await phone.setSignal('none');

  await phone.setSignal('good');

  expect(screen.getByRole('button', { name: 'My location' })).toBeVisible();
});

test('an interrupted download shows how far it came', async () => {
  await loseSignalOnPageFour();

  expect(screen.getByRole('progressbar', { name: '6 of 10 turbines' })).toBeVisible();
});

test('Retry carries on from the page where the signal dropped', async () => {
  const phone = await loseSignalOnPageFour();

  phone.server.responsesLeft = Infinity;
  await tap('Retry');

  expect(phone.server.requests).toEqual(['page 1', 'page 2', 'page 3', 'page 4', 'page 5']);
});

test('half a directory is not taken for a whole one after a restart', async () => {
  const phone = await loseSignalOnPageFour();

  await phone.restartApp();

  expect(screen.getByText(OFFLINE_MESSAGE)).toBeVisible();
});

test('after the first launch, search works while the network hangs', async () => {
  const phone = await aPhone([aTurbine()]);
  phone.server.signal = 'hanging';
  jest.setSystemTime(new Date('2027-03-01'));
  await phone.openApp();

  await search('nordfeld');

  expect(screen.getByRole('button', { name: /^WEA 07/ })).toBeVisible();
});

test('a German phone gets the app in German', async () => {
  const phone = await aPhone();
  phone.language = 'de';

  await phone.openApp();

  expect(screen.getByRole('tab', { name: 'Karte' })).toBeVisible();
});
