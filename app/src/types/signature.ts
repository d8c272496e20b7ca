import { z } from 'zod';

import { idSchema, timeSchema } from './stored';

/** The points of a signature lie in a box of this size, whatever the size of the screen. */
export const SIGNATURE_BOX = { width: 600, height: 240 };

export const signatureSchema = z.object({
  jobId: idSchema,
  role: z.enum(['technician', 'customer']),
  name: z.string(),
  /** Each stroke is a list of x and y pairs. */
  strokes: z.array(z.array(z.tuple([z.int(), z.int()]))),
  /** A customer who was not on site has neither a name nor strokes. */
  isAbsent: z.boolean(),
  signedAt: timeSchema,
  /** A signature is printed only while the job still equals this copy of what was signed. */
  signedContent: z.string(),
});
export type Signature = z.infer<typeof signatureSchema>;
