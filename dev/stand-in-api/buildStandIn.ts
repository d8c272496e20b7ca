import {
  MAX_PAGE_SIZE,
  placesQuerySchema,
  positionQuerySchema,
  turbinePageQuerySchema,
  weatherQuerySchema,
  type Turbine,
  type TurbinePage,
} from '@turmlog/contract';
import Fastify, { type FastifyInstance } from 'fastify';
import { validatorCompiler, type ZodTypeProvider } from 'fastify-type-provider-zod';

import { addFaultSwitch } from './faults.ts';
import { addPrinter } from './printer.ts';
import { addWeatherSwitch, sampleTurbineWeather } from './weatherSwitch.ts';
import type { PlaceFacts } from '../../server/src/db/places.ts';
import type { TurbineFacts } from '../../server/src/db/turbines.ts';
import { sampleGeocoder } from '../samples/address.ts';
import { sampleNews } from '../samples/news.ts';
import { nearestByBruteForce } from '../samples/places.ts';

const DATASET_VERSION = 'stand-in';

/** Serves every route of the API from sample data, with no database. */
export function buildStandIn(facts: TurbineFacts[], places: PlaceFacts[]): FastifyInstance {
  const turbines = facts.map((turbine) => ({ ...turbine, updatedAt: new Date().toISOString() }));
  const findTurbine = (id: string) => turbines.find((turbine) => turbine.id === id) ?? null;

  const server = Fastify({ forceCloseConnections: true }).withTypeProvider<ZodTypeProvider>();
  server.setValidatorCompiler(validatorCompiler);
  addFaultSwitch(server);
  addPrinter(server);
  addWeatherSwitch(server, (id) => Promise.resolve(findTurbine(id)));

  server.get('/turbines/version', () => ({ datasetVersion: DATASET_VERSION }));

  server.get('/turbines', { schema: { querystring: turbinePageQuerySchema } }, ({ query }) =>
    pageFrom(turbines, Number(query.cursor ?? 0), query.limit),
  );

  server.get(
    '/weather',
    { schema: { querystring: weatherQuerySchema } },
    async ({ query }, reply) => {
      const turbine = findTurbine(query.turbineId);
      if (!turbine) return reply.code(404).send({ message: 'No turbine has this id' });

      return sampleTurbineWeather(turbine);
    },
  );

  server.get(
    '/geocode/reverse',
    { schema: { querystring: positionQuerySchema } },
    async ({ query }) => ({
      address: await sampleGeocoder.fetchAddress(query),
    }),
  );

  server.get('/poi', { schema: { querystring: placesQuerySchema } }, ({ query }) =>
    nearestByBruteForce(places, query),
  );

  server.get('/news', () => sampleNews(new Date()));

  return server;
}

function pageFrom(turbines: Turbine[], start: number, limit = MAX_PAGE_SIZE): TurbinePage {
  const end = start + limit;

  return {
    datasetVersion: DATASET_VERSION,
    full: true,
    total: turbines.length,
    turbines: turbines.slice(start, end),
    removedIds: [],
    nextCursor: end < turbines.length ? String(end) : null,
  };
}
