import { setJobAwaitingPhotos } from './awaitedPhotos';
import { addJob, changeJob } from './jobs';
import { addPendingPhoto } from './pendingPhotos';
import { readRevision } from './revision';
import { deleteWrench } from './wrenches';
import { aFullStore, type Store } from '../../../tests/fixtures/backup';
import { aJob } from '../../../tests/fixtures/job';
import { aWrench } from '../../../tests/fixtures/wrench';

let phone: Store;
let before: string;

const revision = () => readRevision(phone.workDb, phone.files);

beforeEach(async () => {
  phone = await aFullStore();
  before = await revision();
});

test('a new record changes the revision', async () => {
  await addJob(phone.workDb, aJob({ id: 'another' }));

  expect(await revision()).not.toBe(before);
});

test('an edit changes the revision', async () => {
  await changeJob(phone.workDb, aJob().id, { notes: 'Oil changed' }, phone.now());

  expect(await revision()).not.toBe(before);
});

test('a deletion changes the revision', async () => {
  await deleteWrench(phone.workDb, aWrench().id);

  expect(await revision()).not.toBe(before);
});

test('a pending photo changes the revision', async () => {
  const { files } = phone;
  const photo = { uri: files.writeTemporary('a photo'), takenAt: null, position: null };

  await addPendingPhoto({ files, newId: () => 'another' }, aJob().id, photo);

  expect(await revision()).not.toBe(before);
});

test('a write to a table that no backup holds leaves the revision as it is', async () => {
  await setJobAwaitingPhotos(phone.workDb, aJob().id);

  expect(await revision()).toBe(before);
});
