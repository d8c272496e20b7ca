import type { Warnings } from '@turmlog/contract';
import { millisecondsInMinute } from 'date-fns/constants';

import type { Site } from './forecast.ts';
import {
  mergeWarnings,
  isStillRelevant,
  type SeenWarning,
  type WarningsCheck,
} from './mergeWarnings.ts';
import { createProviderCache, type CacheDependencies } from '../providers/providerCache.ts';

const WARNINGS_TTL_MILLIS = 5 * millisecondsInMinute;
const FAILED_CHECK: WarningsCheck = { status: 'unavailable', items: [] };

export interface WarningsProvider {
  name: string;
  /** Rejects with a ProviderError. */
  fetchWarnings: (site: Site) => Promise<WarningsCheck>;
}

interface KnownWarnings extends Omit<Warnings, 'items'> {
  seen: SeenWarning[];
}

/** The weather must go out without the warnings too, so a provider's failure becomes "unavailable". */
export function createWarningsCheck(
  dependencies: CacheDependencies,
  provider: WarningsProvider,
): (site: Site) => Promise<Warnings> {
  const { log, now } = dependencies;
  const cached = createProviderCache<KnownWarnings>(dependencies, {
    provider: provider.name,
    ttlMillis: WARNINGS_TTL_MILLIS,
    needsRetry: ({ status }) => status === 'unavailable',
  });

  async function refresh(site: Site, older: KnownWarnings | undefined): Promise<KnownWarnings> {
    const requestedAt = now();
    const merge = (check: WarningsCheck) => ({
      status: check.status,
      seen: mergeWarnings(check, older?.seen ?? [], requestedAt),
    });

    try {
      return { ...merge(await provider.fetchWarnings(site)), checkedAt: requestedAt.toISOString() };
    } catch (error) {
      log.warn({ err: error }, 'The warnings could not be checked');
      return { ...merge(FAILED_CHECK), checkedAt: older?.checkedAt ?? null };
    }
  }

  return async (site) => {
    // Warnings go by municipality, so neighbours in one cell may have different ones.
    const position = `${site.lat},${site.lon}`;
    const { response } = await cached(position, (older) => refresh(site, older?.response));
    const items = response.seen
      .map(({ warning }) => warning)
      .filter((warning) => isStillRelevant(warning, now()));

    return { status: response.status, checkedAt: response.checkedAt, items };
  };
}
