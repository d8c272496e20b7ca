import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { readSwitch } from './switches';
import type { SqlReader } from '../../app/src/types/database';
import { fillableSqlite } from '../stand-ins/fillableSqlite';

type Query = Parameters<SqlReader['getAllAsync']>;

export async function openSwitchedSqlite(name: string): Promise<SQLiteDatabase> {
  const driver = await openDatabaseAsync(name);
  if (readSwitch('damaged') === 'times') misreadTimes(driver);

  return fillableSqlite(driver, () => readSwitch('storage') === 'full');
}

/** Every job's times are read as broken JSON. The saved ones stay as they are. */
function misreadTimes(reader: SqlReader): void {
  const getAll = reader.getAllAsync.bind(reader);
  const getFirst = reader.getFirstAsync.bind(reader);
  const misread = <Row>(row: Row): Row =>
    row && typeof row === 'object' && 'times' in row ? { ...row, times: '[{' } : row;

  reader.getAllAsync = async <Row>(...query: Query) => (await getAll<Row>(...query)).map(misread);
  reader.getFirstAsync = async <Row>(...query: Query) => misread(await getFirst<Row>(...query));
}
