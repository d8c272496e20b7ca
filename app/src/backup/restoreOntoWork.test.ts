import {
  aFullStore,
  anEmptyStore,
  backUp,
  EVENING,
  everythingIn,
  restore,
  type Store,
} from '../../tests/fixtures/backup';
import { aJob } from '../../tests/fixtures/job';
import { anLmra, storeLmra } from '../../tests/fixtures/lmra';
import { MORNING } from '../../tests/fixtures/weather';
import { aWrench } from '../../tests/fixtures/wrench';
import { addJob, changeJob, findJob } from '../storage/work/jobs';
import { listLmras, submitLmra } from '../storage/work/lmras';
import { changePhoto, listPhotos } from '../storage/work/photos';
import { addReport, listReports } from '../storage/work/reports';
import { findSiteNotes, saveSiteNote } from '../storage/work/siteNotes';
import { listWrenches, saveWrench } from '../storage/work/wrenches';

const { id: jobId, turbine } = aJob();

let oldPhone: Store;

beforeEach(async () => {
  oldPhone = await aFullStore();
});

describe('on a new phone that is already in use', () => {
  let newPhone: Store;

  beforeEach(async () => {
    newPhone = await anEmptyStore();
  });

  test('a site note that was typed meanwhile joins those of the backup', async () => {
    await saveSiteNote(newPhone.workDb, {
      turbineId: turbine.id,
      field: 'towerId',
      text: 'V 1',
      updatedAt: EVENING.toISOString(),
    });

    await restore(newPhone, await backUp(oldPhone));

    expect(await findSiteNotes(newPhone.workDb, turbine.id)).toMatchObject({
      towerId: 'V 1',
      access: 'Gate',
    });
  });

  test('a wrench of the same name is kept beside the restored one', async () => {
    await saveWrench(newPhone.workDb, aWrench({ id: 'typed-again' }));

    await restore(newPhone, await backUp(oldPhone));

    expect(await listWrenches(newPhone.workDb)).toMatchObject([
      { name: 'HS 3' },
      { name: 'HS 3 (2)' },
    ]);
  });
});

test('work that was done after the backup stays as it is', async () => {
  const { workDb } = oldPhone;
  const updatedAt = EVENING.toISOString();
  const zip = await backUp(oldPhone);
  await changeJob(workDb, jobId, { notes: 'Rewritten' }, EVENING);
  await changePhoto(workDb, 'first', { caption: '' }, EVENING);
  await submitLmra(workDb, { ...anLmra(), id: 'from-the-draft' });
  await saveSiteNote(workDb, {
    turbineId: turbine.id,
    field: 'access',
    text: 'No gate',
    updatedAt,
  });
  await saveWrench(workDb, aWrench({ name: 'Renamed', updatedAt }));
  await addJob(workDb, aJob({ id: 'job-2' }));
  const before = await everythingIn(oldPhone);

  await restore(oldPhone, zip);

  expect(await everythingIn(oldPhone)).toEqual(before);
});

describe('on a second phone with the same job', () => {
  let secondPhone: Store;

  beforeEach(async () => {
    secondPhone = await aFullStore();
  });

  test('a later state of the job arrives, and keeps the notes of both', async () => {
    await changeJob(secondPhone.workDb, jobId, { notes: 'Flange 1\nLadder' }, MORNING);
    await changeJob(
      oldPhone.workDb,
      jobId,
      { notes: 'Flange 1\nFlange 2', status: 'done' },
      EVENING,
    );

    await restore(secondPhone, await backUp(oldPhone));

    expect(await findJob(secondPhone.workDb, jobId)).toMatchObject({
      status: 'done',
      notes: 'Flange 1\nFlange 2\n---\nLadder',
    });
  });

  test('a line is kept even if a later line contains it', async () => {
    await changeJob(secondPhone.workDb, jobId, { notes: 'oil leak' }, MORNING);
    await changeJob(oldPhone.workDb, jobId, { notes: 'no oil leak' }, EVENING);

    await restore(secondPhone, await backUp(oldPhone));

    expect(await findJob(secondPhone.workDb, jobId)).toMatchObject({
      notes: 'no oil leak\n---\noil leak',
    });
  });

  test('a later state does not clear a finding that only this phone has', async () => {
    await changePhoto(secondPhone.workDb, 'first', { finding: 'major' }, MORNING);
    await changePhoto(oldPhone.workDb, 'first', { caption: 'Crack' }, EVENING);

    await restore(secondPhone, await backUp(oldPhone));

    expect(await listPhotos(secondPhone.workDb, jobId)).toMatchObject([{}, { finding: 'major' }]);
  });

  test('each field of a job keeps its own latest value', async () => {
    await changeJob(oldPhone.workDb, jobId, { stateLeft: 'running' }, MORNING);
    await changeJob(
      secondPhone.workDb,
      jobId,
      { stateLeft: 'stopped' },
      new Date('2027-01-07T12:00:00Z'),
    );
    await changeJob(oldPhone.workDb, jobId, { customer: 'Nordwind' }, EVENING);

    await restore(secondPhone, await backUp(oldPhone));

    expect(await findJob(secondPhone.workDb, jobId)).toMatchObject({
      stateLeft: 'stopped',
      customer: 'Nordwind',
    });
  });

  test('a later caption arrives', async () => {
    await changePhoto(oldPhone.workDb, 'first', { caption: 'Crack' }, EVENING);

    await restore(secondPhone, await backUp(oldPhone));

    expect(await listPhotos(secondPhone.workDb, jobId)).toMatchObject([
      { caption: 'second' },
      { caption: 'Crack' },
    ]);
  });

  test('an earlier LMRA does not become the latest', async () => {
    await storeLmra(oldPhone.workDb, {
      ...anLmra(),
      id: 'noon',
      submittedAt: '2027-01-07T12:00:00.000Z',
    });
    await storeLmra(secondPhone.workDb, {
      ...anLmra(),
      id: 'evening',
      submittedAt: EVENING.toISOString(),
    });

    await restore(secondPhone, await backUp(oldPhone));

    expect(await listLmras(secondPhone.workDb, jobId)).toMatchObject([
      { id: 'morning' },
      { id: 'noon' },
      { id: 'evening' },
    ]);
  });

  test('two PDFs of one name are both kept', async () => {
    const createdAt = EVENING.toISOString();
    await addReport(
      oldPhone,
      { job: aJob(), id: 'theirs', createdAt },
      oldPhone.files.writeTemporary('theirs'),
    );
    await addReport(
      secondPhone,
      { job: aJob(), id: 'own', createdAt },
      secondPhone.files.writeTemporary('own'),
    );

    await restore(secondPhone, await backUp(oldPhone));

    const { workDb, files } = secondPhone;
    const contents = (await listReports(workDb, jobId)).map(({ filePath }) =>
      String(files.read(files.uriOf(filePath))),
    );
    expect(contents.sort()).toEqual(['a pdf', 'own', 'theirs']);
  });
});
