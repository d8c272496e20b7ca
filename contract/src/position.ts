import { z } from 'zod';

/** Coercion alone would take an empty parameter for 0. */
export const numberParameter = z
  .string()
  .regex(z.regexes.number, 'must be a number')
  .transform(Number);

export const positionQuerySchema = z.object({
  lat: numberParameter.pipe(z.number().min(-90).max(90)),
  lon: numberParameter.pipe(z.number().min(-180).max(180)),
});
export type Position = z.infer<typeof positionQuerySchema>;
