import { screen } from '@testing-library/react-native';

import { aFullStore, backUp } from '../fixtures/backup';
import { aNewPhone } from '../phone/TestPhone';
import { tap } from '../phone/user';
import { goToJob } from '../phone/work';

async function openNewPhone(signal: 'none' | 'hanging' = 'none') {
  const phone = await aNewPhone();
  phone.server.signal = signal;
  await phone.openApp();

  return phone;
}

async function restoreOnNewPhone(signal?: 'none' | 'hanging') {
  const phone = await openNewPhone(signal);
  phone.files.toPick = await backUp(await aFullStore());
  await tap('Settings');
  await tap(/^Restore a backup/);
  await tap('Choose a file');
  await tap('Restore');
  await tap('Done');
  await tap('Back');
}

test.each(['none', 'hanging'] as const)(
  'a new phone restores and opens a job while its signal is %s',
  async (signal) => {
    await restoreOnNewPhone(signal);

    await goToJob();

    expect(screen.getByDisplayValue('Öl geprüft 👍')).toBeVisible();
  },
);

test('a new phone calls 112 in two taps', async () => {
  const phone = await openNewPhone('hanging');

  await tap('Emergency card');
  await tap(/Call 112/);

  expect(phone.links.dial).toHaveBeenCalledWith('112');
});

test('the emergency card warns that the right turbine may be missing', async () => {
  await openNewPhone();

  await tap('Emergency card');

  expect(screen.getByText('The turbines are not all loaded yet')).toBeVisible();
});

test('the turbine of a restored job can be picked for a new job', async () => {
  await restoreOnNewPhone();

  await tap('Jobs', 'tab');
  await tap('New job');

  expect(screen.getByRole('button', { name: /^WEA 07/ })).toBeVisible();
});

test('a favorite is not said to have left the register', async () => {
  await restoreOnNewPhone();

  await tap('Favorites', 'tab');

  expect(screen.getByText('Weather unavailable')).toBeVisible();
});

test('a favorite opens with the facts that it was starred with', async () => {
  await restoreOnNewPhone();

  await tap('Favorites', 'tab');
  await tap(/^WEA 07/);

  expect(screen.getByText('Hub height')).toBeVisible();
});

test('Search asks to connect instead of finding nothing', async () => {
  await openNewPhone();

  await tap('Search', 'tab');

  expect(screen.getByText('Connect once to load turbines')).toBeVisible();
});
