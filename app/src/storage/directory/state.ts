import type { SqlReader } from '../../types/database';
import type { DirectoryState } from '../../types/directory';

export interface SyncState {
  usable: number;
  /**
   * The next sync requests the changes since this version. It is null when a full download is
   * needed.
   */
  datasetVersion: string | null;
  checkedAt: string | null;
  /**
   * `downloadNumber` counts the downloads. Each turbine stores the number of the last download that
   * included it.
   */
  downloadNumber: number;
  /** The directory has this version once the latest download is finished. */
  downloadVersion: string | null;
  /** The cursor points to the download's next page. It is null when no download is under way. */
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
