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

export async function clearMapTiles(transaction: SqlDriver): Promise<void> {
  await transaction.execAsync('DELETE FROM mapTiles');
}

export async function rebuildMapTiles(transaction: SqlDriver): Promise<void> {
  await clearMapTiles(transaction);
  await transaction.execAsync(FILL_MAP_TILES);
}
