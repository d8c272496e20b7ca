import type { Weather } from '@turmlog/contract';
import { millisecondsInHour } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';

import { startOfBerlinHour } from './berlinHours.ts';
import { WARNINGS_FRESH_MS } from './warnings.ts';
import { FORECAST_FRESH_MS } from './weatherLookup.ts';
import { freshOrKept } from '../freshOrKept.ts';
import { toGzippedJson } from '../gzippedJson.ts';

const MAX_ANSWERS = 5_000;
/** Gives a provider that has just failed a rest. */
const KEPT_AT_LEAST_MS = 20_000;

interface Answer {
  gzippedJson: Buffer;
  expiresAt: number;
}

/** A turbine's weather as gzipped JSON, or null for an unknown turbine. */
type AnswerCache = (
  turbineId: string,
  lookUp: () => Promise<Weather | null>,
) => Promise<Buffer | null>;

/** Working out and packing 336 hours costs far more than sending them, so the bytes are kept. */
export function createAnswerCache(now: () => Date): AnswerCache {
  const answers = new LRUCache<string, Answer>({ max: MAX_ANSWERS });

  return async (turbineId, lookUp) => {
    const askedAt = now();
    const kept = answers.get(turbineId);
    if (kept && askedAt.getTime() < kept.expiresAt) return kept.gzippedJson;

    const fresh = lookUp().then(async (weather) => {
      if (!weather) return null;

      const gzippedJson = await toGzippedJson(weather);
      answers.set(turbineId, { gzippedJson, expiresAt: expiryOf(weather, askedAt) });
      return gzippedJson;
    });

    // An answer carries its own times, so an old one cannot pass for fresh.
    return freshOrKept(fresh, kept?.gzippedJson);
  };
}

function expiryOf({ snapshot, warnings }: Weather, askedAt: Date): number {
  const forecastStaleAt = Date.parse(snapshot.fetchedAt) + FORECAST_FRESH_MS;
  const warningsStaleAt = warnings.checkedAt
    ? Date.parse(warnings.checkedAt) + WARNINGS_FRESH_MS
    : 0;
  const staleAt = Math.max(
    Math.min(forecastStaleAt, warningsStaleAt),
    askedAt.getTime() + KEPT_AT_LEAST_MS,
  );

  // The snapshot depends on the hour, and the list of hours on the day.
  return Math.min(staleAt, startOfBerlinHour(askedAt) + millisecondsInHour);
}
