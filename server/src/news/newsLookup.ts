import type { NewsItem } from '@turmlog/contract';
import { millisecondsInMinute } from 'date-fns/constants';

import { mergeNews } from './mergeNews.ts';
import { createProviderCache, type CacheDependencies } from '../providers/providerCache.ts';

const FEED_FRESH_MS = 30 * millisecondsInMinute;
/** So that a feed that hangs holds up one request in this time, and not every one. */
const MERGED_FRESH_MS = 5 * millisecondsInMinute;

export interface NewsFeed {
  url: string;
  fetchItems: () => Promise<NewsItem[]>;
}

/** The lookup leaves out a feed that fails and has no older answer. It rejects only if all do. */
export function createNewsLookup(
  dependencies: CacheDependencies,
  feeds: NewsFeed[],
): () => Promise<NewsItem[]> {
  const { now, log } = dependencies;
  const cachedItems = createProviderCache<NewsItem[]>(dependencies, {
    provider: 'News feed',
    freshMs: FEED_FRESH_MS,
  });
  let merged: { items: NewsItem[]; expiresAt: number } | null = null;

  async function readFeeds(): Promise<NewsItem[]> {
    const readings = feeds.map((feed) => cachedItems(feed.url, feed.fetchItems));
    const results = await Promise.allSettled(readings);

    const failures = results.filter((result) => result.status === 'rejected');
    for (const { reason } of failures) log.warn({ err: reason }, 'Leaving out a news feed');
    if (failures.length === feeds.length) throw failures[0]?.reason;

    return results.flatMap((result) => (result.status === 'fulfilled' ? result.value.answer : []));
  }

  return async () => {
    if (!merged || now().getTime() >= merged.expiresAt) {
      const items = mergeNews(await readFeeds(), now());
      merged = { items, expiresAt: now().getTime() + MERGED_FRESH_MS };
    }
    return merged.items;
  };
}
