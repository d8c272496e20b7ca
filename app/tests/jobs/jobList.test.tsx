import { screen } from '@testing-library/react-native';

import { texts } from '../../src/i18n/texts';
import { dayAfter } from '../../src/rules/berlin';
import type { Job } from '../../src/types/job';
import { anLmra } from '../fixtures/lmra';
import { answerYes, startLmra } from '../phone/crew';
import { aPhone } from '../phone/TestPhone';
import { openTurbine, scrollListTo, tap, type } from '../phone/user';
import { aPhoneWithJob, goToJob, openJob, storeWork } from '../phone/work';

const SIXTY_DONE = Array.from({ length: 60 }, (_, day): Partial<Job> => ({
  title: `Day ${day}`,
  date: dayAfter('2026-01-01', day),
  status: 'done',
}));

async function openJobs(...jobs: Partial<Job>[]): Promise<void> {
  const phone = await aPhone();
  phone.billing.setStatus('active');
  for (const [index, job] of jobs.entries())
    await storeWork(phone, { job: { id: `job-${index}`, ...job } });
  await phone.openApp();
  await tap('Jobs', 'tab');
}

async function searchJobs(text: string): Promise<void> {
  await tap('Search jobs');
  await type('Search jobs', text);
}

test('open jobs come by day', async () => {
  await openJobs({ date: '2027-01-11' }, { date: '2027-01-08' }, {}, { date: '2027-01-04' });

  const days = screen
    .getAllByText(/^(Overdue|Today|Tomorrow|Mon,? 11 Jan)$/)
    .map(({ children }) => children[0]);
  expect(days).toEqual(['Overdue', 'Today', 'Tomorrow', expect.stringContaining('11 Jan')]);
});

test('a row names the job, its turbine and order, and the activity of its window', async () => {
  await openJobs({ customer: 'Nordwind', orderNumber: 'A-142' });

  expect(
    screen.getByRole('button', {
      name: /Flange bolt check WEA 07 Nordwind · A-142 .*Tower and nacelle, 12/,
    }),
  ).toBeVisible();
});

test('the row of a job on a locked day shows no window', async () => {
  const phone = await aPhoneWithJob({ job: { date: '2027-01-13' } });
  phone.billing.setStatus('expired');
  await phone.openApp();

  await tap('Jobs', 'tab');

  expect(screen.getByTestId('job-status')).toHaveTextContent(texts.en.windows.noPlan.locked, {
    exact: false,
  });
});

test('a row shows today’s stop', async () => {
  await openJob({ lmras: [anLmra(), anLmra({ answers: { ice: 'no' } })] });

  await tap('Back');

  expect(screen.getByText('Do not start work · LMRA 06:00')).toBeVisible();
});

test('a row shows how far a draft has come', async () => {
  await openJob();
  await startLmra();
  await answerYes(2);

  await tap('Back');
  await tap('Back');

  expect(screen.getByText('LMRA started · 2 of 16')).toBeVisible();
});

test('a done job’s row says how the turbine was left', async () => {
  await openJobs({ status: 'done', stateLeft: 'stopped' });

  await tap('Done', 'radio');

  expect(screen.getByText(/^Left stopped/)).toBeVisible();
});

test('a search from Open finds a done job', async () => {
  await openJobs({ title: 'Job A' }, { title: 'Job B', customer: 'Müller', status: 'done' });

  await searchJobs('mueller');

  expect(screen.getByText(/^Job /)).toHaveTextContent('Job B');
});

test('a search without a match says what can be searched', async () => {
  await openJobs({});

  await searchJobs('Eichow');

  expect(screen.getByText(/^Search by title, turbine/)).toBeVisible();
});

test('ending the search brings the list back', async () => {
  await openJobs({});
  await searchJobs('Eichow');

  await tap('End search');

  expect(screen.getByText('Flange bolt check')).toBeVisible();
});

test('a job that is made from Turbine is not hidden by Done or an old search', async () => {
  await openJobs({ status: 'done' });
  await tap('Done', 'radio');
  await searchJobs('flange');
  await openTurbine();
  await tap('New job');
  await type('Title', 'Annual service');

  await tap('Create job');
  await tap('Back');
  await tap('Back');
  await tap('Jobs', 'tab');

  expect(screen.getByText('Annual service')).toBeVisible();
});

test('while selecting, a tap ticks a job', async () => {
  await openJobs({ title: 'Job A' }, { title: 'Job B' });
  await tap('Select');

  await tap(/Job B/, 'checkbox');

  expect(screen.getByRole('checkbox', { checked: true })).toHaveTextContent(/Job B/);
});

test('the tab bar comes back after Send PDFs', async () => {
  await openJobs({});
  await tap('Select');
  await tap(/Flange bolt check/, 'checkbox');

  await tap('Send PDFs');

  expect(screen.getByRole('tab', { name: 'Jobs' })).toBeVisible();
});

test('Cancel drops the ticks', async () => {
  await openJobs({});
  await tap('Select');
  await tap(/Select all/, 'checkbox');

  await tap('Cancel');
  await tap('Select');

  expect(screen.getByText('0 selected')).toBeVisible();
});

test('Select all ticks every match of the search, also those that are not loaded', async () => {
  await openJobs({}, ...SIXTY_DONE);
  await searchJobs('day');
  await tap('Select');

  await tap(/Select all/, 'checkbox');

  expect(screen.getByText('60 selected')).toBeVisible();
});

test('scrolling through Done leads to the oldest job', async () => {
  await openJobs(...SIXTY_DONE);
  await tap('Done', 'radio');

  for (let y = 750; y <= 11_250; y += 750) await scrollListTo(y);

  expect(screen.getByText('Day 0')).toBeVisible();
});

describe('a job that has been handed over', () => {
  beforeEach(async () => {
    await openJobs({});
    await tap('Select');
    await tap(/Select all/, 'checkbox');
    await tap('Hand over');
    await tap('Share file');
  });

  test('says so in its row', () => {
    expect(screen.getByTestId('job-status')).toHaveTextContent(/Handed over on Thu.* 7 Jan/);
  });

  test('loses its mark with "Back with me"', async () => {
    await goToJob();

    await tap('Back with me');
    await tap('Back');

    expect(screen.getByTestId('job-status')).not.toHaveTextContent(/Handed over/);
  });
});
