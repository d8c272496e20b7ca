import { directoryMigrations } from './migrations';
import { upsertTurbines } from './savePage';
import { searchTurbines } from './search';
import { findTurbine } from './turbines';
import { memoryDatabaseFiles } from '../../../../dev/stand-ins/nodeDatabaseFiles';
import { openNodeSqlite } from '../../../../dev/stand-ins/nodeSqlite';
import { aTurbine } from '../../../tests/fixtures/turbine';
import { NO_FILTERS } from '../../rules/filters';
import type { Database } from '../../types/database';
import { openDatabase } from '../openDatabase';
import { openDatabases } from '../openDatabases';

/** Stores one turbine in a directory of that version, and opens it as the app does. */
async function upgradeFrom(version: number): Promise<Database> {
  const driver = openNodeSqlite();
  await openDatabase(driver, directoryMigrations.slice(0, version));
  await upsertTurbines(driver, [aTurbine()], 1);
  await driver.execAsync('UPDATE syncState SET usable = 1');

  const { directoryDb } = await openDatabases({
    ...memoryDatabaseFiles,
    open: (name) => Promise.resolve(name === 'directory.db' ? driver : openNodeSqlite()),
  });
  return directoryDb;
}

test.each([1, 2])('a directory of version %i keeps its turbines', async (version) => {
  expect(await findTurbine(await upgradeFrom(version), aTurbine().id)).toEqual(aTurbine());
});

test('a directory of version 2 corrects typing errors without a new download', async () => {
  const { similar } = await searchTurbines(await upgradeFrom(2), 'Nordfled', NO_FILTERS);

  expect(similar).toEqual([aTurbine()]);
});
