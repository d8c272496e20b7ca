import type { Database, SqlReader } from '../../types/database';
import type { HistoryEntry } from '../../types/directory';

const HISTORY_LENGTH = 50;
const NEWEST_FIRST = 'ORDER BY at DESC, rowid DESC';

export function listHistory(db: SqlReader): Promise<HistoryEntry[]> {
  return db.getAllAsync<HistoryEntry>(
    `SELECT turbineId, query, at FROM history ${NEWEST_FIRST}`,
    [],
  );
}

/** Takes the entries newest first. A turbine is listed once, at its latest visit. */
export function addToHistory(db: Database, entries: HistoryEntry[]): Promise<void> {
  return db.transaction(async (transaction) => {
    for (const { turbineId, query, at } of [...entries].reverse()) {
      await transaction.runAsync('REPLACE INTO history (turbineId, query, at) VALUES (?, ?, ?)', [
        turbineId,
        query,
        at,
      ]);
    }

    await transaction.runAsync(
      `DELETE FROM history WHERE rowid NOT IN (SELECT rowid FROM history ${NEWEST_FIRST} LIMIT ?)`,
      [HISTORY_LENGTH],
    );
  });
}

export async function removeFromHistory(db: Database, entries: HistoryEntry[]): Promise<void> {
  await db.transaction((transaction) =>
    transaction.runAsync(
      'DELETE FROM history WHERE turbineId IN (SELECT value FROM json_each(?))',
      [JSON.stringify(entries.map((entry) => entry.turbineId))],
    ),
  );
}
