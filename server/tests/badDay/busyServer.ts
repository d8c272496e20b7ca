import { addMinutes } from 'date-fns/addMinutes';
import type { LightMyRequestResponse } from 'fastify';

import { replaceTurbines } from '../../src/db/replaceTurbines.ts';
import { aTurbine } from '../fixtures/turbine.ts';
import { buildTestServer, openTestPool, type TestOptions } from '../testServer.ts';

const CLIENT = '203.0.113.9';
export const OTHER_CLIENT = '198.51.100.7';

/** Each turbine stands in a weather cell of its own. */
const TURBINES = Array.from({ length: 20 }, (_, number) =>
  aTurbine({ id: `SEE77${number}`, lat: 53.0421, lon: 8 + number / 10 }),
);

/**
 * This matches the client's address, and any of these turbines' ids or positions, in a line of the
 * log.
 */
export const TRACE_OF_A_REQUEST = /203\.0\.113\.9|SEE77|53\.0421\b/;

export const weatherOf = (number: number): string => `/weather?turbineId=SEE77${number}`;
export const ALL_WEATHER = TURBINES.map((_turbine, number) => weatherOf(number));

interface BusyServer {
  get: (url: string, client?: string) => Promise<LightMyRequestResponse>;
  statusOf: (url: string, client?: string) => Promise<number>;
  waitMinutes: (minutes: number) => void;
  log: () => string;
}

/** Builds the real server with twenty turbines, a clock that a test moves, and its log. */
export async function busyServer(options: Partial<TestOptions> = {}): Promise<BusyServer> {
  const pool = options.pool ?? (await openTestPool());
  await replaceTurbines(pool, TURBINES);

  let now = new Date();
  let log = '';
  const server = buildTestServer({
    ...options,
    pool,
    now: () => now,
    log: { level: 'info', stream: { write: (line) => void (log += line) } },
  });
  const get = (url: string, remoteAddress = CLIENT) => server.inject({ url, remoteAddress });

  return {
    get,
    statusOf: async (url, client) => (await get(url, client)).statusCode,
    waitMinutes: (minutes) => void (now = addMinutes(now, minutes)),
    log: () => log,
  };
}
