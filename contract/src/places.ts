import { z } from 'zod';

import { numberParameter, positionQuerySchema } from './position.ts';

export const PLACE_CATEGORIES = ['hotel', 'fuel', 'food', 'supermarket', 'hospital'] as const;
export type PlaceCategory = (typeof PLACE_CATEGORIES)[number];

export const PLACE_RADIUS_KM = 25;
export const MAX_PLACES = 20;

export const placesQuerySchema = positionQuerySchema.extend({
  category: z.enum(PLACE_CATEGORIES),
  radiusKm: numberParameter
    .pipe(z.number().positive().max(PLACE_RADIUS_KM))
    .default(PLACE_RADIUS_KM)
    .describe(`At most ${PLACE_RADIUS_KM}, which is the default`),
  limit: numberParameter
    .pipe(z.int().positive().max(MAX_PLACES))
    .default(MAX_PLACES)
    .describe(`At most ${MAX_PLACES}, which is the default`),
});
export type PlacesQuery = z.infer<typeof placesQuerySchema>;

const placeSchema = z.object({
  id: z.string().describe('As in OpenStreetMap, such as way/42'),
  name: z.string().nullable(),
  lat: z.number(),
  lon: z.number(),
  distanceKm: z.number().describe('In a straight line'),
  phone: z.string().nullable(),
  openingHours: z.string().nullable().describe("In OpenStreetMap's notation"),
});
export type Place = z.infer<typeof placeSchema>;

export const placesSchema = z.array(placeSchema).describe('Nearest first');
