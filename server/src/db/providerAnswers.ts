import type { Pool } from 'pg';

const HAS_KEY = 'provider = $1 AND question = $2';

export type AnswerKey = [provider: string, question: string];

export interface Fetched<Answer> {
  answer: Answer;
  fetchedAt: Date;
}

interface Claim {
  staleAt: Date;
  lastsMs: number;
}

export async function findAnswer<Answer>(
  pool: Pool,
  key: AnswerKey,
): Promise<Fetched<Answer> | null> {
  const { rows } = await pool.query<Fetched<Answer>>(
    `SELECT answer, fetched_at AS "fetchedAt" FROM provider_answers
     WHERE ${HAS_KEY} AND fetched_at IS NOT NULL`,
    key,
  );

  return rows[0] ?? null;
}

/**
 * True for the one caller that may now ask the provider: nobody else is at it, and the saved
 * answer is no newer than `staleAt`. Unlike a lock, a claim holds no connection meanwhile.
 */
export async function claimQuestion(pool: Pool, key: AnswerKey, claim: Claim): Promise<boolean> {
  const { rowCount } = await pool.query(
    `INSERT INTO provider_answers AS saved (provider, question, claimed_until)
     VALUES ($1, $2, now() + $3 * interval '1 millisecond')
     ON CONFLICT (provider, question) DO UPDATE SET claimed_until = excluded.claimed_until
     WHERE (saved.claimed_until IS NULL OR saved.claimed_until <= now())
       AND (saved.fetched_at IS NULL OR saved.fetched_at <= $4)`,
    [...key, claim.lastsMs, claim.staleAt],
  );

  return rowCount === 1;
}

export async function isClaimed(pool: Pool, key: AnswerKey): Promise<boolean> {
  const { rowCount } = await pool.query(
    `SELECT FROM provider_answers WHERE ${HAS_KEY} AND claimed_until > now()`,
    key,
  );

  return rowCount === 1;
}

export async function saveAnswer(
  pool: Pool,
  key: AnswerKey,
  fetched: Fetched<unknown>,
): Promise<void> {
  await pool.query(`UPDATE provider_answers SET answer = $3, fetched_at = $4 WHERE ${HAS_KEY}`, [
    ...key,
    JSON.stringify(fetched.answer),
    fetched.fetchedAt,
  ]);
}

export async function releaseClaim(pool: Pool, key: AnswerKey): Promise<void> {
  await pool.query(`UPDATE provider_answers SET claimed_until = NULL WHERE ${HAS_KEY}`, key);
}
