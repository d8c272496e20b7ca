import { fillMissingDerivedTables } from './derivedTables';
import { directoryMigrations } from './migrations';
import { readSyncState } from './state';
import { isDamage } from '../../rules/damage';
import { isStorageFull } from '../../rules/storageFull';
import type {
  Database,
  DatabaseFiles,
  DirectoryDatabase,
  SqlDriver,
  SqlParams,
} from '../../types/database';
import { openDatabaseFile, type OpenFile } from '../openDatabaseFile';

const DIRECTORY_FILE = 'directory.db';

// expo-sqlite passes SQLite's errors on only as text.
const NO_ACCESS = /disk I\/O error|unable to open|could not open|database is locked/i;

/** The directory can be downloaded again, so trouble with its file never has to stop the app. */
export class RecoveringDirectory implements DirectoryDatabase {
  wasReplaced = false;
  private readonly files: DatabaseFiles;
  private readonly listeners = new Set<() => void>();
  private current: Promise<OpenFile>;

  constructor(files: DatabaseFiles) {
    this.files = files;
    this.current = this.openAtStart();
  }

  getAllAsync<Row>(sql: string, params: SqlParams): Promise<Row[]> {
    return this.run((db) => db.getAllAsync<Row>(sql, params));
  }

  getFirstAsync<Row>(sql: string, params: SqlParams): Promise<Row | null> {
    return this.run((db) => db.getFirstAsync<Row>(sql, params));
  }

  transaction<Result>(work: (transaction: SqlDriver) => Promise<Result>): Promise<Result> {
    return this.run((db) => db.transaction(work));
  }

  watchReplacement(listener: () => void): () => void {
    this.listeners.add(listener);

    return () => this.listeners.delete(listener);
  }

  /** A query that meets damage runs again on the new file, as do those that were under way with it. */
  private async run<Result>(query: (db: Database) => Promise<Result>): Promise<Result> {
    const used = this.current;
    const file = await used;
    try {
      return await query(file.db);
    } catch (error) {
      const wasReplacedMeanwhile = this.current !== used;
      if (wasReplacedMeanwhile) return query((await this.current).db);
      if (!isDamage(error)) throw error;

      this.current = this.replace(file);
      return query((await this.current).db);
    }
  }

  private async openAtStart(): Promise<OpenFile> {
    try {
      const file = await this.open(DIRECTORY_FILE);
      // The map and search work without these tables, so on a full disk they can wait for the next
      // start.
      await fillMissingDerivedTables(file.db).catch(() => undefined);

      return file;
    } catch (error) {
      // Any other failure would come back at each start, and a new file is the only cure.
      return isTemporary(error) ? this.open(':memory:') : this.replace();
    }
  }

  private async replace(damaged?: OpenFile): Promise<OpenFile> {
    this.wasReplaced = true;
    try {
      await damaged?.close();
      await this.files.remove(DIRECTORY_FILE);

      return await this.open(DIRECTORY_FILE);
    } catch {
      return await this.open(':memory:');
    } finally {
      this.listeners.forEach((listener) => listener());
    }
  }

  private open(name: string): Promise<OpenFile> {
    return openDatabaseFile(this.files, name, directoryMigrations, readSyncState);
  }
}

function isTemporary(error: unknown): boolean {
  return isStorageFull(error) || NO_ACCESS.test(String(error));
}
