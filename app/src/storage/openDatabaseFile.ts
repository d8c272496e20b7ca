import { openDatabase } from './openDatabase';
import type { Database, DatabaseFiles } from '../types/database';

export interface OpenFile {
  db: Database;
  close: () => Promise<void>;
}

/** A file that fails to open is closed again, so that it can be deleted or renamed. */
export async function openDatabaseFile(
  files: DatabaseFiles,
  name: string,
  migrations: string[],
  afterOpen?: (db: Database) => Promise<unknown>,
): Promise<OpenFile> {
  const connection = await files.open(name);
  try {
    const db = await openDatabase(connection, migrations);
    await afterOpen?.(db);

    return { db, close: () => connection.closeAsync() };
  } catch (error) {
    await connection.closeAsync();
    throw error;
  }
}
