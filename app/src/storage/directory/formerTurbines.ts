import { type Turbine, turbineSchema } from '@turmlog/contract';

import { selectTurbines } from './turbines';
import type { SqlDriver, SqlParams, SqlReader } from '../../types/database';

/** Takes the turbines that match the SQL condition out of the directory, and keeps their last facts. */
export async function retireTurbines(
  transaction: SqlDriver,
  condition: string,
  params: SqlParams,
): Promise<void> {
  for (const turbine of await selectTurbines(transaction, `WHERE ${condition}`, params)) {
    await transaction.runAsync(
      'INSERT OR REPLACE INTO formerTurbines (id, turbine) VALUES (?, ?)',
      [turbine.id, JSON.stringify(turbine)],
    );
  }
  await transaction.runAsync(`DELETE FROM turbines WHERE ${condition}`, params);
}

export async function findFormerTurbine(db: SqlReader, id: string): Promise<Turbine | null> {
  const row = await db.getFirstAsync<{ turbine: string }>(
    'SELECT turbine FROM formerTurbines WHERE id = ?',
    [id],
  );

  return row && turbineSchema.parse(JSON.parse(row.turbine));
}
