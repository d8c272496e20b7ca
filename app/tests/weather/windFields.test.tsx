import { screen } from '@testing-library/react-native';

import { textStyles } from '../../src/theme/typography';
import { startLmra } from '../phone/crew';
import { tap, type } from '../phone/user';
import { aPhoneWithJob, goToJob } from '../phone/work';

const FULL_SIZE = { fontSize: textStyles.figure.fontSize };

async function chooseUnits(units: 'Metric' | 'Imperial'): Promise<void> {
  const phone = await aPhoneWithJob();
  await phone.openApp();
  await tap('Settings');
  await tap(units, 'radio');
}

test.each(['Wind limit', 'Hub'])(
  '25 typed as "%s" in Settings shows in mph at full size',
  async (field) => {
    await chooseUnits('Imperial');

    await type(field, '25');

    expect(screen.getByText('= 55.9 mph')).toHaveStyle(FULL_SIZE);
  },
);

test.each(['Limit from the lift plan', 'Measured gust'])(
  '25 typed as "%s" in an LMRA shows in mph at full size',
  async (field) => {
    await chooseUnits('Imperial');
    await tap('Back');
    await goToJob();
    await startLmra('Crane lift');

    await type(field, '25');

    expect(screen.getByText('= 55.9 mph')).toHaveStyle(FULL_SIZE);
  },
);

test('the figure in mph follows the stepper', async () => {
  await chooseUnits('Imperial');

  await tap('Raise: Wind limit');

  expect(screen.getByText('= 29.1 mph')).toBeVisible();
});

test('a limit that is refused as too high still shows in mph', async () => {
  await chooseUnits('Imperial');

  await type('Wind limit', '40');

  expect(screen.getByText('= 89.5 mph')).toBeVisible();
});

test('text that is no number takes the figure in mph away', async () => {
  await chooseUnits('Imperial');
  await type('Wind limit', '25');

  await type('Wind limit', '25,,');

  expect(screen.queryByText('= 55.9 mph')).toBeNull();
});

test('metric units show no mph', async () => {
  await chooseUnits('Metric');

  await type('Wind limit', '25');

  expect(screen.queryByText(/= .* mph/)).toBeNull();
});
