import { z } from 'zod';

import { replaceRow } from './rows';
import type { Database, SqlDriver, SqlReader } from '../../types/database';
import type { Wrench } from '../../types/torque';

type WrenchRow = Omit<Wrench, 'chart'> & { chart: string };

export const chartSchema = z.array(z.object({ pressure: z.number(), torque: z.number() }));

export async function listWrenches(db: SqlReader): Promise<Wrench[]> {
  const rows = await db.getAllAsync<WrenchRow>(
    'SELECT * FROM wrenches ORDER BY name COLLATE NOCASE, id',
    [],
  );

  return rows.map((row) => ({ ...row, chart: chartSchema.parse(JSON.parse(row.chart)) }));
}

export function saveWrench(db: Database, wrench: Wrench): Promise<void> {
  return db.write((transaction) => writeWrench(transaction, wrench));
}

export function writeWrench(transaction: SqlDriver, wrench: Wrench): Promise<void> {
  return replaceRow(transaction, 'wrenches', { ...wrench, chart: JSON.stringify(wrench.chart) });
}

export async function deleteWrench(db: Database, id: string): Promise<void> {
  await db.write((transaction) => transaction.runAsync('DELETE FROM wrenches WHERE id = ?', [id]));
}
