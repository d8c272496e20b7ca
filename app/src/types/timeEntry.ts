import { z } from 'zod';

import { idSchema } from './stored';

export const TIME_KINDS = ['work', 'travel', 'waiting'] as const;
export type TimeKind = (typeof TIME_KINDS)[number];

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
  /**
   * When the clocks go back, they show each time from 02:00 to 02:59 twice. Such a time means the
   * first of the two, unless its field is listed here.
   */
  inWinterTime: z.array(z.enum(['from', 'to'])).optional(),
  breakMinutes: z.int(),
  /** The distance counts only for travel. */
  distanceKm: z.number().nullable(),
});
export type TimeEntry = z.infer<typeof timeEntrySchema>;
