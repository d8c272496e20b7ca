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
import { aForm, anLmra, storeLmra } from '../../tests/fixtures/lmra';
import { MORNING } from '../../tests/fixtures/weather';
import { aWrench } from '../../tests/fixtures/wrench';
import { addJob, changeJob } from '../storage/work/jobs';
import { discardLmraDraft, findLmraDraft, saveLmraDraft } from '../storage/work/lmraDrafts';
import { listLmras, submitLmra } from '../storage/work/lmras';
import { pendingPhotosOf, addPendingPhoto } from '../storage/work/pendingPhotos';
import { changePhoto } from '../storage/work/photos';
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

  test('a wrench that was typed in again is not doubled', async () => {
    await saveWrench(newPhone.workDb, aWrench({ id: 'typed-again' }));

    await restore(newPhone, await backUp(oldPhone));

    expect(await listWrenches(newPhone.workDb)).toMatchObject([{ name: 'HS 3' }]);
  });
});

test('work that was done after the backup stays as it is', async () => {
  const { workDb } = oldPhone;
  const updatedAt = EVENING.toISOString();
  const zip = await backUp(oldPhone);
  await changeJob(workDb, jobId, { notes: 'Rewritten' }, EVENING);
  await changePhoto(workDb, 'first', { caption: 'Crack' });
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

  test('a draft arrives on a job that the phone has', async () => {
    await discardLmraDraft(secondPhone.workDb, jobId);

    await restore(secondPhone, await backUp(oldPhone));

    expect(await findLmraDraft(secondPhone.workDb, jobId)).toMatchObject({ form: aForm() });
  });

  test('a draft with a No arrives although this phone has since locked a go', async () => {
    const form = aForm({ answers: { wind: 'no' } });
    await saveLmraDraft(oldPhone.workDb, jobId, { form, touchedAt: MORNING.toISOString() });
    await submitLmra(secondPhone.workDb, anLmra());

    await restore(secondPhone, await backUp(oldPhone));

    expect(await findLmraDraft(secondPhone.workDb, jobId)).toMatchObject({ form });
  });

  test('a pending photo arrives on a job that the phone has', async () => {
    const { files } = oldPhone;
    const photo = { uri: files.writeTemporary('blade'), takenAt: null, position: null };
    await addPendingPhoto({ files, newId: () => 'blade' }, jobId, photo);

    await restore(secondPhone, await backUp(oldPhone));

    expect(await pendingPhotosOf(secondPhone.files, jobId)).toHaveLength(2);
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
