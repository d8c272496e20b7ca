import { fillMissingDerivedTables } from './derivedTables';
import { groupByCell, groupTiles, groupTurbines } from './mapCells';
import { directoryMigrations } from './migrations';
import { openNodeSqlite } from '../../../../dev/stand-ins/nodeSqlite';
import { aDirectoryOf, openEmptyDatabases, syncWith } from '../../../tests/fixtures/directory';
import { aTurbine, someTurbines } from '../../../tests/fixtures/turbine';
import { TestServer } from '../../../tests/phone/TestServer';
import { NO_FILTERS } from '../../rules/filters';
import type { Bubble } from '../../rules/map/bubbles';
import { type Grid, gridFor } from '../../rules/map/grid';
import { toPoint } from '../../rules/map/mercator';
import { GERMANY, zoomedBy } from '../../rules/map/viewport';
import type { Filters } from '../../types/directory';
import { openDatabase } from '../openDatabase';

/** The turbines stand about 3 km apart, so that each tile holds several of every kind. */
const TURBINES = someTurbines(900).map((turbine, index) =>
  aTurbine({
    ...turbine,
    lat: 52 + (index % 30) * 0.03,
    lon: 9.6 + Math.floor(index / 30) * 0.05,
    status: index % 7 === 0 ? 'planned' : 'existing',
    manufacturer: ['Enercon', 'Vestas'][index % 3] ?? null,
  }),
);

function gridZoomedBy(levels: number): Grid {
  const country = { bounds: GERMANY, width: 390, height: 750 };
  const grid = gridFor({ ...country, bounds: zoomedBy(country, levels) });
  if (grid === null) throw new Error('The map has no size.');

  return grid;
}

const COUNTRY = gridZoomedBy(0);
const totalOf = (bubbles: Bubble[]) => bubbles.reduce((sum, { count }) => sum + count, 0);

/** The update has three pages. It moves 600 turbines south and removes the rest. */
async function aDirectoryWithUpdateDue() {
  const { directoryDb: db } = await openEmptyDatabases();
  const server = new TestServer(TURBINES, { pageSize: 200 });
  await syncWith(server, db);
  server.publish(TURBINES.slice(0, 600).map((turbine) => ({ ...turbine, lat: turbine.lat - 3 })));

  return { db, server };
}

describe.each<Filters>([
  NO_FILTERS,
  { status: 'planned', manufacturers: [] },
  { status: 'existing', manufacturers: ['Vestas'] },
])('with the filters %j', (filters) => {
  test.each([0, 0.5, 1])('tiles and turbines give the same cells %d levels in', async (levels) => {
    const db = await aDirectoryOf(TURBINES);
    const grid = gridZoomedBy(levels);

    expect(await groupTiles(db, grid, filters)).toEqual(await groupTurbines(db, grid, filters));
  });
});

test('the tiles follow a weekly update', async () => {
  const { db, server } = await aDirectoryWithUpdateDue();

  await syncWith(server, db);

  expect(totalOf(await groupTiles(db, COUNTRY, NO_FILTERS))).toBe(600);
});

test('during an interrupted update the cells hold the turbines as they are stored', async () => {
  const { db, server } = await aDirectoryWithUpdateDue();
  server.responsesLeft = 2;

  await expect(syncWith(server, db)).rejects.toThrow('No signal');

  expect(await groupByCell(db, COUNTRY, NO_FILTERS)).toEqual(
    await groupTurbines(db, COUNTRY, NO_FILTERS),
  );
});

test('a directory of version 2 gets its tiles without a download', async () => {
  const driver = openNodeSqlite();
  await openDatabase(driver, directoryMigrations.slice(0, 2));
  const { x, y } = toPoint({ lat: 53, lon: 9 });
  await driver.runAsync(
    `INSERT INTO turbines (haystack, id, nameWords, farmWords, x, y, status, name,
       temporarilyShutDown, lat, lon, offshore, updatedAt, downloadNumber)
     VALUES ('', 'SEE900000000001', '', '', ?, ?, 'existing', 'WEA 1', 0, 53, 9, 0, '2027-01-02', 1)`,
    [x, y],
  );

  const db = await openDatabase(driver, directoryMigrations);
  await db.transaction((transaction) => transaction.execAsync('UPDATE syncState SET usable = 1'));
  await fillMissingDerivedTables(db);

  expect(await groupTiles(db, COUNTRY, NO_FILTERS)).toMatchObject([{ count: 1, x, y }]);
});
