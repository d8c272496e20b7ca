import type { Position, Turbine } from '@turmlog/contract';

import { filterParams, PASSES_FILTERS } from './filters';
import { nearnessParams } from './nearest';
import { FIELD_END } from './rows';
import type { Bind } from './searchSql';
import { findTurbines } from './turbines';
import { compact, foldWords, spaced } from '../../rules/search/words';
import type { SqlReader, SqlValue } from '../../types/database';
import type { Filters, TowerIds } from '../../types/directory';

export interface SearchScope {
  db: SqlReader;
  filters: Filters;
  near: Position | null;
  towerIds: TowerIds;
}

/** A turbine with a noted tower ID is searched a second time, with that ID as its name. */
const NOTED_TURBINES = `(
  SELECT (note.value ->> 'name') || haystack AS haystack, note.value ->> 'nameWords' AS nameWords,
    turbines.id AS id, farmWords, status, manufacturer, lat, lon
  FROM json_each($notes) AS note CROSS JOIN turbines ON turbines.id = note.value ->> 'id'
)`;

const RANKED_COLUMNS = 'id, haystack, nameWords, farmWords, lat, lon';

function rowsWhere(condition: string): string {
  return `(
    SELECT ${RANKED_COLUMNS}, FALSE AS isNoted FROM turbines WHERE ${condition}
    UNION ALL
    SELECT ${RANKED_COLUMNS}, TRUE FROM ${NOTED_TURBINES} WHERE ${condition}
  )`;
}

export async function findRanked(
  { db, filters, near, towerIds }: SearchScope,
  limit: number,
  toSql: (bind: Bind) => { where: string; orderBy: string },
): Promise<Turbine[]> {
  const params = { ...rowParams(filters, towerIds), ...(near && nearnessParams(near)) };
  const { where, orderBy } = toSql(bindInto(params));
  const rows = await db.getAllAsync<{ id: string }>(
    `SELECT id FROM ${rowsWhere(`${where} AND ${PASSES_FILTERS}`)}
     ORDER BY ${orderBy} LIMIT ${limit + Object.keys(towerIds).length}`,
    params,
  );

  const ids = [...new Set(rows.map(({ id }) => id))].slice(0, limit);
  const turbines = await findTurbines(db, ids);
  return ids.flatMap((id) => turbines.get(id) ?? []);
}

export async function countHidden(
  { db, filters, towerIds }: SearchScope,
  toCondition: (bind: Bind) => string,
): Promise<number> {
  const params = rowParams(filters, towerIds);
  // For an unknown manufacturer the filter is NULL, which a plain NOT would leave uncounted.
  const isHidden = `${toCondition(bindInto(params))} AND ${PASSES_FILTERS} IS NOT TRUE`;
  const sql = `SELECT count(DISTINCT id) AS count FROM ${rowsWhere(isHidden)}`;
  const row = await db.getFirstAsync<{ count: number }>(sql, params);

  return row?.count ?? 0;
}

function rowParams(filters: Filters, towerIds: TowerIds): Record<string, SqlValue> {
  const notes = Object.entries(towerIds).map(([id, towerId]) => {
    const words = foldWords(towerId);
    return { id, name: compact(words) + FIELD_END, nameWords: spaced(words) };
  });

  return { ...filterParams(filters), $notes: JSON.stringify(notes) };
}

function bindInto(params: Record<string, SqlValue>): Bind {
  const names = new Map<string, string>();

  return (text) => {
    const name = names.get(text) ?? `$text${names.size}`;
    names.set(text, name);
    params[name] = text;
    return name;
  };
}
