import type { Position, Turbine } from '@turmlog/contract';

import { filterParams, PASSES_FILTERS } from './filters';
import { NEARNESS, nearnessParams } from './nearest';
import { matchesSql, rankSql, type Bind } from './searchSql';
import { NATURAL_ORDER, selectTurbines } from './turbines';
import { isFiltering } from '../../rules/filters';
import { SEARCH_CAP } from '../../rules/search/cap';
import { parseQuery, type SearchQuery } from '../../rules/search/query';
import type { SqlReader, SqlValue } from '../../types/database';
import type { Filters, SearchResult } from '../../types/directory';

export async function searchTurbines(
  db: SqlReader,
  text: string,
  filters: Filters,
  near: Position | null = null,
): Promise<SearchResult> {
  const query = parseQuery(text);
  if (query === null) return { turbines: [], capped: false, hiddenByFilters: 0 };

  const best = await findBest(db, query, filters, near);

  return {
    turbines: best.slice(0, SEARCH_CAP),
    capped: best.length > SEARCH_CAP,
    hiddenByFilters: await countHidden(db, query, filters),
  };
}

/** One more than the cap, which tells that there are more. */
function findBest(
  db: SqlReader,
  query: SearchQuery,
  filters: Filters,
  near: Position | null,
): Promise<Turbine[]> {
  const params = { ...filterParams(filters), ...(near && nearnessParams(near)) };
  const bind = bindInto(params);
  const clauses = `
    WHERE ${matchesSql(query, bind)} AND ${PASSES_FILTERS}
    ORDER BY ${rankSql(query, bind, near && NEARNESS)}, ${NATURAL_ORDER}
    LIMIT ${SEARCH_CAP + 1}`;

  return selectTurbines(db, clauses, params);
}

async function countHidden(db: SqlReader, query: SearchQuery, filters: Filters): Promise<number> {
  if (!isFiltering(filters)) return 0;

  const params = filterParams(filters);
  // For an unknown manufacturer the filter is NULL, which a plain NOT would leave uncounted.
  const sql = `
    SELECT count(*) AS count FROM turbines
    WHERE ${matchesSql(query, bindInto(params))} AND ${PASSES_FILTERS} IS NOT TRUE`;
  const row = await db.getFirstAsync<{ count: number }>(sql, params);

  return row?.count ?? 0;
}

function bindInto(params: Record<string, SqlValue>): Bind {
  return (text) => {
    const name = `$text${Object.keys(params).length}`;
    params[name] = text;
    return name;
  };
}
