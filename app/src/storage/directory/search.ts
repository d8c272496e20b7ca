import type { Position, Turbine } from '@turmlog/contract';

import { findNearestTurbines } from './nearest';
import { findSimilarWords, isPlaceWord } from './placeWords';
import { ranksFirstSql, rankSql } from './searchRank';
import { countHidden, findRanked, type SearchScope } from './searchRows';
import { isPlaceTerm, isSimilarSql, scoreSql, type Corrections } from './searchSimilar';
import { matchesSql, type Bind } from './searchSql';
import { isFiltering } from '../../rules/filters';
import { MAX_SEARCH_RESULTS, MAX_SIMILAR_RESULTS } from '../../rules/search/limits';
import { joinDigitGroups, parseQuery, queryOf, type SearchQuery } from '../../rules/search/query';
import { parsePosition } from '../../rules/search/typedPosition';
import { joinCompact, foldWords, wordsAsTyped } from '../../rules/search/words';
import type { SqlReader } from '../../types/database';
import type { Filters, NotedTower, SearchResult } from '../../types/directory';

const AROUND_TYPED_POSITION = { radiusM: 25_000, limit: 20 };
/** A word up to this length can be found in most of the directory. */
const MAX_COMMON_WORD_LENGTH = 4;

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
  notedTowers: NotedTower[] = [],
): Promise<SearchResult> {
  const query = parseQuery(text);
  if (query === null) return NOTHING;

  const typedPosition = parsePosition(text);
  if (typedPosition) return searchAround(db, typedPosition, filters);

  const scope = { db, filters, near, notedTowers };
  // "824 598" is read as one number only if nothing is found for two.
  const joinedText = joinDigitGroups(text);
  const joinedQuery = joinedText === text ? null : parseQuery(joinedText);
  const readings = joinedQuery ? [query, joinedQuery] : [query];

  for (const reading of readings) {
    const result = await findFullMatches(scope, reading);
    if (result.turbines.length + result.hiddenByFilters > 0) return result;
  }
  for (const reading of readings) {
    const similar = await findSimilar(scope, reading, text);
    if (similar.length > 0) return { ...NOTHING, similar };
  }
  return NOTHING;
}

async function findFullMatches(scope: SearchScope, query: SearchQuery): Promise<SearchResult> {
  const matches = await findBestMatches(scope, query);
  const hiddenByFilters = isFiltering(scope.filters)
    ? await countHidden(scope, (bind) => matchesSql(query, bind))
    : 0;

  return {
    ...NOTHING,
    turbines: matches.slice(0, MAX_SEARCH_RESULTS),
    capped: matches.length > MAX_SEARCH_RESULTS,
    hiddenByFilters,
  };
}

/** Returns up to one match more than the cap, so that the caller can tell that the list is cut off. */
async function findBestMatches(scope: SearchScope, query: SearchQuery): Promise<Turbine[]> {
  const hasPosition = scope.near !== null;
  const findAmong = (toCondition: (bind: Bind) => string) =>
    findRanked(scope, MAX_SEARCH_RESULTS + 1, (bind) => ({
      where: `${toCondition(bind)} AND ${matchesSql(query, bind)}`,
      orderBy: rankSql(query, bind, hasPosition),
    }));

  // Ranking every turbine with an "e" is slow, and those whose name starts so fill the list anyway.
  if (query.words.length === 1 && joinCompact(query.words).length <= MAX_COMMON_WORD_LENGTH) {
    const first = await findAmong((bind) => ranksFirstSql(query, bind, hasPosition));
    if (first.length > MAX_SEARCH_RESULTS) return first;
  }
  return findAmong(() => 'TRUE');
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
  // The score weighs every correction. The ranking only breaks its ties, so one correction is enough.
  const corrected = queryOf(query.words.map((word) => corrections.get(word)?.[0] ?? word));

  return findRanked(scope, MAX_SIMILAR_RESULTS, (bind) => ({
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

    const unfolded = unfoldedSpelling(text, value);
    corrections.set(value, [
      ...(unfolded ? await findSimilarWords(db, unfolded) : []),
      ...(await findSimilarWords(db, value)),
    ]);
  }
  return corrections;
}

/** Folding turns "Buechte" into "buchte", which hides that two letters of "Beuchte" were swapped. */
function unfoldedSpelling(text: string, folded: string): string | undefined {
  return wordsAsTyped(text).find((word) => word !== folded && foldWords(word)[0] === folded);
}
