import { addFavorite, listFavorites } from './favorites';
import { addJob, findJob } from './jobs';
import { workMigrations } from './migrations';
import { listPhotos } from './photos';
import { insertRow } from './rows';
import { openNodeSqlite } from '../../../../dev/stand-ins/nodeSqlite';
import { aJob, aPhoto } from '../../../tests/fixtures/job';
import { aTurbine } from '../../../tests/fixtures/turbine';
import { MORNING } from '../../../tests/fixtures/weather';
import { openDatabase } from '../openDatabase';

test('a database from before there were jobs keeps its favorites', async () => {
  const driver = openNodeSqlite();
  const favorite = { turbine: aTurbine(), addedAt: MORNING.toISOString() };
  await addFavorite(await openDatabase(driver, workMigrations.slice(0, 2)), favorite);

  const db = await openDatabase(driver, workMigrations);

  expect(await listFavorites(db)).toEqual([favorite]);
});

test('a database from before there were wrenches keeps its jobs', async () => {
  const driver = openNodeSqlite();
  await addJob(await openDatabase(driver, workMigrations.slice(0, 3)), aJob());

  const db = await openDatabase(driver, workMigrations);

  expect(await findJob(db, aJob().id)).toEqual(aJob());
});

test('a photo from before there were backups counts as unchanged since it was added', async () => {
  const driver = openNodeSqlite();
  const { id, jobId, filePath, caption, takenAt, addedAt } = aPhoto();
  await addJob(await openDatabase(driver, workMigrations.slice(0, 3)), aJob());
  await insertRow(driver, 'photos', {
    id,
    jobId,
    sequence: 1,
    filePath,
    caption,
    takenAt,
    addedAt,
  });

  const db = await openDatabase(driver, workMigrations);

  expect(await listPhotos(db, jobId)).toEqual([aPhoto()]);
});
