import { selectTurbines } from './turbines';
import { openEmptyDatabases, syncWith } from '../../../tests/fixtures/directory';
import { aTurbine, PLANNED_VESTAS, someTurbines } from '../../../tests/fixtures/turbine';
import { TestServer } from '../../../tests/phone/TestServer';
import type { Database } from '../../types/database';

let db: Database;

const stored = () => selectTurbines(db, 'ORDER BY id', []);

beforeEach(async () => {
  ({ directoryDb: db } = await openEmptyDatabases());
});

test('a turbine comes out of the directory as it went in', async () => {
  await syncWith(new TestServer([aTurbine({ offshore: true, model: null })]), db);

  expect(await stored()).toEqual([aTurbine({ offshore: true, model: null })]);
});

test('an unchanged version downloads nothing', async () => {
  const server = new TestServer([aTurbine()]);
  await syncWith(server, db);

  await syncWith(server, db);

  expect(server.requests).toEqual(['page 1', 'version']);
});

test('a refresh asks only for what changed since the phone’s version', async () => {
  const server = new TestServer([aTurbine()]);
  await syncWith(server, db);
  server.publish([PLANNED_VESTAS]);

  await syncWith(server, db);

  expect(server.requests.at(-1)).toBe('page 1 since 1');
});

test('a refresh replaces a changed turbine', async () => {
  const server = new TestServer([aTurbine()]);
  await syncWith(server, db);
  server.publish([aTurbine({ hubHeightM: 135 })]);

  await syncWith(server, db);

  expect(await stored()).toEqual([aTurbine({ hubHeightM: 135 })]);
});

test('an import in the middle of a download leaves no mix of old and new', async () => {
  const server = new TestServer(someTurbines(6));
  server.responsesLeft = 2;
  await syncWith(server, db).catch(() => undefined);
  server.publish([PLANNED_VESTAS]);
  server.responsesLeft = Infinity;

  await syncWith(server, db);

  expect(await stored()).toEqual([PLANNED_VESTAS]);
});

test('two syncs at once lose no turbine', async () => {
  const server = new TestServer(someTurbines(6));

  await Promise.all([syncWith(server, db), syncWith(server, db)]);

  expect(await stored()).toHaveLength(6);
});
