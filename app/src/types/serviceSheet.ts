import { z } from 'zod';

import { boltEntrySchema } from './boltEntry';
import { partSchema } from './part';
import { idSchema } from './stored';
import { timeEntrySchema } from './timeEntry';

/** A job has at most one sheet. A restore compares each of its lists as a whole. */
export const serviceSheetSchema = z.object({
  jobId: idSchema,
  times: z.array(timeEntrySchema),
  parts: z.array(partSchema),
  bolts: z.array(boltEntrySchema),
});
export type ServiceSheet = z.infer<typeof serviceSheetSchema>;

/** A saved list is null until its first entry, so a restore can tell that an empty one was emptied. */
export const savedSheetSchema = serviceSheetSchema.extend({
  times: serviceSheetSchema.shape.times.nullable(),
  parts: serviceSheetSchema.shape.parts.nullable(),
  bolts: serviceSheetSchema.shape.bolts.nullable(),
});
export type SavedSheet = z.infer<typeof savedSheetSchema>;

export type SheetList = Exclude<keyof ServiceSheet, 'jobId'>;
export type SheetEntries = { [L in SheetList]: ServiceSheet[L][number] };
export type SheetLists = { [L in SheetList]: SheetEntries[L][] };
