import type { TurbinePage } from '@turmlog/contract';

import { TILE_SIZE } from '../../rules/map/grid';
import type { SqlDriver } from '../../types/database';

const FILL_MAP_TILES = `
  INSERT INTO mapTiles
  SELECT FALSE, x - x % ${TILE_SIZE} AS tileX, y - y % ${TILE_SIZE} AS tileY, status, manufacturer,
    count(*), sum(x), sum(y), min(x), min(y), max(x), max(y)
  FROM turbines
  GROUP BY tileX, tileY, status, manufacturer;

  INSERT INTO mapTiles
  SELECT TRUE, x, y, status, NULL,
    sum(count), sum(sumX), sum(sumY), min(minX), min(minY), max(maxX), max(maxY)
  FROM mapTiles
  GROUP BY x, y, status`;

/** The migration fills the table too, because the next download may be a week away. */
export const MAP_TILES_MIGRATION = `
  -- A row sums up the turbines of one status and manufacturer in the tile whose corner is x, y.
  CREATE TABLE mapTiles (
    -- Where this is set, the row sums up all manufacturers, which is what most views need.
    isTotal INTEGER NOT NULL,
    x INTEGER NOT NULL,
    y INTEGER NOT NULL,
    status TEXT NOT NULL,
    manufacturer TEXT,
    count INTEGER NOT NULL,
    sumX INTEGER NOT NULL,
    sumY INTEGER NOT NULL,
    minX INTEGER NOT NULL,
    minY INTEGER NOT NULL,
    maxX INTEGER NOT NULL,
    maxY INTEGER NOT NULL
  );
  ${FILL_MAP_TILES};`;

/** Each saved page outdates the tiles, so they stay empty until a download's last page is in. */
export async function updateMapTiles(transaction: SqlDriver, page: TurbinePage): Promise<void> {
  await transaction.execAsync('DELETE FROM mapTiles');
  if (page.nextCursor === null) await transaction.execAsync(FILL_MAP_TILES);
}
