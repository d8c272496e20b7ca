import type { Pool } from 'pg';

import type { OsmElement } from './overpassResponse.ts';
import { toPlaces, WITHOUT_POSITION } from './toPlaces.ts';
import type { PlaceFacts } from '../db/places.ts';
import { replacePlaces } from '../db/replacePlaces.ts';
import { countOne, type Counts, type ImportOptions, type ImportReport } from '../importReport.ts';

export type PlaceSource = (onProgress: ImportOptions['onProgress']) => AsyncIterable<OsmElement>;

/** Replaces all places with those of the source, in one transaction. */
export async function importPlaces(
  pool: Pool,
  source: PlaceSource,
  { allowShrink, onProgress }: ImportOptions = {},
): Promise<ImportReport> {
  const skipped: Counts = {};
  const changes = await replacePlaces(pool, placesOf(source(onProgress), skipped), { allowShrink });

  return { of: 'places', ...changes, skipped };
}

async function* placesOf(
  elements: AsyncIterable<OsmElement>,
  skipCounts: Counts,
): AsyncGenerator<PlaceFacts> {
  let hasCentres = false;

  for await (const element of elements) {
    hasCentres ||= element.center !== undefined;
    const result = toPlaces(element);

    if ('skipped' in result) countOne(skipCounts, result.skipped);
    else yield* result;
  }

  // Most hospitals are buildings, and would all be missing.
  if (skipCounts[WITHOUT_POSITION] && !hasCentres) {
    throw new Error('Its buildings have no position. Ask Overpass with "out center".');
  }
}
