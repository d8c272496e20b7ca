import type { Turbine, TurbinePage } from '@turmlog/contract';
import type { Pool, PoolClient } from 'pg';

import { findLatestDataset, findRevision, type Dataset } from './datasets.ts';
import { inTransaction } from './inTransaction.ts';
import { encodeCursor, type TurbineCursor } from './turbineCursor.ts';
import { TURBINE_JSON } from './turbines.ts';

export type NoPage = 'notImported' | 'outdatedCursor';

export interface PageRequest {
  since: string | undefined;
  cursor: TurbineCursor | undefined;
  limit: number;
}

interface Row {
  place: number;
  id: string;
  removed: boolean;
  turbine: Turbine;
}

export async function readTurbinePage(
  pool: Pool,
  request: PageRequest,
): Promise<TurbinePage | NoPage> {
  return inTransaction(pool, async (client) => {
    // All reads share one snapshot, so that an import cannot come between the version and its rows.
    await client.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ READ ONLY');

    const dataset = await findLatestDataset(client);
    if (!dataset) return 'notImported';

    const cursor = request.cursor ?? (await startDownload(client, dataset, request.since));
    if (cursor.version !== dataset.version) return 'outdatedCursor';

    return toPage(await readRows(client, cursor, request.limit), cursor, request.limit);
  });
}

async function startDownload(
  client: PoolClient,
  { version, turbineCount }: Dataset,
  since: string | undefined,
): Promise<TurbineCursor> {
  const sinceRevision = since === undefined ? null : await findRevision(client, since);
  const total = sinceRevision === null ? turbineCount : await countChanged(client, sinceRevision);

  return { version, sinceRevision, total, after: null };
}

async function countChanged(client: PoolClient, sinceRevision: number): Promise<number> {
  const { rows } = await client.query<{ count: string }>(
    'SELECT count(*) FROM turbines WHERE revision > $1 AND NOT removed',
    [sinceRevision],
  );

  return Number(rows[0]?.count);
}

/** Reads one row more than a page holds, which tells whether another page follows. */
async function readRows(
  client: PoolClient,
  { sinceRevision, after }: TurbineCursor,
  limit: number,
) {
  const { rows } = await client.query<Row>(
    `SELECT place, id, removed, ${TURBINE_JSON} AS turbine
     FROM (
       SELECT * FROM turbines
       WHERE CASE WHEN $1::integer IS NULL THEN NOT removed ELSE revision > $1 END
         AND (place, id) > ($2, $3)
       ORDER BY place, id LIMIT $4
     ) AS page
     ORDER BY place, id`,
    [sinceRevision, after?.place ?? -Infinity, after?.id ?? '', limit + 1],
  );

  return rows;
}

function toPage(rows: Row[], cursor: TurbineCursor, limit: number): TurbinePage {
  const sent = rows.slice(0, limit);
  const last = rows.length > limit ? sent.at(-1) : undefined;

  return {
    datasetVersion: cursor.version,
    full: cursor.sinceRevision === null,
    total: cursor.total,
    turbines: sent.filter((row) => !row.removed).map((row) => row.turbine),
    removedIds: sent.filter((row) => row.removed).map((row) => row.id),
    nextCursor: last
      ? encodeCursor({ ...cursor, after: { place: last.place, id: last.id } })
      : null,
  };
}
