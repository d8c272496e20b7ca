import type { TurbinePage } from '@turmlog/contract';

import { savePage } from './savePage';
import { readSyncState, type SyncState } from './state';
import type { Api } from '../../types/api';
import type { Database } from '../../types/database';
import type { DownloadProgress } from '../../types/directory';

const MAX_ATTEMPTS = 3;

interface Sync {
  db: Database;
  api: Pick<Api, 'getDatasetVersion' | 'getTurbinePage'>;
  now: () => Date;
  onProgress: (progress: DownloadProgress) => void;
}

/** Brings the directory up to date. After a failure, the next call carries on at the same page. */
export async function syncDirectory(sync: Sync): Promise<void> {
  const { db, now } = sync;

  if (await isCurrent(sync)) {
    await db.transaction((transaction) =>
      transaction.runAsync('UPDATE syncState SET checkedAt = ?', [now().toISOString()]),
    );
    return;
  }

  for (let attempt = 1; attempt <= MAX_ATTEMPTS; attempt++) {
    if ((await download(sync)) === 'finished') return;

    // The rows are now part old and part new, which no version describes.
    await db.transaction((transaction) =>
      transaction.execAsync(
        'UPDATE syncState SET cursor = NULL, datasetVersion = NULL, checkedAt = NULL',
      ),
    );
  }
  throw new Error('The turbines on the server kept changing during the download.');
}

async function isCurrent({ db, api }: Sync): Promise<boolean> {
  const { datasetVersion, cursor } = await readSyncState(db);
  if (datasetVersion === null || cursor !== null) return false;

  return datasetVersion === (await api.getDatasetVersion());
}

async function download({ db, api, now, onProgress }: Sync): Promise<'finished' | 'outdated'> {
  let state = await readSyncState(db);

  do {
    const page = await api.getTurbinePage({
      since: state.datasetVersion ?? undefined,
      cursor: state.cursor ?? undefined,
    });
    if (page === 'outdatedCursor') return 'outdated';
    if (state.cursor !== null && page.datasetVersion !== state.downloadVersion) return 'outdated';

    state = await savePageOnce(db, state, page, now());
    onProgress({ loaded: state.loaded, total: state.total });
  } while (state.cursor !== null);

  return 'finished';
}

/** When two syncs overlap, both fetch the same page. The slower one drops its copy. */
function savePageOnce(
  db: Database,
  before: SyncState,
  page: TurbinePage,
  now: Date,
): Promise<SyncState> {
  return db.transaction(async (transaction) => {
    const { downloadNumber, cursor } = await readSyncState(transaction);
    if (downloadNumber === before.downloadNumber && cursor === before.cursor) {
      await savePage(transaction, page, now);
    }

    return readSyncState(transaction);
  });
}
