import { screen } from '@testing-library/react-native';

import { saveSheetEntry } from '../../src/storage/work/serviceSheets';
import type { TimeEntry } from '../../src/types/timeEntry';
import { anLmra } from '../fixtures/lmra';
import { aTimeEntry } from '../fixtures/timeEntry';
import type { TestPhone } from '../phone/TestPhone';
import { tap, type, waitMinutes } from '../phone/user';
import { aPhoneWithJob, goToJob, storeWork } from '../phone/work';

/** A test starts at 06:00 on this day. */
const TODAY = '2027-01-07';

async function openTimes(
  entriesByJob: Record<string, Partial<TimeEntry>> = {},
): Promise<TestPhone> {
  const phone = await aPhoneWithJob({ lmras: [anLmra({ crew: ['Jana Brandt', 'Murat Yilmaz'] })] });
  await storeWork(phone, { job: { id: 'job-2', title: 'Oil sample' } });
  for (const [jobId, entry] of Object.entries(entriesByJob)) {
    await saveSheetEntry(
      phone.databases.workDb,
      jobId,
      'times',
      aTimeEntry({ day: TODAY, ...entry }),
    );
  }
  await phone.openApp();
  await goToJob();
  await tap(/^Times/);

  return phone;
}

async function addTime(from: string, to: string): Promise<void> {
  await tap('Add time');
  await type('From', from);
  await type('To', to);
}

test("four taps record the work of the LMRA's crew", async () => {
  await openTimes();

  await tap('Add time');
  await tap('From now');
  await tap('Done');
  await waitMinutes(90);
  await tap('End now');

  expect(screen.getByLabelText('Sum for 2 people: 3:00 h')).toBeVisible();
});

test('an entry without an end says that it is not in the sum', async () => {
  await openTimes({ 'job-1': { from: '05:00', to: null } });

  expect(screen.getByText('Since 05:00 · not in the sum')).toBeVisible();
});

test('an entry that was left running two days ago cannot end now', async () => {
  await openTimes({ 'job-1': { day: '2027-01-05', to: null } });

  await tap('Enter the end');

  expect(screen.getByRole('button', { name: 'Until now' })).toBeDisabled();
});

test('a drive outlives an app that is killed before Done', async () => {
  const phone = await openTimes();
  await addTime('630', '7.30');
  await tap('Travel', 'radio');
  await type('Distance', '62');

  await phone.restartApp();
  await goToJob();

  expect(screen.getByRole('button', { name: 'Times · 2:00 h · 62 km' })).toBeVisible();
});

test('the next entry starts where the last one ended', async () => {
  await openTimes();
  await addTime('630', '730');

  await tap(/^Next( entry)?$/);

  expect(screen.getByLabelText('From')).toHaveDisplayValue('07:30');
});

test('the next entry has the people of the last one', async () => {
  await openTimes();
  await addTime('630', '730');
  await tap(/Murat Yilmaz/, 'checkbox');

  await tap(/^Next( entry)?$/);

  expect(screen.getByRole('checkbox', { name: /Murat Yilmaz/ })).not.toBeChecked();
});

test('a person who is in no LMRA can be added', async () => {
  await openTimes();
  await addTime('7', '8');

  await tap(/^Add (a )?(name|person)/);
  await type('Name 3', 'Ole Hansen');
  await tap('Done');

  expect(screen.getByLabelText('Sum for 3 people: 3:00 h')).toBeVisible();
});

test('Done on an empty form leaves no entry', async () => {
  await openTimes();
  await tap('Add time');

  await tap('Done');

  expect(screen.getByText('No times recorded')).toBeVisible();
});

test('an end before the break is over gets a message, and stays in its field', async () => {
  await openTimes();
  await addTime('7:30', '7:45');

  await type('Break', '30');

  expect(screen.getByText('The entry ends before the break is over.')).toBeVisible();
  expect(screen.getByLabelText('To')).toHaveDisplayValue('7:45');
});

test('a mistyped end leaves the saved entry as it was', async () => {
  const phone = await openTimes({ 'job-1': { from: '07:30', to: '12:30' } });
  await tap(/07:30–12:30/);

  await type('To', '157');
  await type('To', '1575');
  await phone.restartApp();
  await goToJob();

  expect(screen.getByRole('button', { name: 'Times · 10:00 h' })).toBeVisible();
});

test('a start and an end the wrong way round are questioned', async () => {
  await openTimes();

  await addTime('12', '8');

  expect(screen.getByText('Is 20:00 h per person right?')).toBeVisible();
});

test('an overlap with another job names the person and that job', async () => {
  await openTimes({ 'job-2': { from: '07:30', to: '12:30', people: ['jana brandt'] } });

  await addTime('12', '15');
  await tap('Done');

  expect(screen.getByText('Overlap for Jana Brandt')).toBeVisible();
  expect(screen.getByText(/^Work · 07:30–12:30 · Oil sample/)).toBeVisible();
});
