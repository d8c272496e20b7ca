import { z } from 'zod';

import type { Database, SqlReader } from '../../types/database';

export interface SavedAnswer<Body> {
  answer: Body;
  fetchedAt: string;
}

export async function findAnswer<Body>(
  db: SqlReader,
  key: string,
  schema: z.ZodType<Body>,
): Promise<SavedAnswer<Body> | null> {
  const row = await db.getFirstAsync<{ body: string; fetchedAt: string }>(
    'SELECT body, fetchedAt FROM answers WHERE question = ? AND json_valid(body)',
    [key],
  );
  if (!row) return null;

  // A response that another version of the app cached may not fit the schema, and is fetched again.
  const { success, data } = schema.safeParse(JSON.parse(row.body));
  return success ? { answer: data, fetchedAt: row.fetchedAt } : null;
}

export async function saveAnswer(
  db: Database,
  key: string,
  { answer, fetchedAt }: SavedAnswer<unknown>,
): Promise<void> {
  await db.write((transaction) =>
    transaction.runAsync('REPLACE INTO answers (question, fetchedAt, body) VALUES (?, ?, ?)', [
      key,
      fetchedAt,
      JSON.stringify(answer),
    ]),
  );
}
