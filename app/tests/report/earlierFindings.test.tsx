import { screen } from '@testing-library/react-native';

import { startFinding } from '../phone/findings';
import type { TestPhone } from '../phone/TestPhone';
import { tap, type } from '../phone/user';
import { aPhoneWithJob, goToJob, storeWork } from '../phone/work';

/** Records an oil leak in one job, and opens the findings of a later job at the same turbine. */
async function openLaterJob(): Promise<TestPhone> {
  const phone = await aPhoneWithJob();
  await storeWork(phone, { job: { id: 'later', title: 'Second visit', date: '2027-03-10' } });
  await phone.openApp();
  await goToJob();
  await startFinding();
  await type('Description', 'Oil leak');
  await phone.restartApp();
  await goToJob('Second visit');
  await tap('Findings · 1 not checked');

  return phone;
}

async function reword(): Promise<void> {
  await tap('Still there', 'radio');
  await tap(/^Oil leak/);
  await type('Description', 'Oil drips');
  await tap('Done');
}

test.each([
  ['Fixed', 'Findings · 1 fixed'],
  ['Still there', 'Findings · 1 still there'],
])('an earlier finding can be checked as %s', async (state, summary) => {
  await openLaterJob();

  await tap(state, 'radio');
  await tap('Back');

  expect(screen.getByRole('button', { name: summary })).toBeVisible();
});

test('a second tap takes the check back without a question', async () => {
  const phone = await openLaterJob();
  await tap('Fixed', 'radio');

  await tap('Fixed', 'radio');

  expect(screen.getByText('0 of 1 checked')).toBeVisible();
  expect(phone.dialogs.shown).toEqual([]);
});

test('a second tap does not discard this job’s wording unasked', async () => {
  const phone = await openLaterJob();
  await reword();
  phone.dialogs.userConfirms = false;

  await tap('Still there', 'radio');

  expect(screen.getByText('Oil drips')).toBeVisible();
});

test('this job’s wording leaves the earlier job’s as it was', async () => {
  const phone = await openLaterJob();

  await reword();
  await phone.restartApp();
  await goToJob();
  await tap('Findings · 1 new');

  expect(screen.getByText('Oil leak')).toBeVisible();
});

test('a fixed finding can get a photo of the repair', async () => {
  await openLaterJob();
  await tap('Fixed', 'radio');
  await tap(/^Oil leak/);

  await tap('Camera');
  await tap('Done');
  await tap('Back');

  expect(screen.getByRole('button', { name: 'Photo 1 · Fixed finding' })).toBeVisible();
});
