import type { SqlDriver } from '../../app/src/types/database';

/** While the disk is full, a transaction that changed rows cannot commit, as when SQLite's log cannot grow. */
export function fillableSqlite<Driver extends SqlDriver>(
  driver: Driver,
  isFull: () => boolean,
): Driver {
  const exec = driver.execAsync.bind(driver);
  let changesAtBegin = 0;

  async function countChanges(): Promise<number> {
    const row = await driver.getFirstAsync<{ count: number }>(
      'SELECT total_changes() AS count',
      [],
    );

    return row?.count ?? 0;
  }

  driver.execAsync = async (sql) => {
    if (sql.startsWith('BEGIN') && isFull()) changesAtBegin = await countChanges();
    if (sql === 'COMMIT' && isFull() && (await countChanges()) > changesAtBegin) {
      await exec('ROLLBACK');
      throw new Error('Error code 13: database or disk is full');
    }
    await exec(sql);
  };

  return driver;
}
