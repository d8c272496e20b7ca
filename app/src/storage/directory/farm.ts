import type { Turbine } from '@turmlog/contract';

import { boxParams, IS_IN_BOX } from './box';
import { selectTurbines } from './turbines';
import { boundsAround } from '../../rules/geo';
import { toBox } from '../../rules/map/mercator';
import { isSameFarm, MAX_FARM_WIDTH_M } from '../../rules/sameFarm';
import type { SqlReader } from '../../types/database';

const byName = new Intl.Collator('de', { numeric: true });

/** Lists the turbine and the others of its farm by name, with the planned ones last. */
export async function listFarmTurbines(db: SqlReader, turbine: Turbine): Promise<Turbine[]> {
  const candidates = await selectTurbines(
    db,
    `WHERE id != $id AND ((${IS_IN_BOX}) OR municipality = $municipality)`,
    {
      ...boxParams(toBox(boundsAround(turbine, MAX_FARM_WIDTH_M))),
      $id: turbine.id,
      $municipality: turbine.municipality,
    },
  );

  return [turbine, ...candidates.filter((other) => isSameFarm(turbine, other))].sort(
    (a, b) =>
      Number(a.status === 'planned') - Number(b.status === 'planned') ||
      byName.compare(a.name, b.name),
  );
}
