import type { NewsItem } from '@turmlog/contract';
import { millisecondsInMinute } from 'date-fns/constants';

import { mergeNews } from './mergeNews.ts';
import { createProviderCache, type CacheDependencies } from '../providers/providerCache.ts';
import { ProviderError } from '../providers/ProviderError.ts';

const FEED_TTL_MILLIS = 30 * millisecondsInMinute;
/** A feed that hangs or fails is fetched once in this time, and not for every request. */
const MERGED_TTL_MILLIS = 5 * millisecondsInMinute;

export interface NewsFeed {
  url: string;
  fetchItems: () => Promise<NewsItem[]>;
}

/** The lookup leaves out a feed that fails and has nothing cached. It rejects only if all do. */
export function createNewsLookup(
  dependencies: CacheDependencies,
  feeds: NewsFeed[],
): () => Promise<NewsItem[]> {
  const { now, log } = dependencies;
  const cachedItems = createProviderCache<NewsItem[]>(dependencies, {
    provider: 'News feed',
    ttlMillis: FEED_TTL_MILLIS,
  });
  let merged: { items: Promise<NewsItem[]>; expiresAt: number } | null = null;

  async function readFeeds(): Promise<NewsItem[]> {
    const readings = feeds.map((feed) => cachedItems(feed.url, () => fetchSomeItems(feed)));
    const results = await Promise.allSettled(readings);

    const failures = results.filter((result) => result.status === 'rejected');
    for (const { reason } of failures) log.warn({ err: reason }, 'Leaving out a news feed');
    if (failures.length === feeds.length) throw failures[0]?.reason;

    return results.flatMap((result) =>
      result.status === 'fulfilled' ? result.value.response : [],
    );
  }

  return () => {
    if (!merged || now().getTime() >= merged.expiresAt) {
      const items = readFeeds().then((all) => mergeNews(all, now()));
      merged = { items, expiresAt: now().getTime() + MERGED_TTL_MILLIS };
    }
    return merged.items;
  };
}

/** A feed that is empty for a while must not replace its older items. */
async function fetchSomeItems({ url, fetchItems }: NewsFeed): Promise<NewsItem[]> {
  const items = await fetchItems();
  if (items.length === 0)
    throw new ProviderError(`The news feed of ${new URL(url).hostname} is empty`);

  return items;
}
