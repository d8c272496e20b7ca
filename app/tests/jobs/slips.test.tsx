import { screen } from '@testing-library/react-native';

import { anLmra } from '../fixtures/lmra';
import { startFinding } from '../phone/findings';
import { drawStroke, openAndSign } from '../phone/signing';
import { tap, tapTwice, type } from '../phone/user';
import { openJob } from '../phone/work';

test('a discarded start of "1575" bills no hours from 01:57', async () => {
  await openJob({ lmras: [anLmra()] });
  await tap(/^Times/);
  await tap('Add time');
  await type('To', '1700');
  await type('From', '157');
  await type('From', '1575');

  await tap('Back');

  expect(screen.getByText(/^Since .* not in the sum/)).toBeVisible();
});

test('an outdated signature outlives a slip in its name, and counts when the change is undone', async () => {
  await openAndSign();
  await tap('Stopped', 'radio');
  await type('Technician’s name', 'Sina Sig');

  await tap('Stopped', 'radio');

  expect(screen.getByLabelText('Technician’s signature · Signed')).toBeVisible();
});

test('someone else can sign again under their own name', async () => {
  await openAndSign();
  await tap('Stopped', 'radio');
  await type('Technician’s name', 'Jana Brandt');

  await drawStroke('technician');
  await tap('Back');
  await tap('Finish job');

  expect(screen.getByText(/^Jana Brandt · /)).toBeVisible();
});

test('discarding a mistyped radius leaves the earlier one', async () => {
  await openJob();
  await startFinding();
  await tap('B', 'radio');
  await tap('Crack', 'radio');
  await type('Radius in m', '21.5');
  await tap('Done');
  await tap(/^Crack/);
  await type('Radius in m', '22');
  await type('Radius in m', '22,,5');

  await tap('Back');

  expect(screen.getByRole('button', { name: /^Crack/ })).toHaveAccessibleName(/21.5\sm/);
});

test('a double tap on Done saves one finding and goes back once', async () => {
  await openJob();
  await startFinding();
  await type('Description', 'Oil leak');

  await tapTwice('Done');

  expect(screen.getByText('New in this job · 1')).toBeVisible();
});
