import { readFile, stat } from 'node:fs/promises';

import type { PlaceSource } from './importPlaces.ts';
import { MAX_RESPONSE_BYTES, readOverpassResponse } from './overpassResponse.ts';

export function overpassFile(file: string): PlaceSource {
  return async function* (onProgress) {
    if ((await stat(file)).size > MAX_RESPONSE_BYTES) {
      throw new Error(`${file} is larger than ${MAX_RESPONSE_BYTES / 1e6} MB.`);
    }

    const elements = readOverpassResponse(await readFile(file));
    for (const [index, element] of elements.entries()) {
      yield element;
      onProgress?.((index + 1) / elements.length);
    }
  };
}
