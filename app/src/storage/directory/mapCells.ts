import { boxParams, IS_IN_BOX } from './box';
import { filterParams, PASSES_FILTERS } from './filters';
import type { Bubble } from '../../rules/map/bubbles';
import { type Grid, TILE_SIZE } from '../../rules/map/grid';
import type { SqlParams, SqlReader } from '../../types/database';
import type { Filters } from '../../types/directory';

const IS_SHOWN = `${IS_IN_BOX} AND ${PASSES_FILTERS}`;
// A JavaScript number arrives as a real, and only integers divide into whole cells.
const CELL = 'x / CAST($cellSize AS INTEGER), y / CAST($cellSize AS INTEGER)';

/** Each cell that holds turbines gives one bubble. */
export async function groupByCell(db: SqlReader, grid: Grid, filters: Filters): Promise<Bubble[]> {
  const isMadeOfTiles = grid.cellSize % TILE_SIZE === 0;
  const canUseTiles = isMadeOfTiles && (await hasTiles(db));

  return canUseTiles ? groupTiles(db, grid, filters) : groupTurbines(db, grid, filters);
}

/** There are no tiles during a download. */
async function hasTiles(db: SqlReader): Promise<boolean> {
  return (await db.getFirstAsync('SELECT 1 FROM mapTiles LIMIT 1', [])) !== null;
}

export function groupTurbines(db: SqlReader, grid: Grid, filters: Filters): Promise<Bubble[]> {
  return db.getAllAsync<Bubble>(
    `SELECT count(*) AS count, sum(status = 'planned') AS plannedCount,
       round(avg(x)) AS x, round(avg(y)) AS y,
       min(x) AS minX, min(y) AS minY, max(x) AS maxX, max(y) AS maxY
     FROM turbines
     WHERE ${IS_SHOWN}
     GROUP BY ${CELL}`,
    cellParams(grid, filters),
  );
}

/** For cells that are made of whole tiles, this gives the same as `groupTurbines` from fewer rows. */
export function groupTiles(db: SqlReader, grid: Grid, filters: Filters): Promise<Bubble[]> {
  return db.getAllAsync<Bubble>(
    `SELECT sum(count) AS count, sum(iif(status = 'planned', count, 0)) AS plannedCount,
       round(1.0 * sum(sumX) / sum(count)) AS x, round(1.0 * sum(sumY) / sum(count)) AS y,
       min(minX) AS minX, min(minY) AS minY, max(maxX) AS maxX, max(maxY) AS maxY
     FROM mapTiles
     WHERE ${filters.manufacturers.length === 0 ? 'isTotal' : 'NOT isTotal'} AND ${IS_SHOWN}
     GROUP BY ${CELL}`,
    cellParams(grid, filters),
  );
}

function cellParams(grid: Grid, filters: Filters): SqlParams {
  return { $cellSize: grid.cellSize, ...boxParams(grid.searched), ...filterParams(filters) };
}
