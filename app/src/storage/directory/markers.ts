import type { Turbine } from '@turmlog/contract';

import { boxParams, IS_IN_BOX } from './box';
import { filterParams, PASSES_FILTERS } from './filters';
import { groupByCell } from './mapCells';
import { NATURAL_ORDER, selectTurbines } from './turbines';
import { mergeOverlapping, type Bubble } from '../../rules/map/bubbles';
import { gridFor, isVisible } from '../../rules/map/grid';
import { toBounds, toBox, toPosition } from '../../rules/map/mercator';
import type { SqlReader } from '../../types/database';
import type { Filters } from '../../types/directory';
import type { Bounds, ClusterMarker, MapMarker, TurbineMarker, Viewport } from '../../types/map';

export async function findMarkers(
  db: SqlReader,
  viewport: Viewport,
  filters: Filters,
): Promise<MapMarker[]> {
  const grid = gridFor(viewport);
  if (grid === null) return [];

  const cells = await groupByCell(db, grid, filters);
  const bubbles = mergeOverlapping(cells, grid.spacing).filter((bubble) => isVisible(bubble, grid));

  const clusters = bubbles.filter((bubble) => bubble.count > 1);
  const singles = bubbles.filter((bubble) => bubble.count === 1);

  return [...clusters.map(toClusterMarker), ...(await findTurbineMarkers(db, singles, filters))];
}

/** Lists the turbines that share a spot on the map, with the standing ones before the planned ones. */
export function findTurbinesWithin(
  db: SqlReader,
  bounds: Bounds,
  filters: Filters,
): Promise<Turbine[]> {
  return selectTurbines(
    db,
    `WHERE ${IS_IN_BOX} AND ${PASSES_FILTERS} ORDER BY status = 'planned', ${NATURAL_ORDER}`,
    {
      ...boxParams(toBox(bounds)),
      ...filterParams(filters),
    },
  );
}

/** Finds the turbines by their coordinates, since a bubble with one turbine lies exactly on it. */
async function findTurbineMarkers(
  db: SqlReader,
  singles: Bubble[],
  filters: Filters,
): Promise<TurbineMarker[]> {
  const turbines = await db.getAllAsync<Pick<Turbine, 'id' | 'name' | 'status' | 'lat' | 'lon'>>(
    `SELECT turbines.id, name, status, lat, lon
     FROM json_each($points) AS point
     CROSS JOIN turbines ON x = point.value ->> 'x' AND y = point.value ->> 'y'
     WHERE ${PASSES_FILTERS}`,
    { $points: JSON.stringify(singles), ...filterParams(filters) },
  );

  return turbines.map(({ id, ...facts }) => ({
    kind: 'turbine',
    key: `${id}:${facts.status}`,
    turbineId: id,
    ...facts,
  }));
}

function toClusterMarker(bubble: Bubble): ClusterMarker {
  const { x, y, count, plannedCount } = bubble;

  return {
    kind: 'cluster',
    key: `${x}:${y}:${count}:${plannedCount}`,
    ...toPosition(bubble),
    count,
    plannedCount,
    bounds: toBounds(bubble),
  };
}
