import { type Weather, weatherSchema } from '@turmlog/contract';

import type { Database, SqlReader } from '../../types/database';
import type { WeatherStamps } from '../../types/weather';

const OTHERS_KEPT = 50;

export async function findWeather(db: SqlReader, turbineId: string): Promise<Weather | null> {
  const row = await db.getFirstAsync<{ body: string }>(
    'SELECT body FROM weather WHERE turbineId = ?',
    [turbineId],
  );

  // Weather that another version of the app saved may not fit, and is simply fetched again.
  return row && (weatherSchema.safeParse(JSON.parse(row.body)).data ?? null);
}

export async function saveWeather(db: Database, weather: Weather): Promise<void> {
  const { turbineId, fetchedAt } = weather.snapshot;

  await db.write((transaction) =>
    transaction.runAsync('REPLACE INTO weather (turbineId, fetchedAt, body) VALUES (?, ?, ?)', [
      turbineId,
      fetchedAt,
      JSON.stringify(weather),
    ]),
  );
}

export function listSavedWeather(db: SqlReader): Promise<WeatherStamps[]> {
  return db.getAllAsync(
    `SELECT turbineId, fetchedAt,
       body ->> '$.warnings.status' AS status, body ->> '$.warnings.checkedAt' AS checkedAt
     FROM weather`,
    [],
  );
}

/** Keeps the weather of these turbines, and the latest few of all others. */
export async function pruneWeather(db: Database, keptIds: string[]): Promise<void> {
  await db.write((transaction) =>
    transaction.runAsync(
      `DELETE FROM weather WHERE turbineId IN (
         SELECT turbineId FROM weather WHERE turbineId NOT IN (SELECT value FROM json_each(?))
         ORDER BY fetchedAt DESC LIMIT -1 OFFSET ?
       )`,
      [JSON.stringify(keptIds), OTHERS_KEPT],
    ),
  );
}
