import type { Pool } from 'pg';

import type { Forecast } from '../weather/forecast.ts';

export interface ForecastKey {
  provider: string;
  cell: string;
}

export interface SavedForecast {
  forecast: Forecast;
  fetchedAt: Date;
}

interface Claim {
  staleAt: Date;
  lastsMs: number;
}

export async function findForecast(pool: Pool, key: ForecastKey): Promise<SavedForecast | null> {
  const { rows } = await pool.query<SavedForecast>(
    `SELECT forecast, fetched_at AS "fetchedAt" FROM forecasts
     WHERE provider = $1 AND cell = $2 AND forecast IS NOT NULL`,
    [key.provider, key.cell],
  );

  return rows[0] ?? null;
}

/**
 * True for the one caller that may now ask the provider: nobody else is at it, and the saved
 * forecast is no newer than `staleAt`. Unlike a lock, a claim holds no connection meanwhile.
 */
export async function claimForecast(pool: Pool, key: ForecastKey, claim: Claim): Promise<boolean> {
  const { rowCount } = await pool.query(
    `INSERT INTO forecasts (provider, cell, claimed_until)
     VALUES ($1, $2, now() + $3 * interval '1 millisecond')
     ON CONFLICT (provider, cell) DO UPDATE SET claimed_until = excluded.claimed_until
     WHERE (forecasts.claimed_until IS NULL OR forecasts.claimed_until <= now())
       AND (forecasts.fetched_at IS NULL OR forecasts.fetched_at <= $4)`,
    [key.provider, key.cell, claim.lastsMs, claim.staleAt],
  );

  return rowCount === 1;
}

export async function isClaimed(pool: Pool, key: ForecastKey): Promise<boolean> {
  const { rowCount } = await pool.query(
    'SELECT FROM forecasts WHERE provider = $1 AND cell = $2 AND claimed_until > now()',
    [key.provider, key.cell],
  );

  return rowCount === 1;
}

export async function saveForecast(
  pool: Pool,
  key: ForecastKey,
  { forecast, fetchedAt }: SavedForecast,
): Promise<void> {
  await pool.query(
    'UPDATE forecasts SET forecast = $3, fetched_at = $4 WHERE provider = $1 AND cell = $2',
    [key.provider, key.cell, JSON.stringify(forecast), fetchedAt],
  );
}

export async function releaseClaim(pool: Pool, key: ForecastKey): Promise<void> {
  await pool.query('UPDATE forecasts SET claimed_until = NULL WHERE provider = $1 AND cell = $2', [
    key.provider,
    key.cell,
  ]);
}
