import { z } from 'zod';

import type { Database, SqlReader } from '../../types/database';

export interface CachedResponse<Body> {
  response: Body;
  fetchedAt: string;
}

export async function findCachedResponse<Body>(
  db: SqlReader,
  key: string,
  schema: z.ZodType<Body>,
): Promise<CachedResponse<Body> | null> {
  const row = await db.getFirstAsync<{ body: string; fetchedAt: string }>(
    'SELECT body, fetchedAt FROM answers WHERE question = ? AND json_valid(body)',
    [key],
  );
  if (!row) return null;

  // A response that another version of the app cached may not fit the schema, and is fetched again.
  const { success, data } = schema.safeParse(JSON.parse(row.body));
  return success ? { response: data, fetchedAt: row.fetchedAt } : null;
}

export async function cacheResponse(
  db: Database,
  key: string,
  { response, fetchedAt }: CachedResponse<unknown>,
): Promise<void> {
  await db.transaction((transaction) =>
    transaction.runAsync('REPLACE INTO answers (question, fetchedAt, body) VALUES (?, ?, ?)', [
      key,
      fetchedAt,
      JSON.stringify(response),
    ]),
  );
}
