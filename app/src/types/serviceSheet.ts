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

export type SheetList = Exclude<keyof ServiceSheet, 'jobId'>;
export type SheetEntries = { [L in SheetList]: ServiceSheet[L][number] };
export type SheetLists = { [L in SheetList]: SheetEntries[L][] };
