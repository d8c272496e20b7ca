import { ASSUMED_HUB_HEIGHT_M } from '@turmlog/contract';

import type { Database, SqlDriver, SqlReader } from '../../types/database';
import { cachedWeatherSchema, type CachedWeather, type WeatherMetadata } from '../../types/weather';

const MAX_OTHER_TURBINES = 50;

/** SQLite does not notice damage inside a text, so each query leaves out a body that is no JSON. */
interface WeatherRow {
  body: string;
}

export async function findWeather(db: SqlReader, turbineId: string): Promise<CachedWeather | null> {
  const row = await db.getFirstAsync<WeatherRow>(
    'SELECT body FROM weather WHERE turbineId = ? AND json_valid(body)',
    [turbineId],
  );

  return row && toWeather(row);
}

export async function cacheWeather(db: Database, weather: CachedWeather): Promise<void> {
  const { turbineId, fetchedAt } = weather.snapshot;

  await db.transaction((transaction) =>
    transaction.runAsync('REPLACE INTO weather (turbineId, fetchedAt, body) VALUES (?, ?, ?)', [
      turbineId,
      fetchedAt,
      JSON.stringify(weather),
    ]),
  );
}

/** The hourly forecasts are left out, because they make up nearly all of the bytes. */
export async function listCachedWeather(db: SqlReader): Promise<WeatherMetadata[]> {
  const rows = await db.getAllAsync<WeatherRow>(
    `SELECT json_set(body, '$.hours', json('[]')) AS body FROM weather WHERE json_valid(body)`,
    [],
  );

  return rows.flatMap((row) => toWeather(row) ?? []);
}

/** Weather for another hub height is marked and not deleted, because its warnings still hold. */
export async function markChangedHubHeights(transaction: SqlDriver): Promise<void> {
  await transaction.runAsync(
    `UPDATE weather SET body = json_set(body, '$.hubHeightChanged', json('true'))
     WHERE json_valid(body) AND body ->> '$.hubHeightM' !=
       (SELECT coalesce(hubHeightM, ?) FROM turbines WHERE id = weather.turbineId)`,
    [ASSUMED_HUB_HEIGHT_M],
  );
}

/** Keeps the weather of these turbines, and the latest few of all others. */
export async function pruneWeather(db: Database, pinnedIds: string[]): Promise<void> {
  await db.transaction((transaction) =>
    transaction.runAsync(
      `DELETE FROM weather WHERE turbineId IN (
         SELECT turbineId FROM weather WHERE turbineId NOT IN (SELECT value FROM json_each(?))
         ORDER BY fetchedAt DESC LIMIT -1 OFFSET ?
       )`,
      [JSON.stringify(pinnedIds), MAX_OTHER_TURBINES],
    ),
  );
}

/** Weather that another version of the app cached may not fit the schema, and is fetched again. */
function toWeather({ body }: WeatherRow): CachedWeather | null {
  return cachedWeatherSchema.safeParse(JSON.parse(body)).data ?? null;
}
