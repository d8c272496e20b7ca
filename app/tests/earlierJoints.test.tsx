import { screen } from '@testing-library/react-native';

import { aBoltEntry } from './fixtures/boltEntry';
import { aJob } from './fixtures/job';
import { aTurbine } from './fixtures/turbine';
import { goToBolts } from './phone/bolts';
import { tap } from './phone/user';
import { aPhoneWithJob, storeWork } from './phone/work';
import { listEarlierJoints } from '../src/storage/work/earlierJoints';
import { saveSheetEntry } from '../src/storage/work/serviceSheets';
import type { Job } from '../src/types/job';

const NEIGHBOUR = aTurbine({ id: 'SEE900000000099' });

async function aPhoneWithJointsIn(jobs: Partial<Job>[]) {
  const phone = await aPhoneWithJob();

  for (const [index, job] of jobs.entries()) {
    const id = `other-${index}`;
    await storeWork(phone, {
      job: { id, title: 'Other', date: '2026-01-07', status: 'done', ...job },
    });
    await saveSheetEntry(phone.databases.workDb, id, 'bolts', aBoltEntry({ movedBolts: [41] }));
  }

  return phone;
}

async function offersFrom(jobs: Partial<Job>[], job = aJob()) {
  const phone = await aPhoneWithJointsIn(jobs);

  return listEarlierJoints(phone.databases.workDb, job, job.date);
}

test('a job takes the joints of the last job without their results', async () => {
  const phone = await aPhoneWithJointsIn([{}]);
  await phone.openApp();
  await goToBolts();

  await tap(/^Take joints from this turbine/);

  expect(screen.getByText('1 joint · 1 not checked')).toBeVisible();
});

test('the last job at the turbine is offered before the last at its type', async () => {
  const offers = await offersFrom([
    { date: '2025-01-07' },
    { date: '2026-01-07' },
    { date: '2027-01-06', turbine: NEIGHBOUR },
  ]);

  expect(offers).toMatchObject([
    { source: 'turbine', date: '2026-01-07' },
    { source: 'type', date: '2027-01-06' },
  ]);
});

test('a job that is still to come offers nothing', async () => {
  expect(await offersFrom([{ date: '2027-02-01' }])).toEqual([]);
});

test('a turbine of another type offers nothing', async () => {
  expect(await offersFrom([{ turbine: { ...NEIGHBOUR, model: 'X-1' } }])).toEqual([]);
});

test('two turbines without a model are not of one type', async () => {
  const job = aJob({ turbine: aTurbine({ model: null }) });

  expect(await offersFrom([{ turbine: { ...NEIGHBOUR, model: null } }], job)).toEqual([]);
});
