import path from 'node:path';

import { runner } from 'node-pg-migrate';
import type { Pool } from 'pg';

import { describeError } from '../describeError.ts';

const MIGRATIONS_FOLDER = path.join(import.meta.dirname, '../../migrations');

export async function migrate(pool: Pool): Promise<void> {
  const client = await pool.connect().catch((error: unknown) => {
    throw new Error(`Cannot use the database at DATABASE_URL: ${describeError(error)}`);
  });

  try {
    await runner({
      dbClient: client,
      dir: MIGRATIONS_FOLDER,
      migrationsTable: 'migrations',
      direction: 'up',
      singleTransaction: true,
      // Processes that start together take turns. By default all but the first would fail.
      advisoryLockMode: 'wait',
      log: () => undefined,
    });
  } finally {
    client.release();
  }
}
