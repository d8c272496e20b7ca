import { type Turbine, turbineSchema } from '@turmlog/contract';

import type { Database, SqlReader } from '../../types/database';

export interface Favorite {
  /** As it was when it was starred, since it may leave the register. */
  turbine: Turbine;
  addedAt: string;
}

/** Newest first. */
export async function listFavorites(db: SqlReader): Promise<Favorite[]> {
  const rows = await db.getAllAsync<{ turbine: string; addedAt: string }>(
    'SELECT turbine, addedAt FROM favorites ORDER BY addedAt DESC, turbineId',
    [],
  );

  return rows.map(({ turbine, addedAt }) => ({
    turbine: turbineSchema.parse(JSON.parse(turbine)),
    addedAt,
  }));
}

export async function addFavorite(db: Database, { turbine, addedAt }: Favorite): Promise<void> {
  await db.write((transaction) =>
    transaction.runAsync(
      'INSERT OR IGNORE INTO favorites (turbineId, turbine, addedAt) VALUES (?, ?, ?)',
      [turbine.id, JSON.stringify(turbine), addedAt],
    ),
  );
}

export async function removeFavorite(db: Database, turbineId: string): Promise<void> {
  await db.write((transaction) =>
    transaction.runAsync('DELETE FROM favorites WHERE turbineId = ?', [turbineId]),
  );
}
