import { hash } from 'node:crypto';

import { newsItemSchema, type NewsItem } from '@turmlog/contract';
import { isValid } from 'date-fns/isValid';

import { feedEntries } from './feedEntries.ts';
import { plainText } from './plainText.ts';

const TRACKING_PARAMETER = /^(utm_|wt_mc$)/;
/** A date must look like "2027-01-05" or "5 Jan 2027", because Date reads "05.01.2027" as 1 May. */
const FEED_DATE = /^\d{4}-\d\d-\d\d|\d [a-z]{3,} \d/i;

/** Returns a feed's items, without those that lack a title or an http(s) link. */
export function readFeed(xml: string, feedUrl: string): NewsItem[] {
  const { titleHtml, entries } = feedEntries(xml);
  const source = plainText(titleHtml) || new URL(feedUrl).hostname;

  return entries.flatMap((entry) => {
    const link = entry.link && URL.parse(entry.link, feedUrl);
    if (!link) return [];

    const url = withoutTracking(link);
    const { data: item } = newsItemSchema.safeParse({
      id: hash('sha1', url.host + url.pathname + url.search + url.hash, 'base64url'),
      title: plainText(entry.titleHtml),
      source,
      publishedAt: isoTime(entry.date),
      summary: plainText(entry.summaryHtml) || null,
      url: url.href,
    });
    return item ? [item] : [];
  });
}

function withoutTracking(link: URL): URL {
  const url = new URL(link);
  for (const name of link.searchParams.keys()) {
    if (TRACKING_PARAMETER.test(name)) url.searchParams.delete(name);
  }
  return url;
}

function isoTime(written = ''): string | null {
  if (!FEED_DATE.test(written)) return null;

  // Date knows the names of American time zones only.
  const date = new Date(written.replace(/ CET$/, ' +0100').replace(/ CEST$/, ' +0200'));

  return isValid(date) ? date.toISOString() : null;
}
