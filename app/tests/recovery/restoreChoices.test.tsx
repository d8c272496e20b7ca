import { screen } from '@testing-library/react-native';

import { findJob } from '../../src/storage/work/jobs';
import { findSiteNotes, saveSiteNote } from '../../src/storage/work/siteNotes';
import { listWrenches, saveWrench } from '../../src/storage/work/wrenches';
import type { Job } from '../../src/types/job';
import type { SiteNoteField } from '../../src/types/siteNotes';
import { anEmptyStore, backUp, EVENING } from '../fixtures/backup';
import { aJob } from '../fixtures/job';
import { MORNING } from '../fixtures/weather';
import { aWrench } from '../fixtures/wrench';
import { aPhone } from '../phone/TestPhone';
import { anotherPhoneWithJob, openOffer, restoreAndGoToJobs } from '../phone/twoPhones';
import { tap } from '../phone/user';
import { aPhoneWithJob, goToJob } from '../phone/work';

/** Opens the preview of a restore, and returns a function that reads the job from the phone. */
async function compareJobs(onPhone: Partial<Job>, inFile: Partial<Job>) {
  const phone = await aPhoneWithJob({ job: onPhone });
  await openOffer(phone, await backUp(await anotherPhoneWithJob(inFile)));

  return () => findJob(phone.databases.workDb, aJob().id);
}

async function compareSiteNotes(field: SiteNoteField, onPhone: string, inFile: string) {
  const phone = await aPhone();
  const other = await anEmptyStore();
  const { workDb } = phone.databases;
  const note = { turbineId: aJob().turbine.id, field };
  await saveSiteNote(other.workDb, { ...note, text: inFile, updatedAt: MORNING.toISOString() });
  await saveSiteNote(workDb, { ...note, text: onPhone, updatedAt: EVENING.toISOString() });
  await openOffer(phone, await backUp(other));

  return async () => (await findSiteNotes(workDb, note.turbineId))[field];
}

test('an order number arrives without undoing a new title and customer', async () => {
  const readJob = await compareJobs(
    { title: 'Gearbox', customer: 'Nordwind' },
    { orderNumber: 'A-7' },
  );

  await tap('On this phone · Gearbox', 'radio');
  await tap('Restore');

  expect(await readJob()).toMatchObject({
    title: 'Gearbox',
    customer: 'Nordwind',
    orderNumber: 'A-7',
  });
});

test('an empty field is filled without a question', async () => {
  const readJob = await compareJobs({}, { notes: 'Bolt 14 cracked' });

  await tap('Restore');

  expect(await readJob()).toMatchObject({ notes: 'Bolt 14 cracked' });
});

test('an older note can be kept beside a later one', async () => {
  await compareJobs(
    { notes: 'Lunch', updatedAt: EVENING.toISOString() },
    { notes: 'Bolt 14 cracked' },
  );

  await tap('Keep both', 'radio');
  await restoreAndGoToJobs();
  await goToJob();

  expect(screen.getByLabelText('Notes')).toHaveDisplayValue('Lunch\n\nBolt 14 cracked');
});

describe('with three differences', () => {
  const onPhone = { date: '2027-01-12', orderNumber: 'A-1', notes: 'Lunch' };
  const inFile = { date: '2027-01-13', orderNumber: 'A-2', notes: 'Bolt' };
  let readJob: () => Promise<Job | null>;

  beforeEach(async () => {
    readJob = await compareJobs(onPhone, inFile);
  });

  test('nothing is preselected', () => {
    expect(screen.getAllByRole('radio', { checked: false })).toHaveLength(8);
  });

  test('the restore waits for the date after both texts were kept', async () => {
    await tap('Keep both wherever possible');

    expect(screen.getByRole('button', { name: '1 difference still open' })).toBeDisabled();
  });

  test('one tap keeps all of this phone’s values', async () => {
    await tap('All from this phone');
    await tap('Restore');

    expect(await readJob()).toMatchObject(onPhone);
  });

  test('a single choice can follow the choice for all', async () => {
    await tap('All from the file');
    await tap('On this phone · Lunch', 'radio');
    await tap('Restore');

    expect(await readJob()).toMatchObject({ ...inFile, notes: 'Lunch' });
  });
});

test('a corrected access replaces the wrong one whole', async () => {
  const readNote = await compareSiteNotes('access', 'Second track left', 'Second track right');

  await tap('In the file · Second track right', 'radio');
  await tap('Restore');

  expect(await readNote()).toBe('Second track right');
});

test('an older gate code can be kept beside a later access', async () => {
  const readNote = await compareSiteNotes('access', 'Muddy', 'Gate 4711');

  await tap('Keep both', 'radio');
  await tap('Restore');

  expect(await readNote()).toBe('Muddy\n\nGate 4711');
});

test('two numbers of the control room cannot both be kept', async () => {
  await compareSiteNotes('controlRoom', '040 111111', '040 222222');

  expect(screen.getAllByRole('radio')).toHaveLength(2);
});

test('a site note that differs names its turbine', async () => {
  await compareSiteNotes('towerId', 'V 1', 'V 2');

  expect(screen.getByLabelText(/^Tower ID · WEA 07/)).toBeVisible();
});

test.each([
  ['saved unchanged', aWrench().id],
  ['typed in again', 'another-id'],
])('a recalibrated chart can be kept against a wrench that was later %s', async (_how, id) => {
  const chart = [
    { pressure: 300, torque: 2250 },
    { pressure: 400, torque: 3010 },
  ];
  const phone = await aPhone();
  const other = await anEmptyStore();
  await saveWrench(phone.databases.workDb, aWrench({ chart }));
  await saveWrench(other.workDb, aWrench({ id, updatedAt: EVENING.toISOString() }));
  await openOffer(phone, await backUp(other));

  await tap(/^On this phone · 300\sbar\s=\s2250\sNm/, 'radio');
  await tap('Restore');

  expect(await listWrenches(phone.databases.workDb)).toMatchObject([{ chart }]);
});
