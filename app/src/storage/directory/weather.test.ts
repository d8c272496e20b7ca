import { listSavedWeather, pruneWeather, saveWeather } from './weather';
import { openEmptyDatabases } from '../../../tests/fixtures/directory';
import { aWeather, minutesLater } from '../../../tests/fixtures/weather';

test('pruning drops the oldest weather beyond 50, but none that is asked to stay', async () => {
  const { directoryDb: db } = await openEmptyDatabases();
  const ids = Array.from({ length: 53 }, (_, index) => `T${index}`);
  for (const [index, turbineId] of ids.entries()) {
    await saveWeather(db, aWeather({ turbineId, fetchedAt: minutesLater(index) }));
  }

  await pruneWeather(db, ['T0']);

  const kept = (await listSavedWeather(db)).map((saved) => saved.turbineId);
  expect(ids.filter((id) => !kept.includes(id))).toEqual(['T1', 'T2']);
});
