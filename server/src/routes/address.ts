import {
  addressSchema,
  errorSchema,
  positionQuerySchema,
  type AddressAnswer,
  type Position,
} from '@turmlog/contract';
import { millisecondsInDay } from 'date-fns/constants';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';

import { createCallAllowance } from '../callAllowance.ts';
import { createProviderCache } from '../providers/providerCache.ts';

const ADDRESS_FRESH_MS = 30 * millisecondsInDay;
/** About 10 m. */
const DECIMALS = 4;

export interface Geocoder {
  name: string;
  fetchAddress: (position: Position) => Promise<string | null>;
}

interface Dependencies {
  pool: Pool;
  geocoder: Geocoder | null;
  now: () => Date;
  providerCallsPerDay: number;
}

const schema = {
  summary: 'The address nearest to a position',
  querystring: positionQuerySchema,
  response: { 200: addressSchema, '4xx': errorSchema, '5xx': errorSchema },
};

export function addressRoutes({
  pool,
  geocoder,
  now,
  providerCallsPerDay,
}: Dependencies): FastifyPluginCallbackZod {
  return (server, _options, done) => {
    const chargeTo = createCallAllowance(server, providerCallsPerDay);
    const cachedAddress =
      geocoder &&
      createProviderCache<AddressAnswer>(
        { pool, now, log: server.log },
        { provider: geocoder.name, freshMs: ADDRESS_FRESH_MS },
      );

    server.get('/geocode/reverse', { schema }, async (request) => {
      if (!cachedAddress) return { address: null };

      const lat = Number(request.query.lat.toFixed(DECIMALS));
      const lon = Number(request.query.lon.toFixed(DECIMALS));
      const charge = chargeTo(request);

      const { answer } = await cachedAddress(`${lat},${lon}`, async () => ({
        address: await charge(() => geocoder.fetchAddress({ lat, lon })),
      }));
      return answer;
    });

    done();
  };
}
