import type { SqlDriver } from '../types/database';
import type { Services } from '../types/services';
import { directoryMigrations } from './directory/migrations';
import { fillMissingPlaceWords } from './directory/placeWords';
import { openDatabase } from './openDatabase';
import { workMigrations } from './work/migrations';

export async function openDatabases(
  openFile: (name: string) => Promise<SqlDriver>,
): Promise<Pick<Services, 'directoryDb' | 'workDb'>> {
  const directoryDb = await openDatabase(await openFile('directory.db'), directoryMigrations);
  await fillMissingPlaceWords(directoryDb);

  return {
    directoryDb,
    workDb: await openDatabase(await openFile('work.db'), workMigrations),
  };
}
