import {
  aFullStore,
  anEmptyStore,
  backUp,
  restore,
  restoreChoosing,
  type Store,
} from '../../tests/fixtures/backup';
import { handOver } from '../../tests/fixtures/handOver';
import { aJob } from '../../tests/fixtures/job';
import { ARROW, CIRCLE } from '../../tests/fixtures/marks';
import { addMark } from '../storage/work/marks';
import { listPhotos } from '../storage/work/photos';
import type { Mark } from '../types/mark';

const OTHER_CIRCLE: Mark = { ...CIRCLE, from: { x: 200, y: 0 } };

async function aStoreWith(marks: Mark[]): Promise<Store> {
  const store = await aFullStore();
  for (const mark of marks) await addMark(store.workDb, 'first', mark);

  return store;
}

async function marksIn({ workDb }: Store): Promise<Mark[]> {
  return (await listPhotos(workDb, aJob().id)).flatMap(({ marks }) => marks);
}

test('a backup brings the marks to a new phone in their order', async () => {
  const phone = await anEmptyStore();

  await restore(phone, await backUp(await aStoreWith([CIRCLE, ARROW])));

  expect(await marksIn(phone)).toEqual([CIRCLE, ARROW]);
});

test('a colleague’s marks come back with the job', async () => {
  const phone = await aStoreWith([]);

  await restore(phone, await handOver(await aStoreWith([ARROW])));

  expect(await marksIn(phone)).toEqual([ARROW]);
});

test('a backup from before the marks removes none', async () => {
  const phone = await aStoreWith([ARROW]);

  await restoreChoosing(phone, await backUp(await aStoreWith([])), () => 'file');

  expect(await marksIn(phone)).toEqual([ARROW]);
});

test.each([
  ['phone', [ARROW, CIRCLE]],
  ['file', [ARROW, OTHER_CIRCLE]],
  ['both', [ARROW, CIRCLE, OTHER_CIRCLE]],
] as const)('marks that differ follow the choice "%s"', async (choice, expected) => {
  const phone = await aStoreWith([ARROW, CIRCLE]);

  await restoreChoosing(phone, await backUp(await aStoreWith([ARROW, OTHER_CIRCLE])), () => choice);

  expect(await marksIn(phone)).toEqual(expected);
});
