import path from 'node:path';

import { runner } from 'node-pg-migrate';
import { expect, onTestFinished, test } from 'vitest';

import { createTestDatabase } from './testServer.ts';
import { migrate } from '../src/db/migrate.ts';
import { openPool } from '../src/db/pool.ts';

test('a database at 0003 keeps its addresses and news, and forgets weather of the old shape', async () => {
  const databaseUrl = await createTestDatabase();
  const dir = path.join(import.meta.dirname, '../migrations');
  await runner({
    databaseUrl,
    dir,
    migrationsTable: 'migrations',
    direction: 'up',
    count: 3,
    log: () => undefined,
  });
  const pool = openPool(databaseUrl);
  onTestFinished(() => pool.end());
  await pool.query(`INSERT INTO provider_answers VALUES
    ('Photon', 'address', '{}', now(), NULL),
    ('Photon', 'only claimed', NULL, NULL, now()),
    ('News feed', 'feed', '[]', now(), NULL),
    ('Bright Sky', 'warnings', '[]', now(), NULL),
    ('Weather data by Open-Meteo.com', 'cell', '{}', now(), NULL)`);

  await migrate(pool);

  const { rows } = await pool.query('SELECT question FROM provider_answers ORDER BY question');
  expect(rows).toEqual([{ question: 'address' }, { question: 'feed' }]);
});
