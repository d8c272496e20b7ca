import { type Turbine, turbineSchema } from '@turmlog/contract';

import { filterParams, PASSES_FILTERS } from './filters';
import type { SqlParams, SqlReader } from '../../types/database';
import type { DirectorySummary, ManufacturerCount, StatusFilter } from '../../types/directory';

type Flag = 'offshore' | 'temporarilyShutDown';
type TurbineRow = Omit<Turbine, Flag> & Record<Flag, number>;

const FIELDS = Object.keys(turbineSchema.shape).join(', ');

/** A farm stays together, and its shorter "WEA 2" comes before "WEA 10". */
export const NATURAL_ORDER = 'farmWords, length(nameWords), nameWords, id';

export async function findTurbine(db: SqlReader, id: string): Promise<Turbine | null> {
  const [turbine] = await selectTurbines(db, 'WHERE id = ?', [id]);

  return turbine ?? null;
}

/** Returns the turbines by id, and leaves out the ids that the directory does not have. */
export async function findTurbines(db: SqlReader, ids: string[]): Promise<Map<string, Turbine>> {
  const turbines = await selectTurbines(db, 'WHERE id IN (SELECT value FROM json_each(?))', [
    JSON.stringify(ids),
  ]);

  return new Map(turbines.map((turbine) => [turbine.id, turbine]));
}

/**
 * Lists the largest manufacturer first. One without turbines of that status counts 0, so that it
 * can still be unticked.
 */
export function countManufacturers(
  db: SqlReader,
  status: StatusFilter,
): Promise<ManufacturerCount[]> {
  return db.getAllAsync<ManufacturerCount>(
    `SELECT manufacturer AS name, sum(${PASSES_FILTERS}) AS count FROM turbines
     GROUP BY manufacturer ORDER BY count DESC, manufacturer NULLS LAST`,
    filterParams({ status, manufacturers: [] }),
  );
}

/** Returns null for an empty directory. */
export function summarizeDirectory(db: SqlReader): Promise<DirectorySummary | null> {
  return db.getFirstAsync(
    'SELECT count(*) AS count, max(updatedAt) AS updatedAt FROM turbines HAVING count > 0',
    [],
  );
}

/** `clauses` is the SQL that follows "FROM turbines". */
export async function selectTurbines(
  db: SqlReader,
  clauses: string,
  params: SqlParams,
): Promise<Turbine[]> {
  const rows = await db.getAllAsync<TurbineRow>(
    `SELECT ${FIELDS} FROM turbines ${clauses}`,
    params,
  );

  return rows.map((row) => ({
    ...row,
    offshore: row.offshore === 1,
    temporarilyShutDown: row.temporarilyShutDown === 1,
  }));
}
