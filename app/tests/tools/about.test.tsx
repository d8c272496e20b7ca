import { screen } from '@testing-library/react-native';

import { samplePublisher } from '../../../dev/stand-ins/samplePublisher';
import { aTurbine } from '../fixtures/turbine';
import { southOfTurbine } from '../phone/TestLocation';
import { aPhone, openApp, type TestPhone } from '../phone/TestPhone';
import { openTurbine, tap } from '../phone/user';

async function openSettings(): Promise<TestPhone> {
  const phone = await openApp();

  await tap('Settings');

  return phone;
}

test.each([
  [/Legal notice/, samplePublisher.legalNoticeUrl],
  [/Terms/, samplePublisher.termsUrl],
])('%s opens the publisher’s page', async (name, url) => {
  const phone = await openSettings();

  await tap(name, 'link');

  expect(phone.links.openWebPage).toHaveBeenCalledWith(url);
});

test('the privacy text can be read without a signal', async () => {
  const phone = await openSettings();
  await phone.setSignal('none');

  await tap(/^Privacy/);

  expect(screen.getByRole('heading', { name: 'What our server sees' })).toBeVisible();
});

test('as the privacy text promises, the user’s position is not sent to the server', async () => {
  const phone = await aPhone();
  phone.billing.setStatus('active');
  phone.location.position = southOfTurbine(300);
  await phone.openApp();

  await openTurbine();
  await tap('Nearby');

  const positions = phone.server.requests.flatMap(
    (request) => request.match(/[\d.]+,[\d.]+/) ?? [],
  );
  expect(new Set(positions)).toEqual(new Set([`${aTurbine().lat},${aTurbine().lon}`]));
});

test('a source links to its licence', async () => {
  const phone = await openSettings();

  await tap('Sources and licences');
  await tap('dl-de/by-2-0', 'link');

  expect(phone.links.openWebPage).toHaveBeenCalledWith('https://www.govdata.de/dl-de/by-2-0');
});

test('a library shows the licence that it came with', async () => {
  await openSettings();

  await tap('Sources and licences');
  await tap(/^Open-source licences/);
  await tap(/ibm-plex-sans/);

  expect(screen.getByText(/SIL OPEN FONT LICENSE/)).toBeVisible();
});
