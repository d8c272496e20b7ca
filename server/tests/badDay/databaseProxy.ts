import { once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { pipeline } from 'node:stream';

import { onTestFinished } from 'vitest';
import { z } from 'zod';

const DEFAULT_PORT = 5432;

interface DatabaseProxy {
  /** This address reaches the database through the proxy. */
  url: string;
  /** Ends all connections and refuses new ones, as a stopped PostgreSQL does. */
  cut: () => void;
  /** Leaves the connections open and silent, as a lost network does. */
  stall: () => void;
  restore: () => void;
}

/** Passes connections on to PostgreSQL, so that a test can take it away from one server alone. */
export async function databaseProxy(databaseUrl: string): Promise<DatabaseProxy> {
  const { hostname, port } = new URL(databaseUrl);
  const sockets = new Set<Socket>();
  let state: 'open' | 'cut' | 'stalled' = 'open';

  const relay = createServer((socket) => {
    sockets.add(socket);
    if (state === 'cut') socket.destroy();
    if (state !== 'open') return;

    pipeline(socket, connect(Number(port) || DEFAULT_PORT, hostname), socket, () => undefined);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());

  const url = new URL(databaseUrl);
  url.host = `127.0.0.1:${z.object({ port: z.number() }).parse(relay.address()).port}`;

  return {
    url: url.href,
    cut() {
      state = 'cut';
      for (const socket of sockets) socket.destroy();
    },
    stall() {
      state = 'stalled';
      for (const socket of sockets) socket.cork();
    },
    restore() {
      state = 'open';
    },
  };
}
