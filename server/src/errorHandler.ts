import type { FastifyError, FastifyReply, FastifyRequest } from 'fastify';
import type pg from 'pg';

import { isDatabaseReachable } from './db/pool.ts';
import { ProviderError } from './providers/ProviderError.ts';

type ErrorHandler = (
  error: FastifyError,
  request: FastifyRequest,
  reply: FastifyReply,
) => Promise<FastifyReply>;

interface Failure {
  status: number;
  message: string;
}

export function errorHandler(pool: pg.Pool): ErrorHandler {
  return async (error, request, reply) => {
    const { status, message } = await explain(error, pool);
    if (status >= 500) request.log.error({ err: error }, message);

    return reply.code(status).send({ message });
  };
}

async function explain(error: FastifyError, pool: pg.Pool): Promise<Failure> {
  if (error.statusCode !== undefined) return { status: error.statusCode, message: error.message };
  if (error instanceof ProviderError) return { status: 502, message: error.message };

  // pg reports a lost connection as a plain Error, so only another query tells it from a bug.
  if (!(await isDatabaseReachable(pool))) {
    return { status: 503, message: 'The database is unavailable' };
  }

  return { status: 500, message: 'The server failed unexpectedly' };
}
