import { PLACE_CATEGORIES, stateSchema, type PlaceCategory } from '@turmlog/contract';
import { linearDelay } from 'axios-retry';

import { providerClient, type AskProvider } from './providerClient.ts';
import { CATEGORY_TAGS } from '../places/categories.ts';
import type { PlaceSource } from '../places/importPlaces.ts';
import { MAX_ANSWER_BYTES, readOverpassAnswer, type OsmElement } from '../places/overpassAnswer.ts';

const QUERY_TIMEOUT_S = 600;
const DOWNLOAD_TIMEOUT_S = 60;
const BUSY_STATUSES = [429, 504];
const PAUSE_WHEN_BUSY_MS = 10_000;

/** The sea (AWZ) has no places. */
const STATES = stateSchema.exclude(['AWZ']).options;

/** Fetches all of Germany, one state and category at a time, so that each response is small. */
export function overpass(url: string, { pauseMs = PAUSE_WHEN_BUSY_MS } = {}): PlaceSource {
  const ask = providerClient('Overpass');
  const parts = STATES.flatMap((state) =>
    PLACE_CATEGORIES.map((category) => ({ state, category })),
  );

  return async function* (onProgress) {
    for (const [index, { state, category }] of parts.entries()) {
      const elements = await fetchElements(ask, url, queryFor(state, category), pauseMs);

      // Every state has places of every category. A server without its areas finds none and says nothing.
      if (elements.length === 0) {
        throw new Error(
          `Overpass found nothing for ${category} in DE-${state}. Has it built its areas?`,
        );
      }
      yield* elements;
      onProgress?.((index + 1) / parts.length);
    }
  };
}

async function fetchElements(
  ask: AskProvider,
  url: string,
  query: string,
  pauseMs: number,
): Promise<OsmElement[]> {
  const { data } = await ask<Buffer>({
    method: 'POST',
    baseURL: url,
    url: '/api/interpreter',
    data: new URLSearchParams({ data: query }),
    responseType: 'arraybuffer',
    maxContentLength: MAX_ANSWER_BYTES,
    signal: AbortSignal.timeout((QUERY_TIMEOUT_S + DOWNLOAD_TIMEOUT_S) * 1000),
    'axios-retry': {
      retries: 2,
      retryCondition: ({ status = 0 }) => BUSY_STATUSES.includes(status),
      retryDelay: linearDelay(pauseMs),
    },
  });

  return readOverpassAnswer(data);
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
