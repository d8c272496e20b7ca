import {
  datasetVersionSchema,
  errorSchema,
  MAX_PAGE_SIZE,
  OUTDATED_CURSOR_STATUS,
  turbinePageQuerySchema,
  turbinePageSchema,
} from '@turmlog/contract';
import { secondsInMinute } from 'date-fns/constants';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';

import { decodeCursor } from '../db/turbineCursor.ts';
import { createCachedDirectory } from '../directory/cachedDirectory.ts';
import { sendGzippedJson, SENDS_GZIPPED_JSON } from '../gzippedJson.ts';

/** A phone needs about ten pages, and causes a build only if it is the first to request one. */
const MAX_BUILDS_PER_MINUTE = 60;

const NOT_IMPORTED = { message: 'The turbine register has not been imported yet.' };
const INVALID_CURSOR = { message: 'cursor must be the nextCursor of the page before.' };
const OUTDATED_CURSOR = { message: 'The turbines changed during the download. Start it again.' };
const TOO_MANY_BUILDS = { message: 'Too many different pages were asked for. Wait a minute.' };

const versionOptions = {
  schema: {
    summary: 'The version of the turbine directory',
    response: { 200: datasetVersionSchema, 503: errorSchema },
  },
};

const pageOptions = {
  ...SENDS_GZIPPED_JSON,
  schema: {
    summary: 'A page of the turbine directory, or of its changes since a version',
    querystring: turbinePageQuerySchema,
    response: { 200: turbinePageSchema, '4xx': errorSchema, 503: errorSchema },
  },
};

export const turbineRoutes: FastifyPluginAsyncZod<{ pool: Pool }> = async (server, { pool }) => {
  const directory = createCachedDirectory(pool);
  const countBuild = server.createRateLimit({
    max: MAX_BUILDS_PER_MINUTE,
    timeWindow: '1 minute',
  });

  server.get('/turbines/version', versionOptions, async (_request, reply) => {
    const datasetVersion = await directory.version();
    if (!datasetVersion) return reply.code(503).send(NOT_IMPORTED);

    return { datasetVersion };
  });

  server.get('/turbines', pageOptions, async (request, reply) => {
    const { query } = request;
    const cursor = query.cursor ? decodeCursor(query.cursor) : undefined;
    if (cursor === null) return reply.code(400).send(INVALID_CURSOR);

    const mayBuild = async () => {
      const usage = await countBuild(request);
      // The plugin sets `isAllowed` only for its allow list. For all others, `isExceeded` decides.
      return usage.isAllowed || !usage.isExceeded;
    };
    const limit = query.limit ?? MAX_PAGE_SIZE;
    const page = await directory.page({ since: query.since, cursor, limit }, mayBuild);
    if (page === 'refused')
      return reply.code(429).header('retry-after', secondsInMinute).send(TOO_MANY_BUILDS);
    if (page === 'notImported') return reply.code(503).send(NOT_IMPORTED);
    if (page === 'outdatedCursor') {
      return reply.code(OUTDATED_CURSOR_STATUS).send(OUTDATED_CURSOR);
    }

    return sendGzippedJson(reply, page);
  });
};
