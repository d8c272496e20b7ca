import type { z } from 'zod';

import { DamagedRecordError } from '../../rules/damage';

export function parseStored<Value>(schema: z.ZodType<Value>, json: string): Value {
  try {
    return schema.parse(JSON.parse(json));
  } catch (cause) {
    throw new DamagedRecordError('A stored record cannot be read.', { cause });
  }
}

/**
 * A reader calls this for each damaged record that it skips. Without the callback, the reader
 * throws.
 */
export type OnDamaged = () => void;

export function toRecords<Row, Item>(
  rows: Row[],
  toRecord: (row: Row) => Item,
  onDamaged?: OnDamaged,
): Item[] {
  const records: Item[] = [];
  for (const row of rows) {
    try {
      records.push(toRecord(row));
    } catch (error) {
      if (onDamaged && error instanceof DamagedRecordError) onDamaged();
      else throw error;
    }
  }

  return records;
}
