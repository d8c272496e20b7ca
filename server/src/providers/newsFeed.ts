import { decodeBuffer } from 'encoding-sniffer';

import { providerClient } from './providerClient.ts';
import { ProviderError } from './ProviderError.ts';
import type { NewsFeed } from '../news/newsLookup.ts';
import { readFeed } from '../news/readFeed.ts';

/** The timeout is short, because the other feeds wait for the slowest. */
const TIMEOUT_MILLIS = 4_000;
const MAX_FEED_BYTES = 3_000_000;

/** Creates the client for a publisher's RSS, RDF or Atom feed. */
export function newsFeed({
  url,
  timeoutMillis = TIMEOUT_MILLIS,
}: {
  url: string;
  timeoutMillis?: number;
}): NewsFeed {
  const name = `The news feed of ${new URL(url).hostname}`;
  const client = providerClient(name);

  return {
    url,

    async fetchItems() {
      const { data, headers } = await client<Buffer>({
        url,
        headers: { Accept: 'application/rss+xml, application/atom+xml, */*' },
        responseType: 'arraybuffer',
        maxContentLength: MAX_FEED_BYTES,
        signal: AbortSignal.timeout(timeoutMillis),
      });

      try {
        // The XML's own declaration comes first, since many servers call every file UTF-8.
        const charset = /charset="?([\w-]+)/i.exec(String(headers['content-type']))?.[1];
        const xml = decodeBuffer(data, { defaultEncoding: charset ?? 'utf-8' });

        return readFeed(xml, url);
      } catch {
        throw new ProviderError(`${name} sent something that is not RSS or Atom`);
      }
    },
  };
}
