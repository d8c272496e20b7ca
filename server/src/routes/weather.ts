import { errorSchema, weatherQuerySchema, weatherSchema } from '@turmlog/contract';
import type { FastifyPluginCallback, RouteShorthandOptions } from 'fastify';
import type { Pool } from 'pg';
import type { z } from 'zod';

import { createCallAllowance } from '../callAllowance.ts';
import { sendGzippedJson, SENDS_GZIPPED_JSON } from '../gzippedJson.ts';
import { createAnswerCache } from '../weather/answerCache.ts';
import { createWeatherLookup, type WeatherProviders } from '../weather/weatherLookup.ts';

interface Dependencies {
  pool: Pool;
  providers: WeatherProviders;
  now: () => Date;
  providerCallsPerDay: number;
}

interface WeatherRequest {
  Querystring: z.infer<typeof weatherQuerySchema>;
}

/** A forecast serves a whole cell, but warnings are checked for each turbine in it. */
const WARNING_CHECKS_PER_FORECAST = 5;

const options: RouteShorthandOptions = {
  ...SENDS_GZIPPED_JSON,
  schema: {
    summary: "A turbine's current weather, 14 days of hours, and official warnings",
    querystring: weatherQuerySchema,
    response: { 200: weatherSchema, '4xx': errorSchema, '5xx': errorSchema },
  },
};

export function weatherRoutes({
  pool,
  providers,
  now,
  providerCallsPerDay,
}: Dependencies): FastifyPluginCallback {
  return (server, _options, done) => {
    const lookUp = createWeatherLookup({ pool, now, log: server.log }, providers);
    const cachedAnswer = createAnswerCache(now);
    const forecastAllowance = createCallAllowance(server, providerCallsPerDay);
    const warningsAllowance = createCallAllowance(
      server,
      providerCallsPerDay * WARNING_CHECKS_PER_FORECAST,
    );

    server.get<WeatherRequest>('/weather', options, async (request, reply) => {
      const { turbineId } = request.query;
      const charges = {
        forecast: forecastAllowance(request),
        warnings: warningsAllowance(request),
      };
      const gzippedJson = await cachedAnswer(turbineId, () => lookUp(turbineId, charges));
      if (!gzippedJson) return reply.code(404).send({ message: 'No turbine has this id' });

      return sendGzippedJson(reply, gzippedJson);
    });

    done();
  };
}
