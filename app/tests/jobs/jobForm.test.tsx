import { screen } from '@testing-library/react-native';

import { addFavorite } from '../../src/storage/work/favorites';
import { listJobs } from '../../src/storage/work/jobLists';
import { aTurbine } from '../fixtures/turbine';
import { MORNING } from '../fixtures/weather';
import { aPhone, openApp } from '../phone/TestPhone';
import { openTurbine, tap, tapTwice, type } from '../phone/user';
import { aPhoneWithJob, failWrites, openJob } from '../phone/work';

async function openNewJob() {
  const phone = await openApp();
  await openTurbine();
  await tap('New job');

  return phone;
}

test('a job that is created from a turbine opens with that turbine and today', async () => {
  await openNewJob();

  await type('Title', '  Yaw brake ');
  await tap('Repair', 'radio');
  await tap('Create job');

  expect(screen.getByRole('link', { name: 'WEA 07 · Windpark Nordfeld' })).toBeVisible();
  expect(screen.getByText('Repair · Thu, 7 Jan 2027')).toBeVisible();
});

test('a fault call becomes a repair without a tap', async () => {
  await openNewJob();

  await type('Title', 'Converter fault');
  await tap('Create job');

  expect(screen.getByText('Repair · Thu, 7 Jan 2027')).toBeVisible();
});

test('the title does not change a task type that was chosen', async () => {
  await openNewJob();
  await tap('Other', 'radio');

  await type('Title', 'Converter fault');

  expect(screen.getByRole('radio', { name: 'Other' })).toBeChecked();
});

test('a job can be opened with no signal, on a turbine found by searching', async () => {
  const phone = await openApp();
  await phone.setSignal('none');
  await tap('Jobs', 'tab');
  await tap('New job');

  await type('Search turbines', 'nordfeld');
  await tap(/^WEA 07 /);
  await type('Title', 'Yaw brake');
  await tap('Create job');

  expect(screen.getByRole('heading', { name: 'Yaw brake' })).toBeVisible();
});

test('a new job offers the favorites', async () => {
  const phone = await aPhone();
  await addFavorite(phone.databases.workDb, {
    turbine: aTurbine(),
    addedAt: MORNING.toISOString(),
  });
  await phone.openApp();

  await tap('Jobs', 'tab');
  await tap('New job');

  expect(screen.getByRole('button', { name: /^WEA 07 / })).toBeVisible();
});

test.each([
  ['  ', 'Give the job a title.'],
  ['x'.repeat(81), 'Use at most 80 characters. This has 81.'],
])('the title %j is refused', async (title, message) => {
  await openNewJob();

  await type('Title', title);
  await tap('Create job');

  expect(screen.getByText(message)).toBeVisible();
});

test('the date can be picked from the calendar', async () => {
  await openNewJob();

  await tap('Thu, 7 Jan 2027');
  await type('Calendar', '2027-03-28');

  expect(screen.getByRole('button', { name: 'Sun, 28 Mar 2027' })).toBeVisible();
});

test('a double tap creates one job', async () => {
  const phone = await openNewJob();
  await type('Title', 'Yaw brake');

  await tapTwice('Create job');

  expect(await listJobs(phone.databases.workDb)).toHaveLength(1);
});

test('going back does not drop what was typed without a yes', async () => {
  const phone = await openNewJob();
  await type('Title', 'Yaw brake');
  phone.dialogs.userConfirms = false;

  await tap('Back');

  expect(screen.getByDisplayValue('Yaw brake')).toBeVisible();
});

test('a job that cannot be saved stays in its form, with a message', async () => {
  const phone = await openNewJob();
  await type('Title', 'Yaw brake');
  failWrites(phone);

  await tap('Create job');

  expect(screen.getByText(/could not be saved/)).toBeVisible();
  expect(screen.getByDisplayValue('Yaw brake')).toBeVisible();
});

test('an edit shows on the job', async () => {
  await openJob();
  await tap('Edit job');

  await type('Customer', 'Beispiel Energie');
  await type('Order number', 'A-142');
  await tap('Save');

  expect(screen.getByText('Beispiel Energie · A-142')).toBeVisible();
});

describe('like the last job', () => {
  async function openSecondJob(): Promise<void> {
    const job = {
      title: 'Blade check',
      // The title alone would suggest an inspection.
      taskType: 'repair',
      customer: 'Nordwind',
      orderNumber: 'A-17',
    } as const;
    await (await aPhoneWithJob({ job })).openApp();
    await openTurbine();
    await tap('New job');
  }

  test('one tap fills in the work and the customer, but no order number', async () => {
    await openSecondJob();

    await tap(/^Like the last job/);

    expect(screen.getByLabelText('Title')).toHaveDisplayValue('Blade check');
    expect(screen.getByRole('radio', { name: 'Repair' })).toBeChecked();
    expect(screen.getByLabelText('Customer')).toHaveDisplayValue('Nordwind');
    expect(screen.queryByDisplayValue('A-17')).toBeNull();
  });

  test('it is not offered where it would replace typed text', async () => {
    await openSecondJob();

    await type('Title', 'Yaw brake');

    expect(screen.queryByText('Like the last job')).toBeNull();
  });
});

test('the map’s filter hides no turbine from the picker', async () => {
  await openApp();
  await tap('Planned', 'radio');
  await tap('Jobs', 'tab');
  await tap('New job');

  await type('Search turbines', 'nordfeld');

  expect(screen.getByRole('button', { name: /^WEA 07 / })).toBeVisible();
});
