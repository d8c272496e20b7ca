import type { Pool } from 'pg';

export type AnswerKey = [provider: string, question: string];

export interface Fetched<Answer> {
  answer: Answer;
  fetchedAt: Date;
}

export async function findAnswer<Answer>(
  pool: Pool,
  key: AnswerKey,
): Promise<Fetched<Answer> | null> {
  const { rows } = await pool.query<Fetched<Answer>>(
    `SELECT answer AS response, fetched_at AS "fetchedAt" FROM provider_answers
     WHERE provider = $1 AND question = $2`,
    key,
  );

  return rows[0] ?? null;
}

/** Caches the response, unless another process has cached a newer one meanwhile. */
export async function saveAnswer(
  pool: Pool,
  key: AnswerKey,
  fetched: Fetched<unknown>,
): Promise<void> {
  await pool.query(
    `INSERT INTO provider_answers AS saved (provider, question, answer, fetched_at)
     VALUES ($1, $2, $3, $4)
     ON CONFLICT (provider, question) DO UPDATE
     SET answer = excluded.answer, fetched_at = excluded.fetched_at
     WHERE saved.fetched_at < excluded.fetched_at`,
    [...key, JSON.stringify(fetched.answer), fetched.fetchedAt],
  );
}
