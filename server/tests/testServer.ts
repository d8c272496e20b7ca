import type { FastifyInstance } from 'fastify';
import type { Pool } from 'pg';
import { onTestFinished } from 'vitest';

import { createScratchDatabase } from '../../dev/database.ts';
import { sampleProviders } from '../../dev/samples/providers.ts';
import { buildServer, type Providers, type ServerOptions } from '../src/buildServer.ts';
import { migrate } from '../src/db/migrate.ts';
import { openPool } from '../src/db/pool.ts';

export interface TestOptions extends Partial<Omit<ServerOptions, 'providers'>> {
  pool: Pool;
  providers?: Partial<Providers>;
}

/** Returns the address of an empty database that lasts as long as the running test. */
export async function createTestDatabase(): Promise<string> {
  const database = await createScratchDatabase();
  onTestFinished(database.drop);

  return database.url;
}

/** Opens a pool on a migrated database, which is a new one unless an address is given. */
export async function openTestPool(databaseUrl?: string): Promise<Pool> {
  const pool = openPool(databaseUrl ?? (await createTestDatabase()));
  onTestFinished(() => pool.end());
  await migrate(pool);

  return pool;
}

/** Builds the real server for requests through `inject`. It closes when the running test ends. */
export function buildTestServer(options: TestOptions): FastifyInstance {
  const now = options.now ?? (() => new Date());
  const providers = { ...sampleProviders(now), ...options.providers };
  const server = buildServer({ ...options, providers, now });
  onTestFinished(() => server.close());

  return server;
}
