import type { Pool, PoolClient } from 'pg';
import { z } from 'zod';

/** A dataset is the state of the directory after one import. */
export interface Dataset {
  revision: number;
  version: string;
  turbineCount: number;
}

export async function findLatestDataset(db: Pool | PoolClient): Promise<Dataset | null> {
  const { rows } = await db.query<Dataset>(
    `SELECT revision, version, turbine_count AS "turbineCount"
     FROM datasets ORDER BY revision DESC LIMIT 1`,
  );

  return rows[0] ?? null;
}

/** Returns null for a version that this database never issued. */
export async function findRevision(client: PoolClient, version: string): Promise<number | null> {
  if (!z.uuid().safeParse(version).success) return null;

  const { rows } = await client.query<{ revision: number }>(
    'SELECT revision FROM datasets WHERE version = $1',
    [version],
  );

  return rows[0]?.revision ?? null;
}
