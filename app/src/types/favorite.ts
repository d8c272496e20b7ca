import { z } from 'zod';

import { storedTurbineSchema, timeSchema } from './stored';

export const favoriteSchema = z.object({
  /** The turbine is saved as it was when it was starred, since it may leave the directory. */
  turbine: storedTurbineSchema,
  addedAt: timeSchema,
});
export type Favorite = z.infer<typeof favoriteSchema>;
