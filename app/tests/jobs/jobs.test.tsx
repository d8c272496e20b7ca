import { fireEvent, screen } from '@testing-library/react-native';

import { findJob } from '../../src/storage/work/jobs';
import { aJob } from '../fixtures/job';
import { anLmra } from '../fixtures/lmra';
import { aTurbine, PLANNED_VESTAS } from '../fixtures/turbine';
import { aNewPhone } from '../phone/TestPhone';
import { openTurbine, tap, type } from '../phone/user';
import { aPhoneWithJob, failWrites, goToJob, openJob, storeWork } from '../phone/work';

test('after a fresh install, Jobs is empty with a hint', async () => {
  await (await aNewPhone()).openApp();

  await tap('Jobs', 'tab');

  expect(screen.getByText(/A job holds the LMRA, photos and notes/)).toBeVisible();
});

test('a finished job moves to Done', async () => {
  await openJob();

  await tap('Finish job');
  await tap('Finish and create PDF');
  await tap('Back');
  await tap('Back');
  await tap('Done', 'radio');

  expect(screen.getByText(aJob().title)).toBeVisible();
});

test('a done job can be reopened', async () => {
  await openJob();
  await tap('Finish job');
  await tap('Finish and create PDF');
  await tap('Back');

  await tap('Reopen');
  await tap('Back');

  expect(screen.getByText(aJob().title)).toBeVisible();
});

test('notes outlive an app that is killed right after the last letter', async () => {
  const phone = await openJob();

  await fireEvent.changeText(screen.getByLabelText('Notes'), 'Flange 3 after the bre');
  await phone.restartApp();
  await goToJob();

  expect(screen.getByDisplayValue('Flange 3 after the bre')).toBeVisible();
});

test('notes that could not be saved are saved by Retry', async () => {
  const phone = await openJob();
  const allowWrites = failWrites(phone);
  await type('Notes', 'Oil is low');
  allowWrites();

  await tap('Retry');

  expect(await findJob(phone.databases.workDb, aJob().id)).toMatchObject({ notes: 'Oil is low' });
});

test('leaving notes that could not be saved takes a yes', async () => {
  const phone = await openJob();
  failWrites(phone);
  await type('Notes', 'Oil is low');
  phone.dialogs.userConfirms = false;

  await tap('Back');

  expect(screen.getByDisplayValue('Oil is low')).toBeVisible();
});

test('a job that is open twice shows the notes that were typed last', async () => {
  await openJob();
  await type('Notes', 'First');
  await tap(/^WEA 07/, 'link');
  await tap(/Flange bolt check/);
  await type('Notes', 'First and second');

  await tap('Back');
  await tap('Back');

  expect(screen.getByDisplayValue('First and second')).toBeVisible();
});

test('the state that the turbine was left in is saved', async () => {
  const phone = await openJob();
  await tap('Finish job');

  await tap('Limited', 'radio');
  await phone.restartApp();
  await goToJob();
  await tap('Finish job');

  expect(screen.getByRole('radio', { name: 'Limited' })).toBeChecked();
});

test('a turbine lists its own jobs and no others', async () => {
  const phone = await aPhoneWithJob({ job: { title: 'Job here' } });
  await storeWork(phone, { job: { id: 'other', title: 'Job elsewhere', turbine: PLANNED_VESTAS } });
  await phone.openApp();

  await openTurbine();

  expect(screen.getByText(/^Job /)).toHaveTextContent('Job here');
});

test.each([
  ['open', [`weather ${aTurbine().id}`]],
  ['done', []],
] as const)('for a job that is %s, the weather fetched ahead is %j', async (status, requests) => {
  const phone = await aPhoneWithJob({ job: { status } });

  await phone.openApp();

  expect(phone.server.requests).toEqual(requests);
});

describe('deleting a job', () => {
  test('asks first, and says what goes with it', async () => {
    const phone = await openJob({ photos: [{}, {}, {}], lmras: [anLmra()] });

    await tap('Delete job');

    expect(phone.dialogs.shown).toEqual([expect.stringContaining('3 photos, 1 LMRA and 0 PDFs')]);
  });

  test('takes it off the list', async () => {
    await openJob();

    await tap('Delete job');

    expect(screen.getByText('No jobs yet')).toBeVisible();
  });

  test('removes the files of its photos and PDFs', async () => {
    const phone = await openJob({ photos: [{}, {}, {}] });
    await tap('Create PDF');
    await tap('Back');

    await tap('Delete job');

    expect(phone.files.savedPaths).toEqual([]);
  });

  test('does nothing without a yes', async () => {
    const phone = await openJob({ photos: [{}] });
    phone.dialogs.userConfirms = false;

    await tap('Delete job');

    expect(phone.files.savedPaths).toHaveLength(1);
  });
});
