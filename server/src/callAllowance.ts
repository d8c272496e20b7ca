import type { FastifyInstance, FastifyRequest } from 'fastify';

export class AllowanceSpentError extends Error {
  readonly statusCode = 429;
  readonly retryAfterSeconds: number;

  constructor(retryAfterSeconds: number) {
    super('This address has asked for too many different things today');
    this.retryAfterSeconds = retryAfterSeconds;
  }
}

/** Makes the call at a client's expense, or refuses to. */
export type Charge = <Answer>(call: () => Promise<Answer>) => Promise<Answer>;

/** Counts the costly calls that each address causes, so that no one client spends what all share. */
export function createCallAllowance(
  server: FastifyInstance,
  callsPerDay: number,
): (request: FastifyRequest) => Charge {
  const count = server.createRateLimit({ max: callsPerDay, timeWindow: '1 day' });

  return (request) => async (call) => {
    const usage = await count(request);

    try {
      if (!usage.isAllowed && usage.isExceeded) throw new AllowanceSpentError(usage.ttlInSeconds);
      return await call();
    } catch (error) {
      // Only answers count, or retries during an outage would lock the address out for the rest of the day.
      await count(request, { refund: true });
      throw error;
    }
  };
}
