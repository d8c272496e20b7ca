import pg from 'pg';

const CONNECT_TIMEOUT_MILLIS = 3_000;
/** The timeout allows for the largest statement of an import. Requests have their own deadline. */
const STATEMENT_TIMEOUT_MILLIS = 60_000;

export function openPool(databaseUrl: string): pg.Pool {
  const pool = new pg.Pool({
    connectionString: databaseUrl,
    connectionTimeoutMillis: CONNECT_TIMEOUT_MILLIS,
    statement_timeout: STATEMENT_TIMEOUT_MILLIS,
    // A database that has vanished cannot enforce the statement timeout.
    query_timeout: STATEMENT_TIMEOUT_MILLIS + CONNECT_TIMEOUT_MILLIS,
    keepAlive: true,
  });

  // A lost connection is emitted as an error, which ends the process unless someone listens.
  // There is nothing to do: a query that needed it fails by itself, and the pool opens another.
  pool.on('error', () => undefined);
  pool.on('connect', (client) => client.on('error', () => undefined));

  return pool;
}

export async function isDatabaseReachable(pool: pg.Pool): Promise<boolean> {
  try {
    await pool.query('SELECT 1');
    return true;
  } catch {
    return false;
  }
}
