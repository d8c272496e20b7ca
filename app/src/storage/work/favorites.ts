import { toRecords, type OnDamaged } from './parseStored';
import type { RecordKind } from './recordKind';
import { turbineFromJson, turbineToJson } from './turbineJson';
import type { Database, SqlDriver, SqlReader } from '../../types/database';
import type { Favorite } from '../../types/favorite';

/** Lists the favorites with the newest first. */
export async function listFavorites(db: SqlReader, onDamaged?: OnDamaged): Promise<Favorite[]> {
  const rows = await db.getAllAsync<{ turbine: string; addedAt: string }>(
    'SELECT turbine, addedAt FROM favorites ORDER BY addedAt DESC, turbineId',
    [],
  );

  return toRecords(
    rows,
    ({ turbine, addedAt }) => ({
      turbine: turbineFromJson(turbine),
      addedAt,
    }),
    onDamaged,
  );
}

export function addFavorite(db: Database, favorite: Favorite): Promise<void> {
  return db.transaction((transaction) => writeFavorites(transaction, [favorite]));
}

async function writeFavorites(transaction: SqlDriver, favorites: Favorite[]): Promise<void> {
  for (const { turbine, addedAt } of favorites) {
    await transaction.runAsync(
      'INSERT OR IGNORE INTO favorites (turbineId, turbine, addedAt) VALUES (?, ?, ?)',
      [turbine.id, turbineToJson(turbine), addedAt],
    );
  }
}

export async function removeFavorite(db: Database, turbineId: string): Promise<void> {
  await db.transaction((transaction) =>
    transaction.runAsync('DELETE FROM favorites WHERE turbineId = ?', [turbineId]),
  );
}

export const favoriteKind: RecordKind<'favorites'> = {
  keyOf: ({ turbine }) => turbine.id,
  jobIdOf: () => null,
  fields: {},
  readAll: (db, _files, onDamaged) => listFavorites(db, onDamaged),
  writeAll: writeFavorites,
};
