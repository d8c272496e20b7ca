import compress from '@fastify/compress';
import rateLimit from '@fastify/rate-limit';
import swagger from '@fastify/swagger';
import Fastify, { type FastifyInstance } from 'fastify';
import {
  jsonSchemaTransform,
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import type { Pool } from 'pg';

import manifest from '../package.json' with { type: 'json' };
import { DEFAULT_RATE_LIMIT_PER_MINUTE } from './config.ts';
import { errorHandler } from './errorHandler.ts';
import { anonymousLogger, type LogOptions } from './logger.ts';
import type { NewsFeed } from './news/newsLookup.ts';
import { addressRoutes, type Geocoder } from './routes/address.ts';
import { healthRoutes } from './routes/health.ts';
import { newsRoutes } from './routes/news.ts';
import { openApiRoutes } from './routes/openApi.ts';
import { placeRoutes } from './routes/places.ts';
import { turbineRoutes } from './routes/turbines.ts';
import { weatherRoutes } from './routes/weather.ts';
import type { WeatherProvider } from './weather/forecast.ts';
import type { WarningsProvider } from './weather/warnings.ts';

/** The app gives up after 10 s. */
const HANDLER_TIMEOUT_MILLIS = 9_000;

export interface Providers {
  weather: WeatherProvider;
  warnings: WarningsProvider;
  geocoder: Geocoder | null;
  newsFeeds: NewsFeed[];
}

export interface ServerOptions {
  pool: Pool;
  providers: Providers;
  now: () => Date;
  rateLimitPerMinute?: number;
  trustedProxies?: string[];
  log?: LogOptions;
}

export function buildServer({
  pool,
  providers,
  now,
  rateLimitPerMinute = DEFAULT_RATE_LIMIT_PER_MINUTE,
  trustedProxies = [],
  log,
}: ServerOptions): FastifyInstance {
  const server = Fastify({
    logger: log ? anonymousLogger(log) : false,
    trustProxy: trustedProxies,
    handlerTimeout: HANDLER_TIMEOUT_MILLIS,
  });

  server.setValidatorCompiler(validatorCompiler);
  server.setSerializerCompiler(serializerCompiler);
  server.setErrorHandler(errorHandler(pool));
  // Fastify's default handler would log the path, which can hold anything.
  server.setNotFoundHandler((_request, reply) =>
    reply.code(404).send({ message: 'No such route' }),
  );

  server.register(compress);
  server.register(rateLimit, { max: rateLimitPerMinute, timeWindow: '1 minute' });
  server.register(swagger, {
    openapi: { openapi: '3.1.0', info: { title: 'Turmlog', version: manifest.version } },
    transform: jsonSchemaTransform,
  });

  server.register(turbineRoutes, { pool });
  server.register(weatherRoutes, { pool, providers, now });
  server.register(addressRoutes, { pool, geocoder: providers.geocoder, now, rateLimitPerMinute });
  server.register(placeRoutes, { pool });
  server.register(newsRoutes, { pool, feeds: providers.newsFeeds, now });
  server.register(healthRoutes, { pool });
  server.register(openApiRoutes);

  return server;
}
