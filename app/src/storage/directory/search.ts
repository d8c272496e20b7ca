import type { Position, Turbine } from '@turmlog/contract';

import { findNearestTurbines } from './nearest';
import { findSimilarWords, isPlaceWord } from './placeWords';
import { rankSql } from './searchRank';
import { countHidden, findRanked, type SearchScope } from './searchRows';
import { isPlaceTerm, isSimilarSql, scoreSql, type Corrections } from './searchSimilar';
import { matchesSql } from './searchSql';
import { isFiltering } from '../../rules/filters';
import { SEARCH_CAP, SIMILAR_CAP } from '../../rules/search/cap';
import { parseQuery, queryOf, type SearchQuery } from '../../rules/search/query';
import { parsePosition } from '../../rules/search/typedPosition';
import { foldWords, wordsAsTyped } from '../../rules/search/words';
import type { SqlReader } from '../../types/database';
import type { Filters, SearchResult, TowerIds } from '../../types/directory';

const AROUND_TYPED_POSITION = { radiusM: 25_000, most: 20 };

const NOTHING: SearchResult = {
  turbines: [],
  similar: [],
  capped: false,
  hiddenByFilters: 0,
  typedPosition: null,
};

export async function searchTurbines(
  db: SqlReader,
  text: string,
  filters: Filters,
  near: Position | null = null,
  towerIds: TowerIds = {},
): Promise<SearchResult> {
  const query = parseQuery(text);
  if (query === null) return NOTHING;

  const typedPosition = parsePosition(text);
  if (typedPosition) return searchAround(db, typedPosition, filters);

  const scope = { db, filters, near, towerIds };
  // One more than the cap tells that there are more.
  const matches = await findRanked(scope, SEARCH_CAP + 1, (bind) => ({
    where: matchesSql(query, bind),
    orderBy: rankSql(query, bind, near !== null),
  }));
  const hiddenByFilters = isFiltering(filters)
    ? await countHidden(scope, (bind) => matchesSql(query, bind))
    : 0;

  return {
    turbines: matches.slice(0, SEARCH_CAP),
    similar: matches.length + hiddenByFilters === 0 ? await findSimilar(scope, query, text) : [],
    capped: matches.length > SEARCH_CAP,
    hiddenByFilters,
    typedPosition: null,
  };
}

async function searchAround(
  db: SqlReader,
  typedPosition: Position,
  filters: Filters,
): Promise<SearchResult> {
  const nearest = await findNearestTurbines(db, typedPosition, AROUND_TYPED_POSITION);
  const turbines = await findNearestTurbines(db, typedPosition, {
    ...AROUND_TYPED_POSITION,
    filters,
  });
  const hidden = nearest.filter(({ id }) => !turbines.some((turbine) => turbine.id === id));

  return { ...NOTHING, turbines, hiddenByFilters: hidden.length, typedPosition };
}

async function findSimilar(
  scope: SearchScope,
  query: SearchQuery,
  text: string,
): Promise<Turbine[]> {
  const corrections = await findCorrections(scope.db, query, text);
  const corrected = queryOf(query.words.map((word) => corrections.get(word)?.[0] ?? word));

  return findRanked(scope, SIMILAR_CAP, (bind) => ({
    where: isSimilarSql(query, corrections, bind),
    orderBy: `${scoreSql(query, corrections, bind)} DESC, ${rankSql(corrected, bind, scope.near !== null)}`,
  }));
}

async function findCorrections(
  db: SqlReader,
  { terms }: SearchQuery,
  text: string,
): Promise<Corrections> {
  const corrections: Corrections = new Map();

  for (const { value } of terms.filter(isPlaceTerm)) {
    if (await isPlaceWord(db, value)) continue;

    const typed = wordsAsTyped(text).find((word) => word !== value && foldWords(word)[0] === value);
    corrections.set(value, [
      ...(typed ? await findSimilarWords(db, typed) : []),
      ...(await findSimilarWords(db, value)),
    ]);
  }
  return corrections;
}
