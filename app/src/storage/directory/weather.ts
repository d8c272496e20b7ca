import { type Weather, weatherSchema } from '@turmlog/contract';

import type { Database, SqlReader } from '../../types/database';

export async function findWeather(db: SqlReader, turbineId: string): Promise<Weather | null> {
  const row = await db.getFirstAsync<{ body: string }>(
    'SELECT body FROM weather WHERE turbineId = ?',
    [turbineId],
  );

  return row && weatherSchema.parse(JSON.parse(row.body));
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
