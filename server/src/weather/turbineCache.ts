import type { Turbine } from '@turmlog/contract';
import { millisecondsInMinute } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';

import { cacheOptions } from '../cacheOptions.ts';
import { staleIfError } from '../db/staleIfError.ts';
import { findTurbine } from '../db/turbines.ts';
import type { CacheDependencies } from '../providers/providerCache.ts';

const MAX_TURBINES = 5_000;
/** A changed hub height or position reaches the weather within this time. */
const TURBINE_TTL_MILLIS = millisecondsInMinute;

export function createTurbineCache({ pool, now }: CacheDependencies): LRUCache<string, Turbine> {
  return new LRUCache<string, Turbine>({
    ...cacheOptions(now),
    max: MAX_TURBINES,
    ttl: TURBINE_TTL_MILLIS,
    fetchMethod: async (id, stale) =>
      (await staleIfError(findTurbine(pool, id), stale)) ?? undefined,
  });
}
