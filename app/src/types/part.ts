import { z } from 'zod';

import { idSchema } from './stored';

export const PART_UNITS = ['piece', 'set', 'litre', 'kg', 'm'] as const;

export const partSchema = z.object({
  id: idSchema,
  quantity: z.number(),
  unit: z.enum(PART_UNITS),
  name: z.string(),
  articleNumber: z.string(),
  oldSerialNumber: z.string(),
  newSerialNumber: z.string(),
});
export type Part = z.infer<typeof partSchema>;

/** A suggestion fills in these fields, which stay the same from job to job. */
export type EarlierPart = Pick<Part, 'name' | 'articleNumber' | 'unit'>;
