import type { Position, Turbine } from '@turmlog/contract';

import { boxParams, IS_IN_BOX } from './box';
import { filterParams, PASSES_FILTERS } from './filters';
import { NATURAL_ORDER, selectTurbines } from './turbines';
import { SAME_SPOT_M, existingFirst } from '../../rules/existingFirst';
import { NO_FILTERS } from '../../rules/filters';
import { boundsAround, distanceM, METRES_PER_DEGREE, toRadians } from '../../rules/geo';
import { toBox } from '../../rules/map/mercator';
import type { SqlReader } from '../../types/database';
import type { Filters } from '../../types/directory';

/**
 * Orders turbines as their distance does, without trigonometry for each row.
 * A degree of longitude counts as much as it does halfway between the two latitudes.
 */
export const NEARNESS = `(lat - $lat) * (lat - $lat)
  + (lon - $lon) * (lon - $lon) * ($lonWeight + $lonWeightSlope * (lat - $lat))`;

/** NEARNESS grows with the square of the distance. */
export function nearnessAt(metres: number): number {
  return (metres / METRES_PER_DEGREE) ** 2;
}

export function nearnessParams({ lat, lon }: Position): Record<string, number> {
  const cos = Math.cos(toRadians(lat));
  const sin = Math.sin(toRadians(lat));

  return {
    $lat: lat,
    $lon: lon,
    $lonWeight: cos * cos,
    $lonWeightSlope: -cos * sin * toRadians(1),
  };
}

export interface NearestOptions {
  radiusM: number;
  limit: number;
  filters?: Filters;
}

/** SQLite reads a negative LIMIT as none. */
const NO_LIMIT = -1;

/** Sorts by distance, except that a standing turbine comes before one that is planned on its spot. */
export async function findNearestTurbines(
  db: SqlReader,
  position: Position,
  reach: NearestOptions,
): Promise<Turbine[]> {
  const nearest = await selectByDistance(db, position, reach);
  const lastPlanned = nearest.filter(({ status }) => status === 'planned').pop();
  if (!lastPlanned) return nearest;

  // The limit may have cut off a turbine that stands just behind a planned one.
  const around = await selectByDistance(db, position, {
    ...reach,
    radiusM: distanceM(position, lastPlanned) + SAME_SPOT_M,
    limit: NO_LIMIT,
  });
  return existingFirst(around.length > nearest.length ? around : nearest).slice(0, reach.limit);
}

async function selectByDistance(
  db: SqlReader,
  position: Position,
  { radiusM, limit, filters = NO_FILTERS }: NearestOptions,
): Promise<Turbine[]> {
  const turbines = await selectTurbines(
    db,
    `WHERE ${IS_IN_BOX} AND ${PASSES_FILTERS}
     ORDER BY ${NEARNESS}, ${NATURAL_ORDER} LIMIT $limit`,
    {
      ...nearnessParams(position),
      ...filterParams(filters),
      ...boxParams(toBox(boundsAround(position, radiusM))),
      $limit: limit,
    },
  );
  return turbines.filter((turbine) => distanceM(position, turbine) <= radiusM);
}
