import { useIsFocused } from '@react-navigation/native';
import type { z } from 'zod';

import { queryKeys } from './queryKeys';
import { type CachedQuery, useCachedQuery } from './useCachedQuery';
import { useNow } from './useNow';
import { useServices } from '../contexts/ServicesContext';
import { isWithinLast } from '../rules/time';
import { findAnswer, saveAnswer, type SavedAnswer } from '../storage/directory/answers';

interface Options<Body> {
  /** The response is cached on disk under this key. */
  key: string;
  schema: z.ZodType<Body>;
  fetch: () => Promise<Body>;
  maxAgeMillis: number;
  enabled?: boolean;
}

/** Returns the server's last response. Showing the screen fetches a new one if that is too old. */
export function useCachedResponse<Body>({
  key,
  schema,
  fetch,
  maxAgeMillis,
  enabled = true,
}: Options<Body>): CachedQuery<SavedAnswer<Body>> {
  const { directoryDb, now } = useServices();
  const isFocused = useIsFocused();
  const currentTime = useNow();

  const isFresh = (cached: SavedAnswer<Body> | null) =>
    cached !== null && isWithinLast(maxAgeMillis, cached.fetchedAt, currentTime);

  return useCachedQuery<SavedAnswer<Body>, Body>(
    {
      cacheKey: queryKeys.cachedResponse(key),
      downloadKey: queryKeys.responseDownload(key),
      fetch,
      toData: (body): SavedAnswer<Body> => ({ answer: body, fetchedAt: now().toISOString() }),
      read: () => findAnswer(directoryDb, key, schema),
      write: (response) => saveAnswer(directoryDb, key, response),
    },
    { enabled, shouldDownload: (cached) => isFocused && !isFresh(cached) },
  );
}
