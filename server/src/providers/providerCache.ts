import { millisecondsInMinute } from 'date-fns/constants';
import type { FastifyBaseLogger } from 'fastify';
import { LRUCache } from 'lru-cache';
import type { Pool } from 'pg';

import { cacheOptions } from '../cacheOptions.ts';
import {
  findCachedResponse,
  cacheResponse,
  type ResponseKey,
  type Fetched,
} from '../db/providerResponses.ts';
import { staleIfError } from '../db/staleIfError.ts';

const RETRY_AFTER_MILLIS = millisecondsInMinute;
const MAX_RESPONSES_IN_MEMORY = 1_000;

export interface CacheDependencies {
  pool: Pool;
  now: () => Date;
  log: FastifyBaseLogger;
}

interface CacheSettings<Body> {
  provider: string;
  ttlMillis: number;
  /** A response for which this returns true is fetched again as soon as a failed call would be. */
  needsRetry?: (response: Body) => boolean;
}

type Fetcher<Body> = (older: Fetched<Body> | undefined) => Promise<Body>;

/** The cache returns a fresh response, or else a stale one. It rejects when it has neither. */
type ProviderCache<Body> = (
  requestKey: string,
  fetchResponse: Fetcher<Body>,
) => Promise<Fetched<Body>>;

/** Looks in memory, then in the database that all processes share, and only then calls the provider. */
export function createProviderCache<Body>(
  { pool, now, log }: CacheDependencies,
  { provider, ttlMillis, needsRetry }: CacheSettings<Body>,
): ProviderCache<Body> {
  const millisLeft = ({ response, fetchedAt }: Fetched<Body>) =>
    fetchedAt.getTime() +
    (needsRetry?.(response) ? RETRY_AFTER_MILLIS : ttlMillis) -
    now().getTime();

  async function findNewest(key: ResponseKey, inMemory: Fetched<Body> | undefined) {
    const inDatabase = await staleIfError(findCachedResponse<Body>(pool, key), null);
    if (!inDatabase || !inMemory) return inDatabase ?? inMemory;

    return inDatabase.fetchedAt > inMemory.fetchedAt ? inDatabase : inMemory;
  }

  async function refresh(key: ResponseKey, fetchResponse: Fetcher<Body>, older?: Fetched<Body>) {
    try {
      const fetched = { fetchedAt: now(), response: await fetchResponse(older) };
      // The response goes out without waiting for the database, which may be down.
      cacheResponse(pool, key, fetched).catch((error: unknown) =>
        log.warn({ err: error }, 'An answer was not saved'),
      );
      return fetched;
    } catch (error) {
      if (!older) throw error;

      log.warn({ err: error }, 'Sending an older answer');
      return older;
    }
  }

  const cache = new LRUCache<string, Fetched<Body>, Fetcher<Body>>({
    ...cacheOptions(now),
    max: MAX_RESPONSES_IN_MEMORY,
    ttl: ttlMillis,
    async fetchMethod(requestKey, inMemory, { context: fetchResponse, options }) {
      const key: ResponseKey = [provider, requestKey];
      const known = await findNewest(key, inMemory);
      const fetched =
        known && millisLeft(known) > 0 ? known : await refresh(key, fetchResponse, known);

      const ttl = millisLeft(fetched);
      options.ttl = ttl > 0 ? ttl : RETRY_AFTER_MILLIS;
      return fetched;
    },
  });

  return (requestKey, fetchResponse) => cache.forceFetch(requestKey, { context: fetchResponse });
}
