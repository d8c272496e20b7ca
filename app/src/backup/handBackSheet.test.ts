import {
  anEmptyStore,
  backUp,
  restore,
  restoreChoosing,
  type Store,
} from '../../tests/fixtures/backup';
import { handOver } from '../../tests/fixtures/handOver';
import { aJob } from '../../tests/fixtures/job';
import { aPart } from '../../tests/fixtures/part';
import { aTimeEntry } from '../../tests/fixtures/timeEntry';
import { addJob } from '../storage/work/jobs';
import { deleteSheetEntry, readServiceSheet, saveSheetEntry } from '../storage/work/serviceSheets';
import type { Choice } from '../types/restore';

const JOB_ID = aJob().id;
const ORIGINAL = aTimeEntry({ id: 'original', to: '12:00' });
const REPLACEMENT = aTimeEntry({ id: 'replacement', to: '15:30' });

let lead: Store;
let colleague: Store;

beforeEach(async () => {
  lead = await anEmptyStore();
  await addJob(lead.workDb, aJob());
  await saveSheetEntry(lead.workDb, JOB_ID, 'times', ORIGINAL);

  colleague = await anEmptyStore();
  await restore(colleague, await handOver(lead));
  await deleteSheetEntry(colleague.workDb, JOB_ID, 'times', ORIGINAL.id);
  await saveSheetEntry(colleague.workDb, JOB_ID, 'times', REPLACEMENT);
});

async function sheetAfterHandBack(choice: Choice) {
  await restoreChoosing(lead, await handOver(colleague), () => choice);

  return readServiceSheet(lead.workDb, JOB_ID);
}

test.each([
  ['file', REPLACEMENT],
  ['phone', ORIGINAL],
  ['both', ORIGINAL],
] as const)(
  'a time entry that a colleague replaced does not come back as two, with the choice "%s"',
  async (choice, entry) => {
    const { times } = await sheetAfterHandBack(choice);

    expect(times).toEqual([entry]);
  },
);

test('a replaced time entry is one difference, without "Keep both"', async () => {
  const plan = await restoreChoosing(lead, await handOver(colleague), () => 'file');

  expect(plan.differences).toMatchObject([{ field: 'times', canKeepBoth: false }]);
});

test('taking the colleague’s times keeps the parts that were entered meanwhile', async () => {
  await saveSheetEntry(lead.workDb, JOB_ID, 'parts', aPart());

  const { parts } = await sheetAfterHandBack('file');

  expect(parts).toEqual([aPart()]);
});

test.each([
  ['file', []],
  ['phone', [ORIGINAL]],
] as const)('times that a colleague emptied follow the choice "%s"', async (choice, expected) => {
  await deleteSheetEntry(colleague.workDb, JOB_ID, 'times', REPLACEMENT.id);

  const { times } = await sheetAfterHandBack(choice);

  expect(times).toEqual(expected);
});

test('times that were emptied on this phone do not come back unasked', async () => {
  await deleteSheetEntry(lead.workDb, JOB_ID, 'times', ORIGINAL.id);

  const { times } = await sheetAfterHandBack('phone');

  expect(times).toEqual([]);
});

test('a blank form that a colleague closed does not count as emptying the parts', async () => {
  await saveSheetEntry(lead.workDb, JOB_ID, 'parts', aPart());
  await deleteSheetEntry(colleague.workDb, JOB_ID, 'parts', 'never-saved');

  const { parts } = await sheetAfterHandBack('file');

  expect(parts).toEqual([aPart()]);
});

test('a backup from before a list was filled cannot empty it', async () => {
  const oldBackup = await backUp(lead);
  await saveSheetEntry(lead.workDb, JOB_ID, 'parts', aPart());

  await restoreChoosing(lead, oldBackup, () => 'file');

  expect(await readServiceSheet(lead.workDb, JOB_ID)).toMatchObject({ parts: [aPart()] });
});
