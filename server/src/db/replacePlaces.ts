import type { Pool, PoolClient } from 'pg';

import { inBatches } from './inBatches.ts';
import { inTransaction } from './inTransaction.ts';
import type { PlaceFacts } from './places.ts';
import { refuseShrinking, SHRINK_ADVICE } from './refuseShrinking.ts';
import type { Changes } from '../importReport.ts';

type Places = AsyncIterable<PlaceFacts> | Iterable<PlaceFacts>;

/** Replaces all places in one transaction. A place that comes twice, as on a border, counts once. */
export async function replacePlaces(
  pool: Pool,
  places: Places,
  { allowShrink = false }: { allowShrink?: boolean } = {},
): Promise<Changes> {
  return inTransaction(pool, async (client) => {
    // A second import waits here. Readers do not.
    await client.query('LOCK TABLE places IN EXCLUSIVE MODE');
    const before = await countPlaces(client);

    const total = await stage(client, places);
    if (total === 0) throw new Error('The answer holds no places of our categories.');

    if (!allowShrink) await refuseLosingCategory(client);
    const removed = await removeMissing(client);
    if (!allowShrink) refuseShrinking(removed, before, 'places');

    const written = await writeNewAndChanged(client);
    await client.query('ANALYZE places (category, id, lat, lon)');

    const added = total - (before - removed);
    return { total, added, changed: written - added, removed };
  });
}

async function countPlaces(client: PoolClient): Promise<number> {
  const { rows } = await client.query<{ count: number }>('SELECT count(*)::integer FROM places');

  return rows[0]?.count ?? 0;
}

/** Fills the temporary table `incoming`, whose columns are named as a place's fields. */
async function stage(client: PoolClient, places: Places): Promise<number> {
  await client.query(
    `CREATE TEMPORARY TABLE incoming (LIKE places, PRIMARY KEY (category, id)) ON COMMIT DROP;
     ALTER TABLE incoming RENAME opening_hours TO "openingHours"`,
  );

  let total = 0;
  for await (const batch of inBatches(places)) {
    const { rowCount } = await client.query(
      `INSERT INTO incoming SELECT * FROM json_populate_recordset(NULL::incoming, $1)
       ON CONFLICT DO NOTHING`,
      [JSON.stringify(batch)],
    );
    total += rowCount ?? 0;
  }

  await client.query('ANALYZE incoming (category, id)');
  return total;
}

/** Hospitals are so few that all of them could go without a tenth of the places going. */
async function refuseLosingCategory(client: PoolClient): Promise<void> {
  const { rows } = await client.query<{ category: string }>(
    `SELECT category FROM places GROUP BY category
     HAVING count(*) > 2 * (SELECT count(*) FROM incoming WHERE incoming.category = places.category)`,
  );
  if (rows.length === 0) return;

  const categories = rows.map(({ category }) => category).join(', ');
  throw new Error(`This would remove most places of: ${categories}. ${SHRINK_ADVICE}`);
}

async function removeMissing(client: PoolClient): Promise<number> {
  const { rowCount } = await client.query(
    `DELETE FROM places WHERE NOT EXISTS (
       SELECT FROM incoming WHERE incoming.category = places.category AND incoming.id = places.id
     )`,
  );
  return rowCount ?? 0;
}

async function writeNewAndChanged(client: PoolClient): Promise<number> {
  // The rows are written in the order of the index, so that one search reads few pages.
  const { rowCount } = await client.query(
    `INSERT INTO places (TABLE incoming EXCEPT TABLE places ORDER BY category, lat)
     ON CONFLICT (category, id) DO UPDATE
     SET (name, lat, lon, phone, opening_hours) =
       (excluded.name, excluded.lat, excluded.lon, excluded.phone, excluded.opening_hours)`,
  );
  return rowCount ?? 0;
}
