import { findWeather, listCachedWeather, pruneWeather, cacheWeather } from './weather';
import { openEmptyDatabases } from '../../../tests/fixtures/directory';
import { aWeather, minutesLater, warningsWith } from '../../../tests/fixtures/weather';

test('pruning drops the oldest weather beyond 50, but none of the listed turbines', async () => {
  const { directoryDb: db } = await openEmptyDatabases();
  const ids = Array.from({ length: 53 }, (_, index) => `T${index}`);
  for (const [index, turbineId] of ids.entries()) {
    await cacheWeather(db, aWeather({ turbineId, fetchedAt: minutesLater(index) }));
  }

  await pruneWeather(db, ['T0']);

  const remaining = (await listCachedWeather(db)).map((cached) => cached.snapshot.turbineId);
  expect(ids.filter((id) => !remaining.includes(id))).toEqual(['T1', 'T2']);
});

test('weather that was cached without a clock offset or a warning’s gust keeps its warning', async () => {
  const { directoryDb: db } = await openEmptyDatabases();
  await cacheWeather(
    db,
    aWeather({ turbineId: 'T', warnings: warningsWith({ thunderstorm: true }) }),
  );
  await db.transaction((transaction) =>
    transaction.execAsync(`
      UPDATE weather SET body = json_remove(body,
        '$.downloadedAt', '$.clockOffsetMillis', '$.hubHeightChanged', '$.warnings.items[0].icing',
        '$.warnings.items[0].minGustMs', '$.warnings.items[0].advanceNotice')`),
  );

  const weather = await findWeather(db, 'T');

  expect(weather?.warnings.items).toMatchObject([{ thunderstorm: true, advanceNotice: false }]);
});
