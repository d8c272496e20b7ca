import { parseStored, toRecords, type OnDamaged } from './parseStored';
import type { RecordKind } from './recordKind';
import { upsertRow, type RowOf } from './rows';
import type { Database, SqlDriver, SqlReader } from '../../types/database';
import { wrenchSchema, type Wrench } from '../../types/torque';

const chartSchema = wrenchSchema.shape.chart;

export async function listWrenches(db: SqlReader, onDamaged?: OnDamaged): Promise<Wrench[]> {
  const rows = await db.getAllAsync<RowOf<Wrench>>(
    'SELECT * FROM wrenches ORDER BY name COLLATE NOCASE, id',
    [],
  );

  return toRecords(
    rows,
    (row) => ({ ...row, chart: parseStored(chartSchema, row.chart) }),
    onDamaged,
  );
}

export function saveWrench(db: Database, wrench: Wrench): Promise<void> {
  return db.transaction((transaction) => writeWrenches(transaction, [wrench]));
}

async function writeWrenches(transaction: SqlDriver, wrenches: Wrench[]): Promise<void> {
  for (const { id, chart, ...rest } of wrenches) {
    await upsertRow(transaction, 'wrenches', { id }, { ...rest, chart: JSON.stringify(chart) });
  }
}

export async function deleteWrench(db: Database, id: string): Promise<void> {
  await db.transaction((transaction) =>
    transaction.runAsync('DELETE FROM wrenches WHERE id = ?', [id]),
  );
}

export const wrenchKind: RecordKind<'wrenches'> = {
  keyOf: ({ id }) => id,
  jobIdOf: () => null,
  fields: {
    name: {},
    chart: { togetherWith: ['pressureUnit', 'torqueUnit'] },
    calibratedUntil: {},
  },
  readAll: (db, _files, onDamaged) => listWrenches(db, onDamaged),
  writeAll: writeWrenches,
};
