import { z } from 'zod';

import { jobFindingSchema } from './finding';
import { idSchema, timeSchema } from './stored';

/** The points of a signature lie in a box of this size, whatever the size of the screen. */
export const SIGNATURE_BOX = { width: 600, height: 240 };

/** A stroke is a list of x and y pairs. */
const strokeSchema = z.array(z.tuple([z.int(), z.int()]));
export type Stroke = z.infer<typeof strokeSchema>;

export const signatureSchema = z.object({
  jobId: idSchema,
  role: z.enum(['technician', 'customer']),
  name: z.string(),
  /** There are no strokes while only the name has been typed. */
  strokes: z.array(strokeSchema),
  /** A customer who was not on site has neither a name nor strokes. */
  isAbsent: z.boolean(),
  signedAt: timeSchema,
  /** A signature is printed only while the job still equals this copy of what was signed. */
  signedContent: z.string(),
  /**
   * These findings stand above the signature, whatever other jobs say of them later. If the signature
   * was saved without them, the job's current findings do.
   */
  signedFindings: z
    .array(jobFindingSchema.omit({ photoIds: true }))
    .nullable()
    .default(null),
});
export type Signature = z.infer<typeof signatureSchema>;
