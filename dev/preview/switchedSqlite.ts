import { openDatabaseAsync, type SQLiteDatabase } from 'expo-sqlite';

import { readSwitch } from './switches';
import { fillableSqlite } from '../stand-ins/fillableSqlite';

export async function openSwitchedSqlite(name: string): Promise<SQLiteDatabase> {
  return fillableSqlite(await openDatabaseAsync(name), () => readSwitch('storage') === 'full');
}
