import { screen } from '@testing-library/react-native';

import { openApp } from '../phone/TestPhone';
import { openTurbine, tap, type } from '../phone/user';

const LIMITS_PROMPT = 'Enter your wind limits again';

const DAMAGES = {
  'are cut off': (text: string) => text.slice(0, 20),
  'are empty': () => '',
  'hold something else': () => '{}',
  'have an impossible limit': (text: string) => text.replace(':9,', ':99,'),
  'lack the limit of an activity': (text: string) => text.replace('"rope"', '"rose"'),
};

async function aPhoneWithLimitOfNine() {
  const phone = await openApp();
  await tap('Settings');
  await type('Wind limit', '9');
  await type('Company', 'Nordwind Service');

  return phone;
}

async function restartWithDamage(damage = DAMAGES['are cut off']) {
  const phone = await aPhoneWithLimitOfNine();
  const { preferences } = phone;
  await preferences.setItem('settings', damage((await preferences.getItem('settings')) ?? ''));
  await phone.restartApp();

  return phone;
}

async function enterLimits(limit: string) {
  for (const label of ['Wind limit', 'Nacelle roof', 'Hub', 'Rope or platform']) {
    await type(label, limit);
  }
  await tap('Save limits');
}

test.each(Object.entries(DAMAGES))('settings that %s ask for the limits', async (_, damage) => {
  await restartWithDamage(damage);

  expect(screen.getByText(LIMITS_PROMPT)).toBeVisible();
});

test('no limit can be left out', async () => {
  await restartWithDamage();

  await type('Wind limit', '8');

  expect(screen.getByRole('button', { name: 'Save limits' })).toBeDisabled();
});

test('a restart does not get round the question', async () => {
  const phone = await restartWithDamage(DAMAGES['have an impossible limit']);

  await phone.restartApp();

  expect(screen.getByText(LIMITS_PROMPT)).toBeVisible();
});

test('the limits that were entered again hold after a restart', async () => {
  const phone = await restartWithDamage();
  await enterLimits('8');

  await phone.restartApp();
  await openTurbine();

  expect(screen.getByText('Your limit: 8 m/s')).toBeVisible();
});

test('limits that cannot be saved still open the app', async () => {
  const phone = await restartWithDamage();
  jest.spyOn(phone.preferences, 'setItem').mockRejectedValue(new Error('Cannot write'));

  await enterLimits('8');
  await openTurbine();

  expect(screen.getByText('Your limit: 8 m/s')).toBeVisible();
});

test('a lost limit does not cost the settings that can be read', async () => {
  await restartWithDamage(DAMAGES['have an impossible limit']);

  await enterLimits('8');
  await tap('Settings');

  expect(screen.getByLabelText('Company')).toHaveDisplayValue('Nordwind Service');
});

test('settings that failed to be read once can be read again', async () => {
  const phone = await aPhoneWithLimitOfNine();
  jest.spyOn(phone.preferences, 'getItem').mockRejectedValueOnce(new Error('Cannot read'));
  await phone.restartApp();

  await tap('Try reading them again');
  await openTurbine();

  expect(screen.getByText('Your limit: 9 m/s')).toBeVisible();
});

test('112 can be called before the limits are entered', async () => {
  const phone = await restartWithDamage();

  await tap(/Call 112/);

  expect(phone.links.dial).toHaveBeenCalledWith('112');
});
