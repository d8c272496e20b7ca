import { promisify } from 'node:util';
import zlib from 'node:zlib';

import { millisecondsInHour } from 'date-fns/constants';
import { LRUCache } from 'lru-cache';
import type { Pool } from 'pg';

import { findTurbine } from '../db/turbines.ts';
import { startOfBerlinHour } from './berlinHours.ts';
import { FORECAST_FRESH_MS, type ForecastCache } from './forecastCache.ts';
import { turbineWeather } from './turbineWeather.ts';

const MAX_ANSWERS = 5_000;

const gzip = promisify(zlib.gzip);

interface Dependencies {
  pool: Pool;
  forecasts: ForecastCache;
  now: () => Date;
}

interface Answer {
  gzippedJson: Buffer;
  expiresAt: number;
}

interface AnswerCache {
  /** A turbine's weather as gzipped JSON, or null for an unknown turbine. */
  get: (turbineId: string) => Promise<Buffer | null>;
}

/** Working out and packing 336 hours costs far more than sending them, so the bytes are kept. */
export function createAnswerCache({ pool, forecasts, now }: Dependencies): AnswerCache {
  const answers = new LRUCache<string, Answer>({ max: MAX_ANSWERS });

  async function get(turbineId: string): Promise<Buffer | null> {
    const kept = answers.get(turbineId);
    if (kept && now().getTime() < kept.expiresAt) return kept.gzippedJson;

    const turbine = await findTurbine(pool, turbineId);
    if (!turbine) return null;

    const fetched = await forecasts.get(turbine);
    const builtAt = now();
    const gzippedJson = await gzip(JSON.stringify(turbineWeather(turbine, fetched, builtAt)));

    // The snapshot depends on the hour, and the list of hours on the day.
    const nextHour = startOfBerlinHour(builtAt) + millisecondsInHour;
    const expiresAt = Math.min(fetched.fetchedAt.getTime() + FORECAST_FRESH_MS, nextHour);
    answers.set(turbineId, { gzippedJson, expiresAt });

    return gzippedJson;
  }

  return { get };
}
