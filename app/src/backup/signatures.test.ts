import {
  aFullStore,
  anEmptyStore,
  backUp,
  EVENING,
  restore,
  restoreChoosing,
  type Store,
} from '../../tests/fixtures/backup';
import { aBoltEntry } from '../../tests/fixtures/boltEntry';
import { aFindingInput } from '../../tests/fixtures/findingInput';
import { handOver } from '../../tests/fixtures/handOver';
import { aJob, aPhoto } from '../../tests/fixtures/job';
import { aPart } from '../../tests/fixtures/part';
import { signJob } from '../../tests/fixtures/signature';
import { aTimeEntry } from '../../tests/fixtures/timeEntry';
import { validSignatures } from '../rules/signatures';
import {
  deleteFinding,
  saveFinding,
  setFindingState,
} from '../storage/work/findings/changeFindings';
import { addJob, changeJob, deleteJob, readWholeJob, type JobChange } from '../storage/work/jobs';
import { addPhoto } from '../storage/work/photos';
import { saveSheetEntry } from '../storage/work/serviceSheets';
import { listSignatures } from '../storage/work/signatures';

const { id } = aJob();
const NAME = 'Jana Brandt';
let phone: Store;

beforeEach(async () => {
  phone = await aFullStore();
  await signJob(phone.workDb, { name: NAME });
});

async function validNames({ workDb }: Store): Promise<string[]> {
  return validSignatures(await readWholeJob(workDb, id)).map(({ name }) => name);
}

describe('a signature is outdated after', () => {
  test.each<JobChange>([
    { title: 'Oil change' },
    { taskType: 'repair' },
    { activity: 'roof' },
    { liftLimitMs: 9 },
    { date: '2027-01-09' },
    { customer: 'Other GmbH' },
    { orderNumber: 'A-2' },
    { stateLeft: 'running' },
    { notes: '' },
  ])('the change %j', async (change) => {
    await changeJob(phone.workDb, id, change, EVENING);

    expect(await validNames(phone)).toEqual([]);
  });

  test.each<[string, (store: Store) => Promise<void>]>([
    [
      'a new time entry',
      ({ workDb }) => saveSheetEntry(workDb, id, 'times', aTimeEntry({ id: 'late' })),
    ],
    ['a new part', ({ workDb }) => saveSheetEntry(workDb, id, 'parts', aPart({ id: 'late' }))],
    [
      'a new joint',
      ({ workDb }) => saveSheetEntry(workDb, id, 'bolts', aBoltEntry({ id: 'late' })),
    ],
    [
      'a changed finding',
      ({ workDb }) => saveFinding(workDb, id, aFindingInput({ severity: 'major' }), EVENING),
    ],
    [
      'a fix in this job',
      ({ workDb }) => setFindingState(workDb, id, { id: 'noise', state: 'fixed' }, EVENING),
    ],
    ['a deleted finding', ({ workDb }) => deleteFinding(workDb, id, 'noise')],
  ])('%s', async (_name, change) => {
    await change(phone);

    expect(await validNames(phone)).toEqual([]);
  });

  test('a restore that fills an empty field without asking', async () => {
    const colleague = await aFullStore();
    await changeJob(colleague.workDb, id, { stateLeft: 'running' }, EVENING);

    await restore(phone, await handOver(colleague));

    expect(await validNames(phone)).toEqual([]);
  });
});

describe('a signature is valid after', () => {
  test('a change that is taken back', async () => {
    await changeJob(phone.workDb, id, { stateLeft: 'running' }, EVENING);
    await changeJob(phone.workDb, id, { stateLeft: null }, EVENING);

    expect(await validNames(phone)).toEqual([NAME]);
  });

  test('a change of the status', async () => {
    await changeJob(phone.workDb, id, { status: 'done' }, EVENING);

    expect(await validNames(phone)).toEqual([NAME]);
  });

  test('a new photo of a finding', async () => {
    await addPhoto(phone, aPhoto({ id: 'late' }), phone.files.writeTemporary('jpeg'));
    await saveFinding(phone.workDb, id, aFindingInput({ photoIds: ['late'] }), EVENING);

    expect(await validNames(phone)).toEqual([NAME]);
  });

  test('a later job has fixed its finding', async () => {
    await addJob(phone.workDb, aJob({ id: 'later', date: '2027-02-01' }));
    await setFindingState(phone.workDb, 'later', { id: 'noise', state: 'fixed' }, EVENING);

    expect(await validNames(phone)).toEqual([NAME]);
  });

  test.each([
    ['a backup', backUp],
    ['a hand-over', handOver],
  ])('%s has taken the job to another phone', async (_name, makeFile) => {
    await saveFinding(phone.workDb, id, aFindingInput({ id: 'a-second-one' }), EVENING);
    await saveSheetEntry(phone.workDb, id, 'times', aTimeEntry());
    await saveSheetEntry(phone.workDb, id, 'bolts', aBoltEntry());
    await signJob(phone.workDb, { name: NAME });
    const other = await anEmptyStore();

    await restore(other, await makeFile(phone));

    expect(await validNames(other)).toEqual([NAME]);
  });
});

test('a colleague’s signature does not count for the notes of this phone', async () => {
  const colleague = await aFullStore();
  await changeJob(colleague.workDb, id, { notes: 'Other notes' }, EVENING);
  await signJob(colleague.workDb, { name: 'Murat Yilmaz' });

  await restoreChoosing(phone, await handOver(colleague), ({ kind }) =>
    kind === 'signatures' ? 'file' : 'phone',
  );

  expect(await validNames(phone)).toEqual([]);
});

test('a name without strokes is no signature', async () => {
  await signJob(phone.workDb, { strokes: [] });

  expect(await validNames(phone)).toEqual([]);
});

test('strokes without a name are no signature', async () => {
  await signJob(phone.workDb, { name: ' ' });

  expect(await validNames(phone)).toEqual([]);
});

test('deleting a job deletes its signatures', async () => {
  await deleteJob(phone, id);

  expect(await listSignatures(phone.workDb, id)).toEqual([]);
});
