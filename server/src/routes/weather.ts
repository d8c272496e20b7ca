import { errorSchema, weatherQuerySchema, weatherSchema } from '@turmlog/contract';
import type { FastifyPluginCallback, RouteShorthandOptions } from 'fastify';
import type { Pool } from 'pg';
import type { z } from 'zod';

import { sendGzippedJson, SENDS_GZIPPED_JSON } from '../gzippedJson.ts';
import { createWeatherLookup, type WeatherProviders } from '../weather/weatherLookup.ts';

interface Dependencies {
  pool: Pool;
  providers: WeatherProviders;
  now: () => Date;
}

interface WeatherRequest {
  Querystring: z.infer<typeof weatherQuerySchema>;
}

const options: RouteShorthandOptions = {
  ...SENDS_GZIPPED_JSON,
  schema: {
    summary: "A turbine's current weather, 14 days of hours, and official warnings",
    querystring: weatherQuerySchema,
    response: { 200: weatherSchema, '4xx': errorSchema, '5xx': errorSchema },
  },
};

export function weatherRoutes({ pool, providers, now }: Dependencies): FastifyPluginCallback {
  return (server, _options, done) => {
    const lookUp = createWeatherLookup({ pool, now, log: server.log }, providers);

    server.get<WeatherRequest>('/weather', options, async (request, reply) => {
      const gzippedJson = await lookUp(request.query.turbineId);
      if (!gzippedJson) return reply.code(404).send({ message: 'No turbine has this id' });

      // The app takes the server's time from the Date header, so no cache may replay an answer.
      reply.headers({ date: now().toUTCString(), 'cache-control': 'no-store' });
      return sendGzippedJson(reply, gzippedJson);
    });

    done();
  };
}
