import { errorSchema, weatherQuerySchema, weatherSchema } from '@turmlog/contract';
import type { FastifyPluginCallback, RouteShorthandOptions } from 'fastify';
import type { Pool } from 'pg';
import type { z } from 'zod';

import { createCallAllowance } from '../providers/callAllowance.ts';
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

const options: RouteShorthandOptions = {
  schema: {
    summary: "A turbine's current weather, 14 days of hours, and official warnings",
    querystring: weatherQuerySchema,
    response: { 200: weatherSchema, '4xx': errorSchema, '5xx': errorSchema },
  },
  // Answers are kept gzipped. They go out as they are, or unpacked for a client without gzip.
  compress: { encodings: ['gzip'], inflateIfDeflated: true, threshold: 0, syncThreshold: Infinity },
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
    const chargeTo = createCallAllowance(server, providerCallsPerDay);

    server.get<WeatherRequest>('/weather', options, async (request, reply) => {
      const { turbineId } = request.query;
      const gzippedJson = await cachedAnswer(turbineId, () => lookUp(turbineId, chargeTo(request)));
      if (!gzippedJson) return reply.code(404).send({ message: 'No turbine has this id' });

      return reply.type('application/json; charset=utf-8').send(gzippedJson);
    });

    done();
  };
}
