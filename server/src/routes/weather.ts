import { errorSchema, weatherQuerySchema, weatherSchema } from '@turmlog/contract';
import type { FastifyPluginCallback, RouteShorthandOptions } from 'fastify';
import type { Pool } from 'pg';
import type { z } from 'zod';

import { createAnswerCache } from '../weather/answerCache.ts';
import type { WeatherProvider } from '../weather/forecast.ts';
import { createForecastCache } from '../weather/forecastCache.ts';

interface Dependencies {
  pool: Pool;
  provider: WeatherProvider;
  now: () => Date;
}

interface WeatherRequest {
  Querystring: z.infer<typeof weatherQuerySchema>;
}

const options: RouteShorthandOptions = {
  schema: {
    summary: "The current weather and 14 days of hours, at the ground and at a turbine's hub",
    querystring: weatherQuerySchema,
    response: { 200: weatherSchema, '4xx': errorSchema, '5xx': errorSchema },
  },
  // Answers are kept gzipped. They go out as they are, or unpacked for a client without gzip.
  compress: { encodings: ['gzip'], inflateIfDeflated: true, threshold: 0, syncThreshold: Infinity },
};

export function weatherRoutes({ pool, provider, now }: Dependencies): FastifyPluginCallback {
  return (server, _options, done) => {
    const forecasts = createForecastCache({ pool, provider, now, log: server.log });
    const answers = createAnswerCache({ pool, forecasts, now });

    server.get<WeatherRequest>('/weather', options, async (request, reply) => {
      const gzippedJson = await answers.get(request.query.turbineId);
      if (!gzippedJson) return reply.code(404).send({ message: 'No turbine has this id' });

      return reply.type('application/json; charset=utf-8').send(gzippedJson);
    });

    done();
  };
}
