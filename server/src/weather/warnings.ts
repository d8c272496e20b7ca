import type { Warnings } from '@turmlog/contract';
import { millisecondsInMinute } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';

import type { Site } from './forecast.ts';
import { withOlderWarnings } from './keepKnownHazards.ts';
import { cacheOptions } from '../cacheOptions.ts';
import {
  createProviderCache,
  RETRY_AFTER_MILLIS,
  type CacheDependencies,
} from '../providers/providerCache.ts';

const WARNINGS_FRESH_MS = 5 * millisecondsInMinute;
const MAX_FAILED_POSITIONS = 5_000;
const NEVER_CHECKED: Warnings = { status: 'unavailable', checkedAt: null, items: [] };

export type WarningsCheck = Omit<Warnings, 'checkedAt'>;

export interface WarningsProvider {
  name: string;
  /** Rejects with a ProviderError. */
  fetchWarnings: (site: Site) => Promise<WarningsCheck>;
}

/** The weather must go out without the warnings too, so the check never rejects. */
export function createWarningsCheck(
  dependencies: CacheDependencies,
  provider: WarningsProvider,
): (site: Site) => Promise<Warnings> {
  const cached = createProviderCache<WarningsCheck>(dependencies, {
    provider: provider.name,
    freshMs: WARNINGS_FRESH_MS,
  });
  const recentFailures = new LRUCache<string, true>({
    ...cacheOptions(dependencies.now),
    max: MAX_FAILED_POSITIONS,
    ttl: RETRY_AFTER_MILLIS,
  });

  async function fetchWarnings(site: Site, older: WarningsCheck | undefined) {
    const check = await provider.fetchWarnings(site);

    return older && check.status === 'unavailable' ? withOlderWarnings(check, older) : check;
  }

  return async (site) => {
    // Warnings go by municipality, so neighbours in one cell may have different ones.
    const position = `${site.lat} ${site.lon}`;
    if (recentFailures.has(position)) return NEVER_CHECKED;

    try {
      const { answer, fetchedAt } = await cached(position, (older) => fetchWarnings(site, older));

      return toWarnings(answer, fetchedAt, dependencies.now());
    } catch (error) {
      dependencies.log.warn({ err: error }, 'Sending weather without warnings');
      recentFailures.set(position, true);
      return NEVER_CHECKED;
    }
  };
}

export function toWarnings(answer: WarningsCheck, fetchedAt: Date, now: Date): Warnings {
  const checkedAt = fetchedAt.toISOString();
  if (answer.status === 'notCovered') return { status: 'notCovered', checkedAt, items: [] };

  const isFresh = now.getTime() - fetchedAt.getTime() <= WARNINGS_FRESH_MS;
  const items = answer.items.filter(({ expires }) => expires === null || new Date(expires) > now);

  return { status: isFresh ? answer.status : 'unavailable', checkedAt, items };
}
