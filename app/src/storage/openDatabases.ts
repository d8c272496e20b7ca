import type { SqlDriver } from '../types/database';
import type { Services } from '../types/services';
import { fillMissingDerivedTables } from './directory/derivedTables';
import { directoryMigrations } from './directory/migrations';
import { openDatabase } from './openDatabase';
import { workMigrations } from './work/migrations';

export async function openDatabases(
  openFile: (name: string) => Promise<SqlDriver>,
): Promise<Pick<Services, 'directoryDb' | 'workDb'>> {
  const directoryDb = await openDatabase(await openFile('directory.db'), directoryMigrations);
  // The map and search work without these tables, so a full disk only puts them off to the next start.
  await fillMissingDerivedTables(directoryDb).catch(() => undefined);

  return {
    directoryDb,
    workDb: await openDatabase(await openFile('work.db'), workMigrations),
  };
}
