import { rebuildMapTiles } from './mapTiles';
import { rebuildPlaceWords } from './placeWords';
import type { Database, SqlDriver } from '../../types/database';

export async function rebuildDerivedTables(transaction: SqlDriver): Promise<void> {
  await rebuildPlaceWords(transaction);
  await rebuildMapTiles(transaction);
}

/** A directory that was downloaded before it had these tables gets them without a connection. */
export async function fillMissingDerivedTables(db: Database): Promise<void> {
  const missing = await db.getFirstAsync(
    'SELECT 1 FROM syncState WHERE usable AND NOT EXISTS (SELECT 1 FROM placeWords)',
    [],
  );

  if (missing) await db.transaction(rebuildDerivedTables);
}
