import type { Turbine } from '@turmlog/contract';

import { CUSTOMER_BY_FARM, TURBINES_PER_FARM } from './sampleCrew';
import type { Spot } from './types';
import { NEARNESS, nearnessParams } from '../../../app/src/storage/directory/nearest';
import { NATURAL_ORDER, selectTurbines } from '../../../app/src/storage/directory/turbines';
import type { SqlReader } from '../../../app/src/types/database';

/** The crew sets out from Schladen in Lower Saxony. */
const DEPOT = { lat: 52.02, lon: 10.54 };

const IS_IN_SERVICE = "status = 'existing' AND NOT offshore";

/** Returns the turbines of the nearest farms that are large enough for the week. */
export async function findFarms(db: SqlReader): Promise<Turbine[][]> {
  const farms = await db.getAllAsync<Pick<Turbine, 'windFarm' | 'district'>>(
    `SELECT windFarm, district FROM turbines WHERE windFarm IS NOT NULL AND ${IS_IN_SERVICE}
     GROUP BY windFarm, district HAVING count(*) >= $size ORDER BY min(${NEARNESS}) LIMIT $limit`,
    { ...nearnessParams(DEPOT), $size: TURBINES_PER_FARM, $limit: CUSTOMER_BY_FARM.length },
  );

  return Promise.all(
    farms.map(({ windFarm, district }) =>
      selectTurbines(
        db,
        `WHERE windFarm = ? AND district IS ? AND ${IS_IN_SERVICE} ORDER BY ${NATURAL_ORDER}`,
        [windFarm, district],
      ),
    ),
  );
}

export function turbineAt(farms: Turbine[][], [farm, index]: Spot): Turbine {
  const turbine = farms[farm]?.[index];
  if (!turbine) throw new Error('The directory has too few farms for the sample week.');

  return turbine;
}
