import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { onTestFinished } from 'vitest';

import { createScratchDatabase } from '../../dev/database.ts';
import { sampleWeather } from '../../dev/samples/weather.ts';
import { buildServer, type ServerOptions } from '../src/buildServer.ts';
import { migrate } from '../src/db/migrate.ts';
import { openPool } from '../src/db/pool.ts';

/** The address of an empty database that lasts as long as the running test. */
export async function createTestDatabase(): Promise<string> {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);

  return database.url;
}

/** A pool on a migrated database: a new one, unless an address is given. */
export async function openTestPool(databaseUrl?: string): Promise<Pool> {
  const pool = openPool(databaseUrl ?? (await createTestDatabase()));
  onTestFinished(() => pool.end());
  await migrate(pool);

  return pool;
}

/** The real server, to be asked with `inject`. It closes when the running test ends. */
export function buildTestServer(options: Partial<ServerOptions> & { pool: Pool }): FastifyInstance {
  const now = options.now ?? (() => new Date());
  const server = buildServer({ providers: { weather: sampleWeather(now) }, now, ...options });
  onTestFinished(() => server.close());

  return server;
}
