import { errorSchema, placesQuerySchema, placesSchema } from '@turmlog/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';

import { findNearestPlaces, hasPlaces } from '../db/places.ts';

const NOT_IMPORTED = { message: 'No places of this category have been imported yet.' };

const schema = {
  summary: 'The places of a category that are nearest to a position',
  querystring: placesQuerySchema,
  response: { 200: placesSchema, 400: errorSchema, 503: errorSchema },
};

export const placeRoutes: FastifyPluginAsyncZod<{ pool: Pool }> = async (server, { pool }) => {
  server.get('/poi', { schema }, async ({ query }, reply) => {
    const places = await findNearestPlaces(pool, query);

    // An empty list would tell a crew that there is no hospital.
    if (places.length === 0 && !(await hasPlaces(pool, query.category))) {
      return reply.code(503).send(NOT_IMPORTED);
    }
    return places;
  });
};
