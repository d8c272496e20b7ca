import { screen } from '@testing-library/react-native';

import { findJob } from '../../src/storage/work/jobs';
import type { Job } from '../../src/types/job';
import { aJob } from '../fixtures/job';
import { tap, type } from '../phone/user';
import { openJob } from '../phone/work';

const LIFT: Partial<Job> = { activity: 'crane', liftLimitMs: 8.5 };

async function editJob(job: Partial<Job> = {}) {
  const { databases } = await openJob({ job });
  await tap('Edit job');

  return { savedJob: () => findJob(databases.workDb, aJob().id) };
}

test('a crane job saves the limit from its lift plan', async () => {
  const { savedJob } = await editJob();

  await tap('Crane lift', 'radio');
  await type('Limit from the lift plan', '8,5');
  await tap('Save');

  expect(await savedJob()).toMatchObject(LIFT);
});

test('an edit of the title keeps the lift and its limit', async () => {
  const { savedJob } = await editJob(LIFT);

  await type('Title', 'Generator');
  await tap('Save');

  expect(await savedJob()).toMatchObject({ ...LIFT, title: 'Generator' });
});

test('a limit out of range is refused', async () => {
  const { savedJob } = await editJob(LIFT);

  await type('Limit from the lift plan', '85');
  await tap('Save');

  expect(screen.getByText('Enter a number from 1 to 30.')).toBeVisible();
  expect(await savedJob()).toMatchObject(LIFT);
});

test('a second tap clears the activity and its limit', async () => {
  const { savedJob } = await editJob(LIFT);

  await tap('Crane lift', 'radio');
  await tap('Save');

  expect(await savedJob()).toMatchObject({ activity: null, liftLimitMs: null });
});

test('the window under the date follows the typed limit', async () => {
  await editJob(LIFT);

  await type('Limit from the lift plan', '7');

  expect(screen.getByText(/Crane lift, 7\sm\/s/)).toBeVisible();
});

test('the LMRA does not preselect the job’s activity', async () => {
  await openJob({ job: LIFT });

  await tap('Start LMRA');

  expect(screen.getByRole('radio', { name: 'Crane lift' })).not.toBeChecked();
});
