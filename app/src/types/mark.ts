import { z } from 'zod';

/**
 * A spot on a photo is measured from the photo's centre, in units of which its long edge has this
 * many. So a mark keeps its place at any size of the photo, and a circle stays round.
 */
export const LONG_EDGE_UNITS = 2000;

const coordinateSchema = z.number().min(-LONG_EDGE_UNITS).max(LONG_EDGE_UNITS);
const spotSchema = z.object({ x: coordinateSchema, y: coordinateSchema });
export type Spot = z.infer<typeof spotSchema>;

export const MARK_SHAPES = ['arrow', 'circle'] as const;
export type MarkShape = (typeof MARK_SHAPES)[number];

/** An arrow runs from its tail to its tip, and a circle from its centre to its rim. */
export const markSchema = z.object({
  shape: z.enum(MARK_SHAPES),
  from: spotSchema,
  to: spotSchema,
});
export type Mark = z.infer<typeof markSchema>;
