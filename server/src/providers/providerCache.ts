import { millisecondsInMinute } from 'date-fns/constants';
import type { FastifyBaseLogger } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Pool } from 'pg';

import { cacheOptions } from '../cacheOptions.ts';
import { findAnswer, saveAnswer, type AnswerKey, type Fetched } from '../db/providerAnswers.ts';
import { staleIfError } from '../db/staleIfError.ts';

const RETRY_AFTER_MILLIS = millisecondsInMinute;
const MAX_ANSWERS_IN_MEMORY = 1_000;

export interface CacheDependencies {
  pool: Pool;
  now: () => Date;
  log: FastifyBaseLogger;
}

interface CacheSettings<Answer> {
  provider: string;
  freshMs: number;
  /** A response for which this returns true is fetched again as soon as a failed call would be. */
  needsRetry?: (answer: Answer) => boolean;
}

type Ask<Answer> = (older: Fetched<Answer> | undefined) => Promise<Answer>;

/** The cache returns a fresh response, or else a stale one. It rejects when it has neither. */
type ProviderCache<Answer> = (question: string, ask: Ask<Answer>) => Promise<Fetched<Answer>>;

/** Looks in memory, then in the database that all processes share, and only then calls the provider. */
export function createProviderCache<Answer>(
  { pool, now, log }: CacheDependencies,
  { provider, freshMs, needsRetry }: CacheSettings<Answer>,
): ProviderCache<Answer> {
  const millisLeft = ({ answer, fetchedAt }: Fetched<Answer>) =>
    fetchedAt.getTime() + (needsRetry?.(answer) ? RETRY_AFTER_MILLIS : freshMs) - now().getTime();

  async function findNewest(key: AnswerKey, inMemory: Fetched<Answer> | undefined) {
    const saved = await staleIfError(findAnswer<Answer>(pool, key), null);
    if (!saved || !inMemory) return saved ?? inMemory;

    return saved.fetchedAt > inMemory.fetchedAt ? saved : inMemory;
  }

  async function refresh(key: AnswerKey, ask: Ask<Answer>, older?: Fetched<Answer>) {
    try {
      const fetched = { fetchedAt: now(), answer: await ask(older) };
      // The response goes out without waiting for the database, which may be down.
      saveAnswer(pool, key, fetched).catch((error: unknown) =>
        log.warn({ err: error }, 'An answer was not saved'),
      );
      return fetched;
    } catch (error) {
      if (!older) throw error;

      log.warn({ err: error }, 'Sending an older answer');
      return older;
    }
  }

  const answers = new LRUCache<string, Fetched<Answer>, Ask<Answer>>({
    ...cacheOptions(now),
    max: MAX_ANSWERS_IN_MEMORY,
    ttl: freshMs,
    async fetchMethod(question, inMemory, { context: ask, options }) {
      const key: AnswerKey = [provider, question];
      const known = await findNewest(key, inMemory);
      const fetched = known && millisLeft(known) > 0 ? known : await refresh(key, ask, known);

      const ttl = millisLeft(fetched);
      options.ttl = ttl > 0 ? ttl : RETRY_AFTER_MILLIS;
      return fetched;
    },
  });

  return (question, ask) => answers.forceFetch(question, { context: ask });
}
