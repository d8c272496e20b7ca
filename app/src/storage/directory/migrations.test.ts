import { directoryMigrations } from './migrations';
import { COLUMNS, toRows } from './rows';
import { findTurbine } from './turbines';
import { openNodeSqlite } from '../../../../dev/stand-ins/nodeSqlite';
import { aTurbine } from '../../../tests/fixtures/turbine';
import { openDatabase } from '../openDatabase';

test('a directory from before there were news and addresses keeps its turbines', async () => {
  const driver = openNodeSqlite();
  await openDatabase(driver, directoryMigrations.slice(0, 1));
  await driver.runAsync(
    `INSERT INTO turbines (${COLUMNS.join()}) VALUES (${COLUMNS.map(() => '?').join()})`,
    toRows([aTurbine()], 1).flat(),
  );

  const db = await openDatabase(driver, directoryMigrations);

  expect(await findTurbine(db, aTurbine().id)).toEqual(aTurbine());
});
