import { setTimeout as pause } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';

import { ProviderError } from './ProviderError.ts';
import { AllowanceSpentError } from '../callAllowance.ts';
import {
  claimQuestion,
  findAnswer,
  isClaimed,
  releaseClaim,
  saveAnswer,
  type AnswerKey,
  type Fetched,
} from '../db/providerAnswers.ts';

/** Longer than a provider may take, and short enough to still send an older answer in time. */
const CLAIM_MS = 7_000;
const POLL_MS = 100;

export interface CacheDependencies {
  pool: Pool;
  now: () => Date;
  log: FastifyBaseLogger;
}

/** Gives a fresh answer, or else an older one. It rejects when it has neither, or `ask` is refused. */
type ProviderCache<Answer> = (
  question: string,
  ask: () => Promise<Answer>,
) => Promise<Fetched<Answer>>;

/** Equal questions share one call: in a process by a promise, between processes by a claim. */
export function createProviderCache<Answer>(
  { pool, now, log }: CacheDependencies,
  { provider, freshMs }: { provider: string; freshMs: number },
): ProviderCache<Answer> {
  const loading = new Map<string, Promise<Fetched<Answer>>>();
  const staleAt = (): Date => new Date(now().getTime() - freshMs);

  async function load(key: AnswerKey, ask: () => Promise<Answer>): Promise<Fetched<Answer>> {
    const saved = await findAnswer<Answer>(pool, key);
    if (saved && saved.fetchedAt > staleAt()) return saved;

    try {
      return await refresh(key, ask);
    } catch (error) {
      // An older answer would be kept for everyone, though only this client may not have a new one.
      if (!saved || error instanceof AllowanceSpentError) throw error;

      log.warn({ err: error }, 'Sending an older answer');
      return saved;
    }
  }

  async function refresh(key: AnswerKey, ask: () => Promise<Answer>): Promise<Fetched<Answer>> {
    const isOurs = await claimQuestion(pool, key, { staleAt: staleAt(), lastsMs: CLAIM_MS });
    if (!isOurs) return waitForOtherProcess(key);

    try {
      const fetched = { fetchedAt: now(), answer: await ask() };
      await saveAnswer(pool, key, fetched);
      return fetched;
    } finally {
      await releaseClaim(pool, key);
    }
  }

  async function waitForOtherProcess(key: AnswerKey): Promise<Fetched<Answer>> {
    const deadline = AbortSignal.timeout(CLAIM_MS);
    while (!deadline.aborted && (await isClaimed(pool, key))) await pause(POLL_MS);

    const saved = await findAnswer<Answer>(pool, key);
    if (saved && saved.fetchedAt > staleAt()) return saved;

    throw new ProviderError(`The provider gave no answer (${provider})`);
  }

  return (question, ask) => {
    const key: AnswerKey = [provider, question];
    const shared = loading.get(question);

    if (shared) {
      return shared.catch((error: unknown) => {
        // That was another client's allowance.
        if (error instanceof AllowanceSpentError) return load(key, ask);
        throw error;
      });
    }

    const own = load(key, ask).finally(() => loading.delete(question));
    loading.set(question, own);

    return own;
  };
}
