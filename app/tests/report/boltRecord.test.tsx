import { screen } from '@testing-library/react-native';

import { listEarlierJoints } from '../../src/storage/work/earlierJoints';
import { saveSheetEntry } from '../../src/storage/work/serviceSheets';
import type { Job } from '../../src/types/job';
import { aBoltEntry } from '../fixtures/boltEntry';
import { aJob } from '../fixtures/job';
import { aTurbine } from '../fixtures/turbine';
import { aWrench } from '../fixtures/wrench';
import { goToBolts, openBolts, savedJoints } from '../phone/bolts';
import { tap, type } from '../phone/user';
import { aPhoneWithJob, storeWork } from '../phone/work';

const RECALIBRATED = aWrench({
  chart: [
    { pressure: 300, torque: 2000 },
    { pressure: 400, torque: 3000 },
  ],
});

async function openJoint(entry = aBoltEntry(), wrenches = [aWrench()]) {
  const phone = await openBolts([entry], wrenches);
  await tap(/^Tower flange 2/);

  return phone;
}

test('a joint is saved as it is typed, with the pressure of its wrench', async () => {
  const phone = await openBolts();
  await tap('Add joint');

  await type('Joint', 'Tower flange 2');
  await type('Size', 'M36');
  await type('Grade', '10.9');
  await tap('Tool · Choose');
  await tap('HS 3', 'radio');
  await type('Target torque', '2800');
  await type('Bolts', '96');
  await type('Checked', '96');
  await type('Moved (no.)', '41 42');

  const joints = await savedJoints(phone);
  expect(joints).toEqual([aBoltEntry({ id: joints[0]?.id, movedBolts: [41, 42] })]);
});

test('a torque beyond the chart takes the pressure away', async () => {
  const phone = await openJoint();

  await type('Target torque', '3200');

  expect(screen.getByText('This wrench’s chart covers only 2310 to 3090 Nm.')).toBeVisible();
  expect(await savedJoints(phone)).toMatchObject([{ targetTorqueNm: 3200, pressure: null }]);
});

test('an entry keeps its pressure when its wrench is deleted', async () => {
  await openJoint(aBoltEntry(), []);

  expect(screen.getByLabelText('Set pump to: 363 bar')).toBeVisible();
});

test('an edited entry keeps its pressure although the chart has changed', async () => {
  const phone = await openJoint(aBoltEntry(), [RECALIBRATED]);

  await type('Checked', '10');

  expect(await savedJoints(phone)).toEqual([aBoltEntry({ checkedCount: 10 })]);
});

test('an entry offers the changed chart of its wrench', async () => {
  await openJoint(aBoltEntry(), [RECALIBRATED]);

  await tap('Use today’s values');

  expect(screen.getByLabelText('Set pump to: 380 bar')).toBeVisible();
});

test('a calibration that ended before the job’s day is pointed out', async () => {
  await openJoint(aBoltEntry({ calibratedUntil: '2027-01-06' }));

  expect(screen.getByText(/^Calibration expired on/)).toBeVisible();
});

test.each([
  ['Checked', '97', 'More are checked than the joint has (96).'],
  ['Moved (no.)', '130', 'There is no bolt 130. The numbers run from 1 to 96.'],
])('%s %s gets a message and loses nothing', async (field, text, message) => {
  const phone = await openJoint(aBoltEntry({ movedBolts: [41] }));
  await type(field, text);

  await tap('Done');

  expect(screen.getByText(message)).toBeVisible();
  expect(await savedJoints(phone)).toEqual([aBoltEntry({ movedBolts: [41] })]);
});

test('a moved bolt offers a finding that names it', async () => {
  await openJoint(aBoltEntry({ movedBolts: [41] }));

  await tap('Record as a finding');

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Tower flange 2: Bolt 41 moved');
});

test('a joint whose finding was reworded offers no second one', async () => {
  await openJoint(aBoltEntry({ movedBolts: [41] }));
  await tap('Record as a finding');
  await type('Description', 'Retightened');
  await tap('Done');

  await tap('Open the finding');

  expect(screen.getByLabelText('Description')).toHaveDisplayValue('Retightened');
});

test('Next joint opens the following joint of the list', async () => {
  await openBolts([aBoltEntry(), aBoltEntry({ id: 'joint-2', joint: 'Yaw bearing' })]);
  await tap(/^Tower flange 2/);

  await tap(/^Next/);

  expect(screen.getByLabelText('Joint')).toHaveDisplayValue('Yaw bearing');
});

test('a new joint that has only the last one’s tool leaves no entry', async () => {
  const phone = await openJoint();
  await tap(/^Next/);
  await tap('Tool · HS 3');

  await tap('Done');

  expect(await savedJoints(phone)).toEqual([aBoltEntry()]);
});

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
