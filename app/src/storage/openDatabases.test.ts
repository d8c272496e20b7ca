import { openDatabase } from './openDatabase';
import { openDatabases } from './openDatabases';
import { addJob, deleteJob, readWholeJob } from './work/jobs';
import { workMigrations } from './work/migrations';
import { MemoryFiles } from '../../../dev/stand-ins/MemoryFiles';
import { memoryDatabaseFiles } from '../../../dev/stand-ins/nodeDatabaseFiles';
import { openNodeSqlite } from '../../../dev/stand-ins/nodeSqlite';
import { aJob } from '../../tests/fixtures/job';
import type { DatabaseFiles, SqlConnection } from '../types/database';

const RELEASED_VERSION = 7;

/** Makes a released work.db with one job, on a disk that has no room to migrate it. */
async function aFullDisk() {
  const driver = openNodeSqlite();
  await addJob(await openDatabase(driver, workMigrations.slice(0, RELEASED_VERSION)), aJob());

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

test('after an update on a full disk a job can be read', async () => {
  const { workDb } = await openDatabases((await aFullDisk()).files);

  expect(await readWholeJob(workDb, aJob().id)).toMatchObject({ job: aJob() });
});

test('after an update on a full disk a job can be deleted', async () => {
  const { workDb } = await openDatabases((await aFullDisk()).files);

  await deleteJob({ workDb, files: new MemoryFiles() }, aJob().id);

  expect(await workDb.getAllAsync('SELECT id FROM jobs', [])).toEqual([]);
});

test('the first start with room finishes the update', async () => {
  const { disk, files } = await aFullDisk();
  await openDatabases(files);
  disk.isFull = false;

  const { workDb } = await openDatabases(files);

  expect(await workDb.getFirstAsync('PRAGMA user_version', [])).toEqual({
    user_version: workMigrations.length,
  });
});
