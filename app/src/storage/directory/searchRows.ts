import type { Position, Turbine } from '@turmlog/contract';

import { filterParams, PASSES_FILTERS } from './filters';
import { nearnessParams } from './nearest';
import { FIELD_SEPARATOR, searchColumnsOf } from './rows';
import type { Bind } from './searchSql';
import { findTurbines } from './turbines';
import { joinCompact, foldWords, joinPadded } from '../../rules/search/words';
import type { SqlReader, SqlValue } from '../../types/database';
import type { Filters, NotedTower } from '../../types/directory';

type NamedParams = Record<string, SqlValue>;

export interface SearchScope {
  db: SqlReader;
  filters: Filters;
  near: Position | null;
  notedTowers: NotedTower[];
}

/**
 * A turbine with a noted tower ID is searched a second time, with that ID as its name. Its facts come
 * with the note, since it may have left the register.
 */
const TOWER_ID_ROWS = `(
  SELECT value ->> 'id' AS id, value ->> 'haystack' AS haystack,
    value ->> 'nameWords' AS nameWords, value ->> 'farmWords' AS farmWords,
    value ->> 'status' AS status, value ->> 'manufacturer' AS manufacturer,
    value ->> 'lat' AS lat, value ->> 'lon' AS lon
  FROM json_each($towerIdRows)
)`;

const RANKED_COLUMNS = 'id, haystack, nameWords, farmWords, lat, lon';

function rowsWhere(condition: string): string {
  return `(
    SELECT ${RANKED_COLUMNS}, FALSE AS isTowerIdRow FROM turbines WHERE ${condition}
    UNION ALL
    SELECT ${RANKED_COLUMNS}, TRUE FROM ${TOWER_ID_ROWS} WHERE ${condition}
  )`;
}

export async function findRanked(
  { db, filters, near, notedTowers }: SearchScope,
  limit: number,
  toSql: (bind: Bind) => { where: string; orderBy: string },
): Promise<Turbine[]> {
  const { bind, params } = createBinder({
    ...rowParams(filters, notedTowers),
    ...(near && nearnessParams(near)),
  });
  const { where, orderBy } = toSql(bind);
  // A noted turbine can match under both of its names.
  const maxDuplicates = notedTowers.length;
  const rows = await db.getAllAsync<{ id: string }>(
    `SELECT id FROM ${rowsWhere(`${where} AND ${PASSES_FILTERS}`)}
     ORDER BY ${orderBy} LIMIT ${limit + maxDuplicates}`,
    params,
  );

  const ids = [...new Set(rows.map(({ id }) => id))].slice(0, limit);
  const turbines = await findTurbines(db, ids);
  const noted = new Map(notedTowers.map(({ turbine }) => [turbine.id, turbine]));
  return ids.flatMap((id) => turbines.get(id) ?? noted.get(id) ?? []);
}

export async function countHidden(
  { db, filters, notedTowers }: SearchScope,
  toCondition: (bind: Bind) => string,
): Promise<number> {
  const { bind, params } = createBinder(rowParams(filters, notedTowers));
  // For an unknown manufacturer the filter is NULL, which a plain NOT would leave uncounted.
  const isHidden = `${toCondition(bind)} AND ${PASSES_FILTERS} IS NOT TRUE`;
  const sql = `SELECT count(DISTINCT id) AS count FROM ${rowsWhere(isHidden)}`;
  const row = await db.getFirstAsync<{ count: number }>(sql, params);

  return row?.count ?? 0;
}

function rowParams(filters: Filters, notedTowers: NotedTower[]): NamedParams {
  return { ...filterParams(filters), $towerIdRows: JSON.stringify(notedTowers.map(toTowerIdRow)) };
}

function toTowerIdRow({ turbine, towerId }: NotedTower) {
  const { id, status, manufacturer, lat, lon } = turbine;
  const { haystack, farmWords } = searchColumnsOf(turbine);
  const words = foldWords(towerId);

  return {
    id,
    haystack: joinCompact(words) + FIELD_SEPARATOR + haystack,
    nameWords: joinPadded(words),
    farmWords,
    status,
    manufacturer,
    lat,
    lon,
  };
}

/** Each text that is given to `bind` is added to `params`. */
function createBinder(base: NamedParams): { bind: Bind; params: NamedParams } {
  const params = { ...base };
  const names = new Map<string, string>();

  function bind(text: string): string {
    const name = names.get(text) ?? `$text${names.size}`;
    names.set(text, name);
    params[name] = text;
    return name;
  }
  return { bind, params };
}
