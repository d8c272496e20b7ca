import type { z } from 'zod';

import { DamagedRecordError } from '../../rules/damage';

export function parseStored<Value>(schema: z.ZodType<Value>, json: string): Value {
  try {
    return schema.parse(JSON.parse(json));
  } catch (cause) {
    throw new DamagedRecordError('A stored record cannot be read.', { cause });
  }
}
