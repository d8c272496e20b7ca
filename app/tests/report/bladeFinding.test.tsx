import { screen } from '@testing-library/react-native';

import { startFinding } from '../phone/findings';
import { tap, type } from '../phone/user';
import { openJob } from '../phone/work';

async function startCrack(): Promise<void> {
  await openJob();
  await startFinding();
  await tap('B', 'radio');
  await tap('Trailing edge', 'radio');
  await tap('Crack', 'radio');
}

test('a major blade finding on a photo takes seven taps, and only its radius is typed', async () => {
  await openJob({ photos: [{ caption: '' }] });
  await tap('Photo 1');
  const taps = [
    () => tap('Add finding'),
    () => tap('B', 'radio'),
    () => tap('Trailing edge', 'radio'),
    () => tap('Crack', 'radio'),
    () => tap('Major', 'radio'),
    () => type('Radius in m', '21,5'),
    () => tap('Done'),
  ];

  for (const step of taps) await step();

  expect(taps).toHaveLength(7);
  expect(
    screen.getByRole('button', { name: /^Crack · Blade B · Trailing edge · 21.5\sm · Major$/ }),
  ).toBeVisible();
});

test.each([[['Next finding']], [['Done', 'New finding']]])(
  'after %j a finding starts with the last one’s blade and side, and nothing else',
  async (buttons) => {
    await startCrack();
    await type('Radius in m', '21.5');
    await tap('Major', 'radio');

    for (const button of buttons) await tap(button);
    await tap('Erosion', 'radio');
    await tap('Done');

    expect(screen.getByText('New in this job · 2')).toBeVisible();
    expect(
      screen.getByRole('button', { name: 'Erosion · Blade B · Trailing edge · Minor' }),
    ).toBeVisible();
  },
);

test('a next finding that is left untouched is not saved', async () => {
  await startCrack();
  await tap('Next finding');

  await tap('Done');

  expect(screen.getByText('New in this job · 1')).toBeVisible();
});

test('a radius beyond this rotor’s is questioned', async () => {
  await startCrack();

  await type('Radius in m', '58');

  expect(screen.getByText('Is 58 m right?')).toBeVisible();
});

test('a radius at the blade’s tip is not questioned', async () => {
  await startCrack();

  await type('Radius in m', '57.85');

  expect(screen.queryByText(/right\?/)).toBeNull();
});

test('Done asks to correct a radius that is no number', async () => {
  await startCrack();
  await type('Radius in m', '21,,5');

  await tap('Done');

  expect(screen.getByText('Correct the radius.')).toBeVisible();
});
