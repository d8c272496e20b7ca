import { z } from 'zod';

import type { Database, SqlReader } from '../../types/database';

export interface SavedAnswer<Answer> {
  answer: Answer;
  fetchedAt: string;
}

export async function findAnswer<Answer>(
  db: SqlReader,
  question: string,
  schema: z.ZodType<Answer>,
): Promise<SavedAnswer<Answer> | null> {
  const row = await db.getFirstAsync<{ body: string; fetchedAt: string }>(
    'SELECT body, fetchedAt FROM answers WHERE question = ? AND json_valid(body)',
    [question],
  );
  if (!row) return null;

  // What another version of the app saved may not fit, and is simply fetched again.
  const { success, data } = schema.safeParse(JSON.parse(row.body));
  return success ? { answer: data, fetchedAt: row.fetchedAt } : null;
}

export async function saveAnswer(
  db: Database,
  question: string,
  { answer, fetchedAt }: SavedAnswer<unknown>,
): Promise<void> {
  await db.write((transaction) =>
    transaction.runAsync('REPLACE INTO answers (question, fetchedAt, body) VALUES (?, ?, ?)', [
      question,
      fetchedAt,
      JSON.stringify(answer),
    ]),
  );
}
