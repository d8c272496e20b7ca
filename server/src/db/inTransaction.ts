import type { Pool, PoolClient } from 'pg';

export async function inTransaction<Result>(
  pool: Pool,
  work: (client: PoolClient) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();

  try {
    await client.query('BEGIN');
    const result = await work(client);
    await client.query('COMMIT');

    client.release();
    return result;
  } catch (error) {
    // Closing the connection rolls back, also where a ROLLBACK could no longer be sent.
    client.release(true);
    throw error;
  }
}
