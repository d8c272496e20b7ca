import { screen } from '@testing-library/react-native';

import { warningsWith } from './fixtures/weather';
import { tap, waitMinutes } from './phone/user';
import { openTurbineWith } from './phone/weather';

test('an official warning shows in its own words on the turbine', async () => {
  const en = {
    headline: 'Warning of fog',
    description: 'Sight is under 150 m.',
    instruction: null,
  };
  await openTurbineWith({ warnings: warningsWith({ en }) });

  expect(screen.getByText(en.description)).toBeVisible();
});

test('an official warning shows with its credit on the forecast', async () => {
  await openTurbineWith({ warnings: warningsWith() });

  await tap('Forecast');

  expect(screen.getByText(/Weather office/)).toBeVisible();
});

test.each([
  ['unavailable', /Official warnings not checked/],
  ['notCovered', /not covered/],
] as const)('warnings that are %s say so', async (status, text) => {
  await openTurbineWith({ warnings: { status, checkedAt: null, items: [] } });

  expect(screen.getByText(text)).toBeVisible();
});

test('"no warnings" turns into "not checked" after 30 minutes without a signal', async () => {
  const phone = await openTurbineWith({});
  await phone.setSignal('none');

  await waitMinutes(31);

  expect(screen.getByText('Official warnings not checked')).toBeVisible();
});

test('thunder in the forecast is pointed out', async () => {
  await openTurbineWith({ always: { thunder: true } });

  expect(screen.getByText('Thunder is forecast')).toBeVisible();
});

test('possible icing gives the distance that ice can fall', async () => {
  await openTurbineWith({ always: { icing: 'possible' } });

  expect(screen.getByText(/within 398 m/)).toBeVisible();
});
