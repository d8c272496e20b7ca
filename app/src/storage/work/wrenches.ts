import { z } from 'zod';

import type { Database, SqlReader } from '../../types/database';
import type { Wrench } from '../../types/torque';

type WrenchRow = Omit<Wrench, 'chart'> & { chart: string };

const chartSchema = z.array(z.object({ pressure: z.number(), torque: z.number() }));

export async function listWrenches(db: SqlReader): Promise<Wrench[]> {
  const rows = await db.getAllAsync<WrenchRow>(
    'SELECT * FROM wrenches ORDER BY name COLLATE NOCASE, id',
    [],
  );

  return rows.map((row) => ({ ...row, chart: chartSchema.parse(JSON.parse(row.chart)) }));
}

export async function saveWrench(db: Database, wrench: Wrench): Promise<void> {
  const { id, name, pressureUnit, torqueUnit, chart, updatedAt } = wrench;

  await db.write((transaction) =>
    transaction.runAsync(
      `REPLACE INTO wrenches (id, name, pressureUnit, torqueUnit, chart, updatedAt)
       VALUES (?, ?, ?, ?, ?, ?)`,
      [id, name, pressureUnit, torqueUnit, JSON.stringify(chart), updatedAt],
    ),
  );
}

export async function deleteWrench(db: Database, id: string): Promise<void> {
  await db.write((transaction) => transaction.runAsync('DELETE FROM wrenches WHERE id = ?', [id]));
}
