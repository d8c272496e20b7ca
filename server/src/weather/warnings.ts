import type { Warnings } from '@turmlog/contract';
import { millisecondsInMinute } from 'date-fns/constants';

import type { Site } from './forecast.ts';
import { AllowanceSpentError, type Charge } from '../callAllowance.ts';
import { createProviderCache, type CacheDependencies } from '../providers/providerCache.ts';

export const WARNINGS_FRESH_MS = 5 * millisecondsInMinute;

export type WarningsCheck = Omit<Warnings, 'checkedAt'>;

export interface WarningsProvider {
  name: string;
  /** Rejects with a ProviderError. */
  fetchWarnings: (site: Site) => Promise<WarningsCheck>;
}

/** The weather must go out without the warnings too, so the check rejects only for a spent allowance. */
export function createWarningsCheck(
  dependencies: CacheDependencies,
  provider: WarningsProvider,
): (site: Site, charge: Charge) => Promise<Warnings> {
  const cached = createProviderCache<WarningsCheck>(dependencies, {
    provider: provider.name,
    freshMs: WARNINGS_FRESH_MS,
  });

  return async (site, charge) => {
    try {
      // Warnings go by municipality, so neighbours in one cell may have different ones.
      const { answer, fetchedAt } = await cached(`${site.lat} ${site.lon}`, () =>
        charge(() => provider.fetchWarnings(site)),
      );

      return toWarnings(answer, fetchedAt, dependencies.now());
    } catch (error) {
      if (error instanceof AllowanceSpentError) throw error;
      dependencies.log.warn({ err: error }, 'Sending weather without warnings');
      return { status: 'unavailable', checkedAt: null, items: [] };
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
