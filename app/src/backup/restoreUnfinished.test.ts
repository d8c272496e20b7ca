import {
  anEmptyStore,
  backUp,
  EVENING,
  restore,
  restoreChoosing,
  type Store,
} from '../../tests/fixtures/backup';
import { aJob, aPhoto } from '../../tests/fixtures/job';
import { aForm, anLmra } from '../../tests/fixtures/lmra';
import { MORNING } from '../../tests/fixtures/weather';
import { readAllWork } from '../storage/work/allWork';
import { addJob } from '../storage/work/jobs';
import { findLmraDraft, saveLmraDraft, startLmraDraft } from '../storage/work/lmraDrafts';
import { submitLmra } from '../storage/work/lmras';
import { pendingPhotosOf, addPendingPhoto } from '../storage/work/pendingPhotos';
import { addPhoto } from '../storage/work/photos';
import { removeSavedFiles } from '../storage/work/savedFiles';

const { id: jobId } = aJob();
const FINISHED = {
  lmras: [{ id: 'locked' }],
  photos: [{ id: 'photo-1' }],
  lmraDrafts: [],
  heldPictures: [],
};

const workIn = ({ workDb, files }: Store) => readAllWork(workDb, files);

/** This phone has a draft and a pending photo. */
let behind: Store;
/** This phone had the same two, and has since locked the draft and saved the pending photo. */
let ahead: Store;

beforeEach(async () => {
  const at = MORNING.toISOString();
  behind = await anEmptyStore();
  const { workDb, files } = behind;
  const photo = { uri: files.writeTemporary('blade'), takenAt: at, position: null };
  await addJob(workDb, aJob());
  await startLmraDraft(workDb, jobId, { form: aForm(), touchedAt: at });
  await addPendingPhoto({ files, newId: () => 'blade' }, jobId, photo);

  ahead = await anEmptyStore();
  await restore(ahead, await backUp(behind));
  await submitLmra(ahead.workDb, { ...anLmra(), id: 'locked' });
  for (const { uri, takenAt } of await pendingPhotosOf(ahead.files, jobId))
    await addPhoto(ahead, aPhoto({ takenAt }), uri);
});

test('a locked draft and a saved photo do not come back', async () => {
  await restore(ahead, await backUp(behind));

  expect(await workIn(ahead)).toMatchObject(FINISHED);
});

test('the plan names the draft and the pending photo that it leaves out', async () => {
  const { skipped } = await restoreChoosing(ahead, await backUp(behind), () => 'phone');

  expect(skipped).toMatchObject({ lmraDrafts: [{ jobId }], heldPictures: [{ jobId }] });
});

test('an LMRA and a photo replace the draft and the pending photo that they came from', async () => {
  await restore(behind, await backUp(ahead));

  expect(await workIn(behind)).toMatchObject(FINISHED);
});

test('restoring there and back again doubles nothing', async () => {
  await restore(behind, await backUp(ahead));
  await restore(ahead, await backUp(behind));

  expect(await workIn(ahead)).toMatchObject(FINISHED);
});

test('a new draft arrives although an LMRA has the same crew and answers', async () => {
  const other = await anEmptyStore();
  const draft = { form: aForm(), touchedAt: EVENING.toISOString() };
  await addJob(other.workDb, aJob());
  await startLmraDraft(other.workDb, jobId, draft);

  await restore(ahead, await backUp(other));

  expect(await findLmraDraft(ahead.workDb, jobId)).toMatchObject(draft);
});

test('a draft that has since got a No is not replaced', async () => {
  const draft = { form: aForm({ answers: { wind: 'no' } }), touchedAt: EVENING.toISOString() };
  await saveLmraDraft(behind.workDb, jobId, draft);

  await restore(behind, await backUp(ahead));

  expect(await findLmraDraft(behind.workDb, jobId)).toMatchObject(draft);
});

describe('when the photo has lost its file', () => {
  beforeEach(() => removeSavedFiles(ahead.files, [aPhoto()]));

  test('the pending photo is not replaced', async () => {
    await restore(behind, await backUp(ahead));

    expect(await pendingPhotosOf(behind.files, jobId)).toHaveLength(1);
  });

  test('the pending photo arrives', async () => {
    await restore(ahead, await backUp(behind));

    expect(await pendingPhotosOf(ahead.files, jobId)).toHaveLength(1);
  });
});
