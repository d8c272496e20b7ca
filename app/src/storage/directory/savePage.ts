import type { Turbine, TurbinePage } from '@turmlog/contract';

import { rebuildDerivedTables } from './derivedTables';
import { retireTurbines } from './formerTurbines';
import { clearMapTiles } from './mapTiles';
import { toRows } from './rows';
import { readSyncState } from './state';
import { markChangedHubHeights } from './weather';
import type { SqlDriver } from '../../types/database';

/** Saves the turbines together with the cursor, so that the two never disagree. */
export async function savePage(
  transaction: SqlDriver,
  page: TurbinePage,
  now: Date,
): Promise<void> {
  const { cursor } = await readSyncState(transaction);
  if (cursor === null) await beginDownload(transaction, page);

  const { downloadNumber } = await readSyncState(transaction);
  await upsertTurbines(transaction, page.turbines, downloadNumber);
  await retireTurbines(transaction, 'id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(page.removedIds),
  ]);
  await transaction.runAsync('UPDATE syncState SET cursor = ?, loaded = loaded + ?', [
    page.nextCursor,
    page.turbines.length,
  ]);

  // Each page outdates the tiles, so the map does without them until the last one is in.
  await clearMapTiles(transaction);
  if (page.nextCursor === null) await finishDownload(transaction, page, now);
}

export async function upsertTurbines(
  transaction: SqlDriver,
  turbines: Turbine[],
  downloadNumber: number,
): Promise<void> {
  const rows = toRows(turbines, downloadNumber);
  if (!rows[0]) return;

  // The rows are sent as arrays, because SQLite finds a JSON value much faster by position than by name.
  const columns = Object.keys(rows[0]);
  await transaction.runAsync(
    `INSERT OR REPLACE INTO turbines (${columns.join()})
     SELECT ${columns.map((_, index) => `value ->> ${index}`).join()} FROM jsonb_each(?)`,
    [JSON.stringify(rows.map((row) => Object.values(row)))],
  );
}

async function beginDownload(transaction: SqlDriver, page: TurbinePage): Promise<void> {
  await transaction.runAsync(
    `UPDATE syncState
     SET downloadNumber = downloadNumber + 1, downloadVersion = ?, loaded = 0, total = ?`,
    [page.datasetVersion, page.total],
  );

  if (page.full) await transaction.execAsync('UPDATE syncState SET datasetVersion = NULL');
}

async function finishDownload(transaction: SqlDriver, page: TurbinePage, now: Date): Promise<void> {
  // Deleting only now keeps the directory usable all through the download.
  if (page.full) {
    await retireTurbines(
      transaction,
      'downloadNumber < (SELECT downloadNumber FROM syncState)',
      [],
    );
  }

  await rebuildDerivedTables(transaction);
  await markChangedHubHeights(transaction);
  await transaction.runAsync('UPDATE syncState SET usable = 1, datasetVersion = ?, checkedAt = ?', [
    page.datasetVersion,
    now.toISOString(),
  ]);
}
