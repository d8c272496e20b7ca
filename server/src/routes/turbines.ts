import {
  datasetVersionSchema,
  errorSchema,
  OUTDATED_CURSOR_STATUS,
  turbinePageQuerySchema,
  turbinePageSchema,
} from '@turmlog/contract';
import type { FastifyPluginCallbackZod } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';

import { findLatestDataset } from '../db/datasets.ts';
import { decodeCursor } from '../db/turbineCursor.ts';
import { readTurbinePage } from '../db/turbinePages.ts';

const NOT_IMPORTED = { message: 'The turbine register has not been imported yet.' };
const GARBLED_CURSOR = { message: 'cursor must be the nextCursor of the page before.' };
const OUTDATED_CURSOR = { message: 'The turbines changed during the download. Start it again.' };

const versionSchema = {
  summary: 'The version of the turbine directory',
  response: { 200: datasetVersionSchema, 503: errorSchema },
};

const pageSchema = {
  summary: 'A page of the turbine directory, or of its changes since a version',
  querystring: turbinePageQuerySchema,
  response: {
    200: turbinePageSchema,
    400: errorSchema,
    [OUTDATED_CURSOR_STATUS]: errorSchema,
    503: errorSchema,
  },
};

export function turbineRoutes({ pool }: { pool: Pool }): FastifyPluginCallbackZod {
  return (server, _options, done) => {
    server.get('/turbines/version', { schema: versionSchema }, async (_request, reply) => {
      const dataset = await findLatestDataset(pool);
      if (!dataset) return reply.code(503).send(NOT_IMPORTED);

      return { datasetVersion: dataset.version };
    });

    server.get('/turbines', { schema: pageSchema }, async ({ query }, reply) => {
      const cursor = query.cursor ? decodeCursor(query.cursor) : undefined;
      if (cursor === null) return reply.code(400).send(GARBLED_CURSOR);

      const page = await readTurbinePage(pool, { since: query.since, cursor });
      if (page === 'notImported') return reply.code(503).send(NOT_IMPORTED);
      if (page === 'outdatedCursor') {
        return reply.code(OUTDATED_CURSOR_STATUS).send(OUTDATED_CURSOR);
      }

      return page;
    });

    done();
  };
}
