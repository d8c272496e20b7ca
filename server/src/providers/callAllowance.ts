import type { FastifyInstance, FastifyRequest } from 'fastify';

export class AllowanceSpentError extends Error {
  readonly statusCode = 429;
  readonly retryAfterSeconds: number;

  constructor(retryAfterSeconds: number) {
    super('This address has asked for too many different places today');
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Counts the provider calls that each address causes, so that no one client can spend our quota. */
export function createCallAllowance(
  server: FastifyInstance,
  callsPerDay: number,
): (request: FastifyRequest) => Promise<void> {
  const count = server.createRateLimit({ max: callsPerDay, timeWindow: '1 day' });

  return async (request) => {
    const usage = await count(request);
    if (!usage.isAllowed && usage.isExceeded) throw new AllowanceSpentError(usage.ttlInSeconds);
  };
}
