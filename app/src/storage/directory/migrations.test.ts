import { directoryMigrations } from './migrations';
import { findTurbine } from './turbines';
import { openNodeSqlite } from '../../../../dev/stand-ins/nodeSqlite';
import { syncWith } from '../../../tests/fixtures/directory';
import { aTurbine } from '../../../tests/fixtures/turbine';
import { TestServer } from '../../../tests/phone/TestServer';
import { openDatabase } from '../openDatabase';

test('a directory from before there were news and addresses keeps its turbines', async () => {
  const driver = openNodeSqlite();
  await syncWith(
    new TestServer([aTurbine()]),
    await openDatabase(driver, directoryMigrations.slice(0, 1)),
  );

  const db = await openDatabase(driver, directoryMigrations);

  expect(await findTurbine(db, aTurbine().id)).toEqual(aTurbine());
});
