import type { SqlReader } from '../../types/database';
import type { DirectoryState } from '../../types/directory';

export interface SyncState {
  usable: number;
  /** The version to ask for changes since. Null when only a full download will do. */
  datasetVersion: string | null;
  checkedAt: string | null;
  /** Counts the downloads. Each turbine carries the number of the last one that held it. */
  downloadNumber: number;
  /** The version that the latest download leads to. */
  downloadVersion: string | null;
  /** The next page of the latest download. Null when none is under way. */
  cursor: string | null;
  loaded: number;
  total: number;
}

export async function readSyncState(db: SqlReader): Promise<SyncState> {
  const state = await db.getFirstAsync<SyncState>('SELECT * FROM syncState', []);
  if (state === null) throw new Error('The turbine directory has lost its sync state.');

  return state;
}

export async function readDirectoryState(db: SqlReader): Promise<DirectoryState> {
  const { usable, checkedAt, cursor, loaded, total } = await readSyncState(db);

  return { usable: usable === 1, checkedAt, download: cursor === null ? null : { loaded, total } };
}
