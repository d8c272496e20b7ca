import { PLACE_CATEGORIES, stateSchema, type PlaceCategory } from '@turmlog/contract';
import { linearDelay } from 'axios-retry';

import { providerClient, type ProviderClient } from './providerClient.ts';
import { CATEGORY_TAGS } from '../places/categories.ts';
import type { PlaceSource } from '../places/importPlaces.ts';
import {
  MAX_RESPONSE_BYTES,
  readOverpassResponse,
  type OsmElement,
} from '../places/overpassResponse.ts';

const QUERY_TIMEOUT_SECONDS = 600;
const DOWNLOAD_TIMEOUT_SECONDS = 60;
const BUSY_STATUSES = [429, 504];
const RETRY_DELAY_MILLIS = 10_000;

/** The sea (AWZ) has no places. */
const STATES = stateSchema.exclude(['AWZ']).options;

/** Fetches all of Germany, one state and category at a time, so that each response is small. */
export function overpass(url: string, { retryDelayMillis = RETRY_DELAY_MILLIS } = {}): PlaceSource {
  const client = providerClient('Overpass');
  const parts = STATES.flatMap((state) =>
    PLACE_CATEGORIES.map((category) => ({ state, category })),
  );

  return async function* (onProgress) {
    for (const [index, { state, category }] of parts.entries()) {
      const elements = await fetchElements(
        client,
        url,
        queryFor(state, category),
        retryDelayMillis,
      );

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
  client: ProviderClient,
  url: string,
  query: string,
  retryDelayMillis: number,
): Promise<OsmElement[]> {
  const { data } = await client<Buffer>({
    method: 'POST',
    baseURL: url,
    url: '/api/interpreter',
    data: new URLSearchParams({ data: query }),
    responseType: 'arraybuffer',
    maxContentLength: MAX_RESPONSE_BYTES,
    signal: AbortSignal.timeout((QUERY_TIMEOUT_SECONDS + DOWNLOAD_TIMEOUT_SECONDS) * 1000),
    'axios-retry': {
      retries: 2,
      retryCondition: ({ status = 0 }) => BUSY_STATUSES.includes(status),
      retryDelay: linearDelay(retryDelayMillis),
    },
  });

  return readOverpassResponse(data);
}

function queryFor(state: string, category: PlaceCategory): string {
  const { key, values } = CATEGORY_TAGS[category];
  const searches = values.map((value) => `nwr["${key}"="${value}"](area.state);`);

  return [
    `[out:json][timeout:${QUERY_TIMEOUT_SECONDS}];`,
    `area["ISO3166-2"="DE-${state}"]->.state;`,
    `(${searches.join('')});`,
    'out center;',
  ].join('');
}
