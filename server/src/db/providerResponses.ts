import type { Pool } from 'pg';

export type ResponseKey = [provider: string, requestKey: string];

export interface Fetched<Body> {
  response: Body;
  fetchedAt: Date;
}

export async function findCachedResponse<Body>(
  pool: Pool,
  key: ResponseKey,
): Promise<Fetched<Body> | null> {
  const { rows } = await pool.query<Fetched<Body>>(
    `SELECT answer AS response, fetched_at AS "fetchedAt" FROM provider_answers
     WHERE provider = $1 AND question = $2`,
    key,
  );

  return rows[0] ?? null;
}

/** Caches the response, unless another process has cached a newer one meanwhile. */
export async function cacheResponse(
  pool: Pool,
  key: ResponseKey,
  fetched: Fetched<unknown>,
): Promise<void> {
  await pool.query(
    `INSERT INTO provider_answers AS cached (provider, question, answer, fetched_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (provider, question) DO UPDATE
     SET answer = excluded.answer, fetched_at = excluded.fetched_at
     WHERE cached.fetched_at < excluded.fetched_at`,
    [...key, JSON.stringify(fetched.response), fetched.fetchedAt],
  );
}
