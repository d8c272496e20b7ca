import { screen } from '@testing-library/react-native';

import { openApp } from '../phone/TestPhone';
import { tap } from '../phone/user';
import { aPhoneWithJob, goToJob } from '../phone/work';

function crash(): never {
  throw new Error('A bug');
}

beforeEach(() => {
  // React prints each error that it hands to a boundary.
  jest.spyOn(console, 'error').mockImplementation(() => undefined);
});

/** The screen crashes until the returned mock is restored. */
async function openCrashingScreen() {
  const phone = await openApp();
  await tap('Tools', 'tab');
  const bug = jest.spyOn(phone.location, 'watch').mockImplementation(crash);
  await tap(/^Emergency card/);

  return bug;
}

test('a screen that crashes leads back', async () => {
  await openCrashingScreen();

  expect(screen.getByText('This screen stopped working')).toBeVisible();
  expect(screen.getByRole('button', { name: 'Back' })).toBeVisible();
});

test('a screen that crashed can be tried again', async () => {
  const bug = await openCrashingScreen();
  bug.mockRestore();

  await tap('Retry');

  expect(screen.getByRole('button', { name: /Call 112/ })).toBeVisible();
});

test('a map that crashes at every start leaves the way to the jobs open', async () => {
  const phone = await aPhoneWithJob();
  phone.MapView = crash;
  await phone.openApp();

  await goToJob();

  expect(screen.getByRole('button', { name: 'Create PDF' })).toBeVisible();
});
