import { PLACE_CATEGORIES, type PlaceCategory } from '@turmlog/contract';

import { askProvider } from './askProvider.ts';
import { CATEGORY_TAGS } from '../places/categories.ts';
import type { PlaceSource } from '../places/importPlaces.ts';
import { MAX_ANSWER_BYTES, readOverpassAnswer, type OsmElement } from '../places/overpassAnswer.ts';

const QUERY_TIMEOUT_S = 600;
const DOWNLOAD_TIMEOUT_S = 60;

// prettier-ignore
const STATES = [
  'BB', 'BE', 'BW', 'BY', 'HB', 'HE', 'HH', 'MV', 'NI', 'NW', 'RP', 'SH', 'SL', 'SN', 'ST', 'TH',
];

/** All of Germany, asked for a state and a category at a time, so that each answer is small. */
export function overpass(url: string): PlaceSource {
  const parts = STATES.flatMap((state) =>
    PLACE_CATEGORIES.map((category) => ({ state, category })),
  );

  return async function* (onProgress) {
    for (const [index, { state, category }] of parts.entries()) {
      yield* await fetchElements(url, state, category);
      onProgress?.((index + 1) / parts.length);
    }
  };
}

async function fetchElements(
  url: string,
  state: string,
  category: PlaceCategory,
): Promise<OsmElement[]> {
  const { data } = await askProvider<Buffer>('Overpass', {
    method: 'POST',
    baseURL: url,
    url: '/api/interpreter',
    data: new URLSearchParams({ data: queryFor(state, category) }),
    responseType: 'arraybuffer',
    maxContentLength: MAX_ANSWER_BYTES,
    signal: AbortSignal.timeout((QUERY_TIMEOUT_S + DOWNLOAD_TIMEOUT_S) * 1000),
  });

  // Every state has places of every category. A server without its areas finds none and says nothing.
  const elements = readOverpassAnswer(data);
  if (elements.length === 0) {
    throw new Error(
      `Overpass found nothing for ${category} in DE-${state}. Has it built its areas?`,
    );
  }
  return elements;
}

function queryFor(state: string, category: PlaceCategory): string {
  const { key, values } = CATEGORY_TAGS[category];
  const searches = values.map((value) => `nwr["${key}"="${value}"](area.state);`);

  return [
    `[out:json][timeout:${QUERY_TIMEOUT_S}];`,
    `area["ISO3166-2"="DE-${state}"]->.state;`,
    `(${searches.join('')});`,
    'out center;',
  ].join('');
}
