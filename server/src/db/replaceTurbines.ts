import type { Pool, PoolClient } from 'pg';

import { findLatestDataset } from './datasets.ts';
import { inBatches } from './inBatches.ts';
import { inTransaction } from './inTransaction.ts';
import { refuseShrinking } from './refuseShrinking.ts';
import { FACT_COLUMNS, type TurbineFacts } from './turbines.ts';
import type { Changes } from '../importReport.ts';

const COLUMNS = Object.values(FACT_COLUMNS);

type Turbines = AsyncIterable<TurbineFacts> | Iterable<TurbineFacts>;

export interface TurbineChanges extends Changes {
  /** This many turbines were left out, because an earlier one had the same id. */
  duplicates: number;
}

/** Replaces the directory in one transaction. The dataset version changes only if the data does. */
export async function replaceTurbines(
  pool: Pool,
  turbines: Turbines,
  { allowShrink = false }: { allowShrink?: boolean } = {},
): Promise<TurbineChanges> {
  return inTransaction(pool, async (client) => {
    // A second import waits here. Readers do not.
    await client.query('LOCK TABLE datasets IN EXCLUSIVE MODE');
    const before = (await findLatestDataset(client)) ?? { revision: 0, turbineCount: 0 };
    const revision = before.revision + 1;

    const { total, duplicates } = await stage(client, turbines);

    const removed = await removeMissing(client, revision);
    if (!allowShrink) refuseShrinking(removed, before.turbineCount, 'turbines');

    const written = await writeNewAndChanged(client, revision);
    if (written + removed > 0) await publish(client, revision, total);

    const added = total - (before.turbineCount - removed);
    return { total, added, changed: written - added, removed, duplicates };
  });
}

/** Fills the temporary table `incoming`, whose columns are named as a turbine's fields. */
async function stage(client: PoolClient, turbines: Turbines) {
  const fields = Object.entries(FACT_COLUMNS).map(([field, column]) => `${column} AS "${field}"`);
  await client.query(
    `CREATE TEMPORARY TABLE incoming ON COMMIT DROP AS
       SELECT ${fields.join(', ')} FROM turbines WITH NO DATA;
     ALTER TABLE incoming ADD PRIMARY KEY (id)`,
  );

  let received = 0;
  let total = 0;
  for await (const batch of inBatches(turbines)) {
    const { rowCount } = await client.query(
      `INSERT INTO incoming SELECT * FROM json_populate_recordset(NULL::incoming, $1)
       ON CONFLICT DO NOTHING`,
      [JSON.stringify(batch)],
    );
    received += batch.length;
    total += rowCount ?? 0;
  }

  await client.query('ANALYZE incoming (id)');
  return { total, duplicates: received - total };
}

async function removeMissing(client: PoolClient, revision: number): Promise<number> {
  const { rowCount } = await client.query(
    `UPDATE turbines SET removed = true, revision = $1, updated_at = now()
     WHERE NOT removed AND NOT EXISTS (SELECT FROM incoming WHERE incoming.id = turbines.id)`,
    [revision],
  );

  return rowCount ?? 0;
}

async function writeNewAndChanged(client: PoolClient, revision: number): Promise<number> {
  const columns = COLUMNS.join(', ');
  const oldFacts = COLUMNS.map((column) => `turbines.${column}`).join(', ');
  const newFacts = COLUMNS.map((column) => `excluded.${column}`).join(', ');

  const { rowCount } = await client.query(
    `INSERT INTO turbines (${columns}, revision) SELECT *, $1::integer FROM incoming
     ON CONFLICT (id) DO UPDATE
       SET (${columns}) = (${newFacts}), removed = false, revision = $1, updated_at = now()
       WHERE turbines.removed OR (${oldFacts}) IS DISTINCT FROM (${newFacts})`,
    [revision],
  );

  return rowCount ?? 0;
}

async function publish(client: PoolClient, revision: number, turbineCount: number): Promise<void> {
  await client.query('INSERT INTO datasets (revision, turbine_count) VALUES ($1, $2)', [
    revision,
    turbineCount,
  ]);

  // Phones request the new revision at once, and the planner must know how many rows have it.
  await client.query('ANALYZE turbines (place, revision, removed)');
}
