import { screen } from '@testing-library/react-native';

import { someTurbines } from '../fixtures/turbine';
import { openApp } from '../phone/TestPhone';
import { openTurbine, tap, type } from '../phone/user';
import { openJob } from '../phone/work';

async function openSettings() {
  const phone = await openApp();
  await tap('Settings');

  return phone;
}

async function goToTurbine() {
  await tap('Back');
  await openTurbine();
}

test('a typed limit decides the verdict', async () => {
  await openSettings();

  await type('Wind limit', '8,5');
  await goToTurbine();

  expect(screen.getByText('Above limit')).toBeVisible();
});

test('the limit outlives a restart', async () => {
  const phone = await openSettings();
  await tap('Raise: Wind limit');

  await phone.restartApp();
  await openTurbine();

  expect(screen.getByText('Your limit: 13 m/s')).toBeVisible();
});

test('a limit out of range is refused', async () => {
  await openSettings();

  await type('Wind limit', '35');

  expect(screen.getByRole('alert')).toHaveTextContent(/^Enter a number from 1 to 30/);
});

test('a refused limit takes back the digit that it began with', async () => {
  await openSettings();

  await type('Wind limit', '3');
  await type('Wind limit', '35');

  expect(screen.getByRole('alert')).toHaveTextContent(/The limit stays at 12 m\/s/);
});

test('imperial units convert every figure of a turbine', async () => {
  await openSettings();

  await tap('Imperial', 'radio');
  await goToTurbine();

  expect(screen.queryAllByText(/m\/s|\d (m|km|mm|°C)\b/)).toEqual([]);
});

test.each(['26.9', 'Your limit: 26.8 mph', 'Above limit'])(
  'in imperial units a gust just above the limit shows with "%s"',
  async (text) => {
    const phone = await openSettings();
    phone.server.weather = { always: { gustHubMs: 12.001 } };

    await tap('Imperial', 'radio');
    await goToTurbine();

    expect(screen.getByText(text)).toBeVisible();
  },
);

test('the chosen language applies at once', async () => {
  await openSettings();

  await tap('Deutsch', 'radio');

  expect(screen.getByRole('heading', { name: 'Einstellungen' })).toBeVisible();
});

test('"Update now" fetches the directory before its week is over', async () => {
  const phone = await openSettings();
  phone.server.publish(someTurbines(4));

  await tap(/^Update now/);

  expect(screen.getByText('4 turbines as of 2 Jan 2027')).toBeVisible();
});

test('"Update now" without a signal says that it failed', async () => {
  const phone = await openSettings();
  await phone.setSignal('none');

  await tap(/^Update now/);

  expect(screen.getByText(/could not be updated/)).toBeVisible();
});

test('a PDF without a company offers to enter one', async () => {
  await openJob();

  await tap('Create PDF');

  expect(screen.getByRole('button', { name: /^Enter your company/ })).toBeVisible();
});

describe('a company that is entered from Finish job', () => {
  async function enterCompany() {
    const phone = await openJob();
    await tap('Finish job');
    await tap(/^Enter your company/);
    await type('Company', 'Windservice Nord');
    await tap('Done');

    return phone;
  }

  test('is on the first PDF', async () => {
    const { files, sharing } = await enterCompany();

    await tap('Finish and create PDF');

    expect(files.read(sharing.previewed[0] ?? '').toString()).toContain('Windservice Nord');
  });

  test('is not asked for again', async () => {
    await enterCompany();

    expect(screen.queryByText('Enter your company')).toBeNull();
  });
});
