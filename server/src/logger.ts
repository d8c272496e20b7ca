import type { FastifyRequest, FastifyServerOptions } from 'fastify';

const QUERY_STRING = /\?[^\s"\\]+/g;

export interface LogOptions {
  level: 'info' | 'warn';
  stream: { write: (line: string) => void };
}

/** Configures a log that holds no client address, position or turbine id. */
export function anonymousLogger(options: LogOptions): FastifyServerOptions['logger'] {
  return {
    ...options,
    serializers: {
      req: (request: FastifyRequest) => ({ method: request.method, url: request.routeOptions.url }),
      // An error's other fields can hold a row of the database or a whole request to a provider.
      err: ({ name, message, stack = '' }) => ({ type: name, message, stack }),
    },
    // Some of Fastify's own warnings quote the request's URL.
    hooks: { streamWrite: (line) => line.replaceAll(QUERY_STRING, '') },
  };
}
