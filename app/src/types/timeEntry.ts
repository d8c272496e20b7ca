import { z } from 'zod';

import { idSchema } from './stored';

export const TIME_KINDS = ['work', 'travel', 'waiting'] as const;

/** A clock time is "07:30" on Berlin's clocks. */
const clockTimeSchema = z.iso.time({ precision: -1 });

export const timeEntrySchema = z.object({
  id: idSchema,
  day: z.iso.date(),
  people: z.array(z.string()),
  kind: z.enum(TIME_KINDS),
  from: clockTimeSchema,
  /** The end is null while the work goes on. An end before the start is on the next day. */
  to: clockTimeSchema.nullable(),
  breakMinutes: z.int(),
  /** The distance counts only for travel. */
  distanceKm: z.number().nullable(),
});
export type TimeEntry = z.infer<typeof timeEntrySchema>;
