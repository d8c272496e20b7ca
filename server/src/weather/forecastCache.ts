import { setTimeout as pause } from 'node:timers/promises';

import type { FastifyBaseLogger } from 'fastify';
import type { Pool } from 'pg';

import {
  claimForecast,
  findForecast,
  isClaimed,
  releaseClaim,
  saveForecast,
  type ForecastKey,
  type SavedForecast,
} from '../db/forecasts.ts';
import { ProviderError } from '../providers/ProviderError.ts';
import { cellOf, type Cell } from './cell.ts';
import type { FetchedForecast, Place, WeatherProvider } from './forecast.ts';

export const FORECAST_FRESH_MS = 10 * 60_000;
/** Longer than a provider may take, and short enough to still send an older forecast in time. */
const CLAIM_MS = 7_000;
const POLL_MS = 100;

interface Dependencies {
  pool: Pool;
  provider: WeatherProvider;
  now: () => Date;
  log: FastifyBaseLogger;
}

export interface ForecastCache {
  get: (place: Place) => Promise<FetchedForecast>;
}

/** Requests for one cell share one call: in a process by a promise, between processes by a claim. */
export function createForecastCache({ pool, provider, now, log }: Dependencies): ForecastCache {
  const loading = new Map<string, Promise<SavedForecast>>();
  const staleAt = (): Date => new Date(now().getTime() - FORECAST_FRESH_MS);

  async function get(place: Place): Promise<FetchedForecast> {
    const cell = cellOf(place);
    const shared = loading.get(cell.id) ?? load(cell).finally(() => loading.delete(cell.id));
    loading.set(cell.id, shared);

    return { ...(await shared), source: provider.source };
  }

  async function load(cell: Cell): Promise<SavedForecast> {
    const key = { provider: provider.source.name, cell: cell.id };
    const saved = await findForecast(pool, key);
    if (saved && saved.fetchedAt > staleAt()) return saved;

    try {
      return await refresh(cell, key);
    } catch (error) {
      if (!saved) throw error;

      log.warn({ err: error }, 'Sending an older forecast');
      return saved;
    }
  }

  async function refresh(cell: Cell, key: ForecastKey): Promise<SavedForecast> {
    const isOurs = await claimForecast(pool, key, { staleAt: staleAt(), lastsMs: CLAIM_MS });
    if (!isOurs) return waitForOtherProcess(key);

    try {
      const fetched = { fetchedAt: now(), forecast: await provider.fetchForecast(cell) };
      await saveForecast(pool, key, fetched);
      return fetched;
    } finally {
      await releaseClaim(pool, key);
    }
  }

  async function waitForOtherProcess(key: ForecastKey): Promise<SavedForecast> {
    const deadline = AbortSignal.timeout(CLAIM_MS);
    while (!deadline.aborted && (await isClaimed(pool, key))) await pause(POLL_MS);

    const saved = await findForecast(pool, key);
    if (saved && saved.fetchedAt > staleAt()) return saved;

    throw new ProviderError(`${provider.source.name} gave no forecast`);
  }

  return { get };
}
