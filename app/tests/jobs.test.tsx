import { fireEvent, screen } from '@testing-library/react-native';

import { aJob } from './fixtures/job';
import { anLmra } from './fixtures/lmra';
import { aTurbine, PLANNED_VESTAS } from './fixtures/turbine';
import { aNewPhone, aPhone } from './phone/TestPhone';
import { openTurbine, settle, tap, type } from './phone/user';
import { aPhoneWithJob, failWrites, goToJob, openJob, storeWork } from './phone/work';
import { dayAfter } from '../src/rules/berlin';
import { findJob } from '../src/storage/work/jobs';

test('after a fresh install, Jobs is empty with a hint', async () => {
  await (await aNewPhone()).openApp();

  await tap('Jobs', 'tab');

  expect(screen.getByText(/A job holds the LMRA, photos and notes/)).toBeVisible();
});

test('open jobs come before done ones, and the newest first', async () => {
  const phone = await aPhoneWithJob({
    job: { title: 'Job C', date: '2027-01-09', status: 'done' },
  });
  await storeWork(phone, { job: { id: 'b', title: 'Job B', date: '2027-01-04' } });
  await storeWork(phone, { job: { id: 'a', title: 'Job A', date: '2027-01-08' } });
  await phone.openApp();

  await tap('Jobs', 'tab');

  const shown = screen.getAllByText(/^(Job |Open|Done)/).map(({ children }) => children[0]);
  expect(shown).toEqual(['Open · 2', 'Job A', 'Job B', 'Done · 1', 'Job C']);
});

test('the list shows a job’s photo count and its latest LMRA', async () => {
  await openJob({ photos: [{}, {}], lmras: [anLmra(), anLmra({ answers: { ice: 'no' } })] });

  await tap('Back');

  expect(
    screen.getByRole('button', {
      name: /2 photos.*Do not start work.*Tower and nacelle · Today 06:00/,
    }),
  ).toBeVisible();
});

test('a job that is marked as done moves to Done', async () => {
  await openJob();

  await tap('Mark as done');
  await tap('Back');

  expect(screen.getByText('Done · 1')).toBeVisible();
});

test('a done job can be reopened', async () => {
  await openJob({ job: { status: 'done' } });

  await tap('Reopen');
  await tap('Back');

  expect(screen.getByText('Open · 1')).toBeVisible();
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

  await tap('Limited', 'radio');
  await phone.restartApp();
  await goToJob();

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

describe('with more jobs than the list reads at first', () => {
  async function openSixtyJobs(): Promise<void> {
    const phone = await aPhone();
    for (let day = 0; day < 60; day++) {
      await storeWork(phone, {
        job: { id: `${day}`, title: `Day ${day}`, date: dayAfter('2026-01-01', day) },
      });
    }
    await phone.openApp();
    await tap('Jobs', 'tab');
  }

  test('the heading counts them all', async () => {
    await openSixtyJobs();

    expect(screen.getByText('Open · 60')).toBeVisible();
  });

  test('scrolling leads to the oldest', async () => {
    await openSixtyJobs();

    for (let y = 500; y <= 5500; y += 500) {
      const [row] = screen.getAllByText(/^Day/);
      if (row) await fireEvent.scroll(row, { nativeEvent: { contentOffset: { x: 0, y } } });
      await settle();
    }

    expect(screen.getByText('Day 0')).toBeVisible();
  });
});
