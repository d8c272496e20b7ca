import { useIsFocused } from '@react-navigation/native';
import type { z } from 'zod';

import { queryKeys } from './queryKeys';
import { type CachedQuery, useCachedQuery } from './useCachedQuery';
import { useServices } from '../../contexts/ServicesContext';
import { isWithinLast } from '../../rules/time';
import {
  findCachedResponse,
  cacheResponse,
  type CachedResponse,
} from '../../storage/directory/responseCache';
import { useNow } from '../common/useNow';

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
}: Options<Body>): CachedQuery<CachedResponse<Body>> {
  const { directoryDb, now } = useServices();
  const isFocused = useIsFocused();
  const currentTime = useNow();

  const isFresh = (cached: CachedResponse<Body> | null) =>
    cached !== null && isWithinLast(maxAgeMillis, cached.fetchedAt, currentTime);

  return useCachedQuery<CachedResponse<Body>, Body>(
    {
      cacheKey: queryKeys.cachedResponse(key),
      downloadKey: queryKeys.responseDownload(key),
      fetch,
      toData: (body): CachedResponse<Body> => ({ response: body, fetchedAt: now().toISOString() }),
      read: () => findCachedResponse(directoryDb, key, schema),
      write: (response) => cacheResponse(directoryDb, key, response),
    },
    { enabled, shouldDownload: (cached) => isFocused && !isFresh(cached) },
  );
}
