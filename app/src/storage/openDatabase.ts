import { Mutex } from 'async-mutex';

import { isStorageFull } from '../rules/storageFull';
import type { Database, SqlDriver } from '../types/database';

/** Migrations are only ever appended: the file remembers how many of them it has had. */
export async function openDatabase(driver: SqlDriver, migrations: string[]): Promise<Database> {
  await driver.execAsync('PRAGMA journal_mode = WAL; PRAGMA foreign_keys = ON;');
  // The cache may grow to 32 MB. With the default of 2 MB, a download rereads the id index for each
  // page.
  await driver.execAsync('PRAGMA cache_size = -32000');
  // Without this setting, inserting a page of turbines writes its undo log to a file.
  await driver.execAsync('PRAGMA temp_store = MEMORY');

  // Transactions take turns, because a connection has only one, which would include any concurrent
  // write.
  const mutex = new Mutex();
  const database: Database = {
    getAllAsync: (sql, params) => driver.getAllAsync(sql, params),
    getFirstAsync: (sql, params) => driver.getFirstAsync(sql, params),
    transaction: (work) => mutex.runExclusive(() => inTransaction(driver, work)),
  };

  await migrate(database, migrations);
  return database;
}

async function inTransaction<Result>(
  driver: SqlDriver,
  work: (transaction: SqlDriver) => Promise<Result>,
): Promise<Result> {
  await driver.execAsync('BEGIN IMMEDIATE');
  try {
    const result = await work(driver);
    await driver.execAsync('COMMIT');
    return result;
  } catch (error) {
    // On a full disk SQLite has rolled back by itself, and a second rollback would hide the cause.
    if (await driver.isInTransactionAsync()) await driver.execAsync('ROLLBACK');
    if (isStorageFull(error)) await reuseLog(driver);
    throw error;
  }
}

/** After a checkpoint the next write starts at the top of SQLite's log, so that file need not grow. */
async function reuseLog(driver: SqlDriver): Promise<void> {
  // The checkpoint may lack room too, and the caller already reports the full disk.
  await driver.execAsync('PRAGMA wal_checkpoint(RESTART)').catch(() => undefined);
}

async function migrate(database: Database, migrations: string[]): Promise<void> {
  const row = await database.getFirstAsync<{ user_version: number }>('PRAGMA user_version', []);
  const applied = row?.user_version ?? 0;

  for (const [index, sql] of migrations.entries()) {
    if (index < applied) continue;

    await database.transaction(async (transaction) => {
      await transaction.execAsync(sql);
      await transaction.execAsync(`PRAGMA user_version = ${index + 1}`);
    });
  }
}
