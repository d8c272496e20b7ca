import { LRUCache } from 'lru-cache';
import pLimit from 'p-limit';
import type { Pool } from 'pg';

import { findLatestDataset } from '../db/datasets.ts';
import { staleIfError } from '../db/staleIfError.ts';
import { readTurbinePage, type NoPage, type PageRequest } from '../db/turbinePages.ts';
import { toGzippedJson } from '../gzippedJson.ts';

/** The whole directory is under 2 MB. */
const MAX_CACHE_BYTES = 40_000_000;

interface CachedDirectory {
  /** Returns undefined before the first import. */
  version: () => Promise<string | undefined>;
  /** Returns the page as gzipped JSON. It calls `mayBuild` only for a page that is not cached. */
  page: (
    request: PageRequest,
    mayBuild: () => Promise<boolean>,
  ) => Promise<Buffer | NoPage | 'refused'>;
}

/** All phones request the same few pages, so each is built once. */
export function createCachedDirectory(pool: Pool): CachedDirectory {
  const pages = new LRUCache<string, Buffer>({
    maxSize: MAX_CACHE_BYTES,
    sizeCalculation: (page, key) => page.length + key.length,
  });
  // Pages are built one at a time, which leaves the database's other connections to the weather.
  const enqueue = pLimit(1);
  let lastKnownVersion: string | undefined;

  async function version(): Promise<string | undefined> {
    const latest = findLatestDataset(pool).then((dataset) => dataset?.version);
    lastKnownVersion = await staleIfError(latest, lastKnownVersion);

    return lastKnownVersion;
  }

  async function build(request: PageRequest): Promise<Buffer | NoPage> {
    const page = await readTurbinePage(pool, request);
    if (typeof page === 'string') return page;

    const gzippedJson = await toGzippedJson(page);
    pages.set(keyOf(page.datasetVersion, request), gzippedJson);

    return gzippedJson;
  }

  return {
    version,
    async page(request, mayBuild) {
      const key = keyOf(await version(), request);
      const buildIfAllowed = async () => ((await mayBuild()) ? build(request) : 'refused');

      // The request ahead in the queue may have built the page meanwhile.
      return pages.get(key) ?? enqueue(() => pages.get(key) ?? buildIfAllowed());
    },
  };
}

function keyOf(version: string | undefined, request: PageRequest): string {
  return JSON.stringify([version, request]);
}
