import { errorSchema } from '@turmlog/contract';
import type { FastifyPluginAsyncZod } from 'fastify-type-provider-zod';
import type { Pool } from 'pg';
import { z } from 'zod';

import { isDatabaseReachable } from '../db/pool.ts';

const schema = {
  summary: 'Whether this process can reach its database',
  response: { 200: z.object({ status: z.literal('ok') }), 503: errorSchema },
};

export const healthRoutes: FastifyPluginAsyncZod<{ pool: Pool }> = async (server, { pool }) => {
  server.get('/health', { schema, config: { rateLimit: false } }, async (_request, reply) => {
    if (await isDatabaseReachable(pool)) return reply.send({ status: 'ok' });

    return reply.code(503).send({ message: 'The database is unavailable' });
  });
};
