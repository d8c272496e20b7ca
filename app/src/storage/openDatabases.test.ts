import { openDatabase } from './openDatabase';
import { openDatabases } from './openDatabases';
import { findJob } from './work/jobs';
import { workMigrations } from './work/migrations';
import { insertRow } from './work/rows';
import { memoryDatabaseFiles } from '../../../dev/stand-ins/nodeDatabaseFiles';
import { openNodeSqlite } from '../../../dev/stand-ins/nodeSqlite';
import { aJob, aReleasedJobRow } from '../../tests/fixtures/job';
import type { DatabaseFiles, SqlConnection } from '../types/database';

const RELEASED_VERSION = 7;

/** Makes a released work.db with one job, on a disk that has no room to migrate it. */
async function aFullDisk() {
  const driver = openNodeSqlite();
  await openDatabase(driver, workMigrations.slice(0, RELEASED_VERSION));
  await insertRow(driver, 'jobs', aReleasedJobRow());

  const disk = { isFull: true };
  const work: SqlConnection = {
    ...driver,
    execAsync: (sql) =>
      disk.isFull && workMigrations.includes(sql)
        ? Promise.reject(new Error('database or disk is full'))
        : driver.execAsync(sql),
    closeAsync: () => Promise.resolve(),
  };
  const files: DatabaseFiles = {
    ...memoryDatabaseFiles,
    open: (name) => (name === 'work.db' ? Promise.resolve(work) : memoryDatabaseFiles.open(name)),
  };

  return { disk, files };
}

test('an update on a full disk fails with that cause', async () => {
  const { files } = await aFullDisk();

  await expect(openDatabases(files)).rejects.toThrow('disk is full');
});

test('the first start with room finishes the update and has the job', async () => {
  const { disk, files } = await aFullDisk();
  await openDatabases(files).catch(() => undefined);
  disk.isFull = false;

  const { workDb } = await openDatabases(files);

  expect(await findJob(workDb, aJob().id)).toEqual(aJob());
});
