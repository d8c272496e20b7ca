import { screen } from '@testing-library/react-native';

import { readAllWork } from '../../src/storage/work/allWork';
import type { Job } from '../../src/types/job';
import { aTurbine } from '../fixtures/turbine';
import { aPhone, openApp, type TestPhone } from '../phone/TestPhone';
import { tap, tapTwice, type } from '../phone/user';
import { failWrites, storeWork } from '../phone/work';

const TURBINES = ['Nordfeld', 'Eichow', 'Sonnenhang', 'Deichblick'].flatMap((farm, index) =>
  [1, 2, 3, 4, 5, 6, 7].map((number) =>
    aTurbine({
      id: `SEE9000000000${index}${number}`,
      name: `WEA 0${number}`,
      windFarm: `Windpark ${farm}`,
    }),
  ),
);

async function pickTurbine(farm: string, name = 'WEA 01'): Promise<void> {
  await type('Search turbines', `${farm} ${name}`);
  await tap(new RegExp(`^${name} `));
}

/** The phone has the given jobs, which are at Nordfeld unless they say otherwise. */
async function openFormAtNordfeld(...jobs: Partial<Job>[]): Promise<TestPhone> {
  const phone = await aPhone(TURBINES);
  for (const job of jobs) await storeWork(phone, { job });
  await phone.openApp();
  await tap('Jobs', 'tab');
  await tap('New job');
  await pickTurbine('Nordfeld', 'WEA 02');

  return phone;
}

async function changeFarm(): Promise<void> {
  await tap(/Change turbine/);
  await pickTurbine('Eichow');
}

async function savedJobs({ databases, files }: TestPhone): Promise<Job[]> {
  return (await readAllWork(databases.workDb, files)).jobs;
}

test('the form offers the three turbines that follow in the farm', async () => {
  await openFormAtNordfeld();

  expect(screen.getAllByRole('checkbox')).toHaveLength(3);
  expect(screen.getAllByRole('checkbox', { name: /WEA 0[345]/ })).toHaveLength(3);
});

test('a double tap creates one job for each ticked turbine', async () => {
  const phone = await openFormAtNordfeld();
  await tap('Show all 6');
  await tap(/WEA 01/, 'checkbox');
  await tap(/WEA 07/, 'checkbox');
  await type('Title', 'Annual service');

  await tapTwice('Create 3 jobs');

  const names = (await savedJobs(phone)).map(({ turbine }) => turbine.name);
  expect(names.sort()).toEqual(['WEA 01', 'WEA 02', 'WEA 07']);
  expect(screen.getByText('3 jobs created')).toBeVisible();
});

test('jobs that could not be saved are created by the next try', async () => {
  const phone = await openFormAtNordfeld();
  await tap(/WEA 03/, 'checkbox');
  await type('Title', 'Annual service');
  const makeRoom = failWrites(phone);
  await tap('Create 2 jobs');

  makeRoom();
  await tap('Create 2 jobs');

  expect(await savedJobs(phone)).toHaveLength(2);
});

test('a storm at a ticked turbine leaves no window', async () => {
  const phone = await openFormAtNordfeld();
  phone.server.weather = { always: { gustHubMs: 20 } };

  await tap(/WEA 03/, 'checkbox');

  expect(screen.getByText(/No window.*Tower and nacelle/)).toBeVisible();
});

test('ticks do not follow into another farm', async () => {
  await openFormAtNordfeld();
  await tap(/WEA 03/, 'checkbox');

  await changeFarm();

  expect(screen.getByRole('button', { name: 'Create job' })).toBeVisible();
});

describe('the customer of the last job at the farm', () => {
  test('is filled in, and says where it is from', async () => {
    await openFormAtNordfeld({ customer: 'Nordwind' });

    expect(screen.getByLabelText('Customer')).toHaveDisplayValue('Nordwind');
    expect(screen.getByText('As last time in this farm')).toBeVisible();
  });

  test('is cleared with one tap', async () => {
    await openFormAtNordfeld({ customer: 'Nordwind' });

    await tap('Clear the suggestion');

    expect(screen.getByLabelText('Customer')).toHaveDisplayValue('');
  });

  test('does not follow into another farm', async () => {
    await openFormAtNordfeld({ customer: 'Nordwind' });

    await changeFarm();

    expect(screen.getByLabelText('Customer')).toHaveDisplayValue('');
  });

  test('does not replace a typed customer', async () => {
    await openFormAtNordfeld({ customer: 'Nordwind' });
    await type('Customer', 'Südwind');

    await tap(/Change turbine/);
    await pickTurbine('Nordfeld');

    expect(screen.getByLabelText('Customer')).toHaveDisplayValue('Südwind');
  });

  test('stays when the last job, at another farm, is copied', async () => {
    const turbine = aTurbine({ id: 'SEE900000000011', windFarm: 'Windpark Eichow' });
    const last = {
      id: 'job-2',
      turbine,
      customer: 'Südwind',
      createdAt: '2027-01-08T06:00:00.000Z',
    };
    await openFormAtNordfeld({ customer: 'Nordwind' }, last);

    await tap(/^Like the last job/);

    expect(screen.getByLabelText('Customer')).toHaveDisplayValue('Nordwind');
  });

  test('is no change that leaving asks about', async () => {
    const phone = await openFormAtNordfeld({ customer: 'Nordwind' });

    await tap('Back');

    expect(phone.dialogs.shown).toEqual([]);
  });
});

test('a new user plans 14 jobs in 4 farms on 4 days with at most 50 taps', async () => {
  const phone = await openApp(TURBINES);
  const week = { Nordfeld: [2, 3, 4], Eichow: [2, 3, 4], Sonnenhang: [2, 3], Deichblick: [2, 3] };
  const countedTap = jest.fn(tap);
  const countedType = jest.fn(type);

  await countedTap('Jobs', 'tab');
  for (const [day, [farm, others]] of Object.entries(week).entries()) {
    await countedTap('New job');
    await countedType('Search turbines', `${farm} WEA 01`);
    await countedTap(/^WEA 01 /);
    for (const number of others) await countedTap(new RegExp(`WEA 0${number}`), 'checkbox');
    if (day === 0) {
      await countedType('Title', 'Annual service');
      await countedTap('Tower and nacelle', 'radio');
    } else {
      await countedTap(/^Like the last job/);
    }
    for (let step = 0; step < day; step++) await countedTap('Next day');
    await countedType('Customer', `${farm} GmbH`);
    await countedType('Order number', `A-${day}`);
    await countedTap(`Create ${others.length + 1} jobs`);
  }

  // Typing counts as the tap into its field.
  const tapCount = countedTap.mock.calls.length + countedType.mock.calls.length;
  expect(await savedJobs(phone)).toHaveLength(14);
  expect(tapCount).toBeLessThanOrEqual(50);
});
