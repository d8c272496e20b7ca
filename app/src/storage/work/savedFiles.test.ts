import { addJob, deleteJob } from './jobs';
import { workMigrations } from './migrations';
import { addPhoto, deletePhoto, listPhotos } from './photos';
import { addReport, deleteReport, listReports } from './reports';
import { removeSavedFiles } from './savedFiles';
import { listStrayFiles } from './strayFiles';
import { MemoryFiles } from '../../../../dev/stand-ins/MemoryFiles';
import { openNodeSqlite } from '../../../../dev/stand-ins/nodeSqlite';
import { aJob, aPhoto } from '../../../tests/fixtures/job';
import { MORNING } from '../../../tests/fixtures/weather';
import { openDatabase } from '../openDatabase';

/** No write has more steps than these. */
const STEPS = [1, 2, 3, 4, 5, 6];

const REPORT = { id: 'report-1', job: aJob(), createdAt: MORNING.toISOString() };

/** Makes a job with a photo and a PDF, on a phone where one chosen step of a write fails. */
async function aBreakableStore() {
  let stepsToFailure = Infinity;
  const breakable =
    <Args extends unknown[], Result>(step: (...args: Args) => Promise<Result>) =>
    (...args: Args) =>
      --stepsToFailure === 0 ? Promise.reject(new Error('Broken')) : step(...args);

  const sqlite = openNodeSqlite();
  const driver = {
    ...sqlite,
    execAsync: breakable(sqlite.execAsync.bind(sqlite)),
    runAsync: breakable(sqlite.runAsync.bind(sqlite)),
  };
  const files = new MemoryFiles();
  files.moveToDocuments = breakable(files.moveToDocuments);
  files.remove = breakable(files.remove);

  const store = { files, workDb: await openDatabase(driver, workMigrations) };
  await addJob(store.workDb, aJob());
  await addPhoto(store, aPhoto(), files.writeTemporary('jpeg'));
  const report = await addReport(store, REPORT, files.writeTemporary('pdf'));

  return { ...store, report, failAt: (step: number) => (stepsToFailure = step) };
}

type Store = Awaited<ReturnType<typeof aBreakableStore>>;

async function pathsInRows({ workDb }: Store): Promise<string[]> {
  const rows = [
    ...(await listPhotos(workDb, aJob().id)),
    ...(await listReports(workDb, aJob().id)),
  ];

  return rows.map(({ filePath }) => filePath);
}

describe.each<[string, (store: Store) => Promise<unknown>]>([
  [
    'adding a photo',
    (store) => addPhoto(store, aPhoto({ id: 'new' }), store.files.writeTemporary('jpeg')),
  ],
  [
    'adding a PDF',
    (store) => addReport(store, { ...REPORT, id: 'new' }, store.files.writeTemporary('pdf')),
  ],
  ['deleting a photo', (store) => deletePhoto(store, aPhoto())],
  ['deleting a PDF', (store) => deleteReport(store, store.report)],
  ['deleting a job', (store) => deleteJob(store, aJob().id)],
])('when %s fails', (_what, write) => {
  async function failedAt(step: number): Promise<Store> {
    const store = await aBreakableStore();
    store.failAt(step);
    await Promise.allSettled([write(store)]);
    store.failAt(Infinity);

    return store;
  }

  test.each(STEPS)('at step %d, no row points to a missing file', async (step) => {
    const store = await failedAt(step);

    expect(store.files.savedPaths).toEqual(expect.arrayContaining(await pathsInRows(store)));
  });

  test.each(STEPS)(
    'at step %d, discarding the stray files leaves just the files that have a row',
    async (step) => {
      const store = await failedAt(step);

      await removeSavedFiles(store.files, await listStrayFiles(store));

      expect(new Set(store.files.savedPaths)).toEqual(new Set(await pathsInRows(store)));
    },
  );
});

test('a photo that is being added is no stray file', async () => {
  const store = await aBreakableStore();
  const photo = aPhoto({ id: 'new' });

  const [, strays] = await Promise.all([
    addPhoto(store, photo, store.files.writeTemporary('jpeg')),
    listStrayFiles(store),
  ]);

  expect(strays).toEqual([]);
});
