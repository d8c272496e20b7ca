import { listEarlierParts } from './earlierParts';
import { addJob, deleteJob } from './jobs';
import { deleteSheetEntry, readServiceSheet, saveSheetEntry } from './serviceSheets';
import { anEmptyStore, everythingIn, type Store } from '../../../tests/fixtures/backup';
import { aJob } from '../../../tests/fixtures/job';
import { aPart } from '../../../tests/fixtures/part';
import { DamagedRecordError } from '../../rules/damage';
import type { Part } from '../../types/part';

const JOB_ID = aJob().id;

let store: Store;

beforeEach(async () => {
  store = await anEmptyStore();
  await addJob(store.workDb, aJob());
  await addJob(store.workDb, aJob({ id: 'later', date: '2027-06-01' }));
});

const savePart = (part: Partial<Part>, jobId = JOB_ID) =>
  saveSheetEntry(store.workDb, jobId, 'parts', aPart(part));
const savedNames = async () =>
  (await readServiceSheet(store.workDb, JOB_ID)).parts.map(({ name }) => name);
const earlierNames = async (exceptPartId = '') =>
  (await listEarlierParts(store.workDb, exceptPartId)).map(({ name }) => name);
const damageParts = () =>
  store.workDb.transaction((transaction) =>
    transaction.runAsync("UPDATE serviceSheets SET parts = '[{' WHERE jobId = ?", [JOB_ID]),
  );

test('a changed entry keeps its place in the list', async () => {
  await savePart({ id: 'a', name: 'Oil' });
  await savePart({ id: 'b', name: 'Seal' });

  await savePart({ id: 'a', name: 'Oil filter' });

  expect(await savedNames()).toEqual(['Oil filter', 'Seal']);
});

test('two entries that are saved at once both arrive', async () => {
  await Promise.all([savePart({ id: 'a', name: 'Oil' }), savePart({ id: 'b', name: 'Seal' })]);

  expect(await savedNames()).toEqual(['Oil', 'Seal']);
});

test('a list whose last entry is deleted is saved as empty, and not as never entered', async () => {
  await savePart({ id: 'a' });

  await deleteSheetEntry(store.workDb, JOB_ID, 'parts', 'a');

  expect(await everythingIn(store)).toMatchObject({
    serviceSheets: [{ parts: '[]', times: null }],
  });
});

test('a sheet is deleted with its job', async () => {
  await savePart({});

  await deleteJob(store, JOB_ID);

  expect(await everythingIn(store)).toMatchObject({ serviceSheets: [] });
});

test('a new entry does not overwrite a damaged list', async () => {
  await savePart({ id: 'a' });
  await damageParts();

  await expect(savePart({ id: 'b' })).rejects.toThrow(DamagedRecordError);
});

test('earlier parts are listed once each, the latest first', async () => {
  await savePart({ id: 'a', name: 'Oil' });
  await savePart({ id: 'b', name: 'Oil', quantity: 5 });
  await savePart({ id: 'c', name: 'Seal' }, 'later');

  expect(await earlierNames()).toEqual(['Seal', 'Oil']);
});

test('the part that is being edited is no earlier part', async () => {
  await savePart({ id: 'a' });

  expect(await earlierNames('a')).toEqual([]);
});

test('a damaged list does not hide the earlier parts of other jobs', async () => {
  await savePart({ id: 'a' });
  await savePart({ id: 'b', name: 'Seal' }, 'later');
  await damageParts();

  expect(await earlierNames()).toEqual(['Seal']);
});
