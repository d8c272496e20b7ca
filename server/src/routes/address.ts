import {
  addressSchema,
  errorSchema,
  positionQuerySchema,
  type AddressResponse,
  type Position,
} from '@turmlog/contract';
import { millisecondsInDay } from 'date-fns/constants';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';

import { createProviderCache } from '../providers/providerCache.ts';

const ADDRESS_TTL_MILLIS = 30 * millisecondsInDay;
/** Four decimals round a position to about 10 m. */
const DECIMALS = 4;
/** This route has a lower limit, because each new position costs a call and a row in the database. */
const RATE_LIMIT_SHARE = 1 / 20;

export interface Geocoder {
  name: string;
  fetchAddress: (position: Position) => Promise<string | null>;
}

interface Dependencies {
  pool: Pool;
  geocoder: Geocoder | null;
  now: () => Date;
  rateLimitPerMinute: number;
}

const schema = {
  summary: 'The address nearest to a position',
  querystring: positionQuerySchema,
  response: { 200: addressSchema, '4xx': errorSchema, '5xx': errorSchema },
};

export const addressRoutes: FastifyPluginAsyncZod<Dependencies> = async (
  server,
  { pool, geocoder, now, rateLimitPerMinute },
) => {
  const config = { rateLimit: { max: Math.ceil(rateLimitPerMinute * RATE_LIMIT_SHARE) } };
  const cachedAddress =
    geocoder &&
    createProviderCache<AddressResponse>(
      { pool, now, log: server.log },
      { provider: geocoder.name, ttlMillis: ADDRESS_TTL_MILLIS },
    );

  server.get('/geocode/reverse', { schema, config }, async (request) => {
    if (!cachedAddress) return { address: null };

    const lat = Number(request.query.lat.toFixed(DECIMALS));
    const lon = Number(request.query.lon.toFixed(DECIMALS));

    const { response } = await cachedAddress(`${lat},${lon}`, async () => ({
      address: await geocoder.fetchAddress({ lat, lon }),
    }));
    return response;
  });
};
