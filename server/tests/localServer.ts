import { once } from 'node:events';
import { createServer, type IncomingMessage, type RequestListener } from 'node:http';

import { onTestFinished } from 'vitest';
import { z } from 'zod';

export interface LocalServer {
  url: string;
  requests: IncomingMessage[];
}

/** Runs an HTTP server in a provider's place, for as long as the running test. */
export async function localServer(handler: RequestListener): Promise<LocalServer> {
  const requests: IncomingMessage[] = [];
  const server = createServer((request, response) => {
    requests.push(request);
    handler(request, response);
  });

  await once(server.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => {
    server.closeAllConnections();
    server.close();
  });

  const { port } = z.object({ port: z.number() }).parse(server.address());
  return { url: `http://127.0.0.1:${port}`, requests };
}

export function jsonHandler(body: unknown, status = 200): RequestListener {
  return (_request, response) => {
    response.writeHead(status, { 'content-type': 'application/json' }).end(JSON.stringify(body));
  };
}

/** Holds back every response until `release` is called. */
export function holdBack(handler: RequestListener): {
  handler: RequestListener;
  release: () => void;
} {
  const released = Promise.withResolvers<null>();

  return {
    handler: (request, response) => void released.promise.then(() => handler(request, response)),
    release: () => released.resolve(null),
  };
}
