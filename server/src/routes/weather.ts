import { errorSchema, weatherQuerySchema, weatherSchema } from '@turmlog/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';

import { sendGzippedJson, SENDS_GZIPPED_JSON } from '../gzippedJson.ts';
import { createWeatherLookup, type WeatherProviders } from '../weather/weatherLookup.ts';

interface Dependencies {
  pool: Pool;
  providers: WeatherProviders;
  now: () => Date;
}

const options = {
  ...SENDS_GZIPPED_JSON,
  schema: {
    summary: "A turbine's current weather, 14 days of hours, and official warnings",
    querystring: weatherQuerySchema,
    response: { 200: weatherSchema, '4xx': errorSchema, '5xx': errorSchema },
  },
};

export const weatherRoutes: FastifyPluginAsyncZod<Dependencies> = async (
  server,
  { pool, providers, now },
) => {
  const lookUp = createWeatherLookup({ pool, now, log: server.log }, providers);

  server.get('/weather', options, async (request, reply) => {
    const gzippedJson = await lookUp(request.query.turbineId);
    if (!gzippedJson) return reply.code(404).send({ message: 'No turbine has this id' });

    // The app takes the server's time from the Date header, so no cache may replay a response.
    reply.headers({ date: now().toUTCString(), 'cache-control': 'no-store' });
    return sendGzippedJson(reply, gzippedJson);
  });
};
