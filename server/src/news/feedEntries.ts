import { htmlEscape } from 'escape-goat';
import { parseFeed, type AtomFeed, type RdfFeed, type RssFeed } from 'feedsmith';

/** An entry holds what RSS, RDF and Atom have in common, as the publisher wrote it. */
interface FeedEntry {
  titleHtml?: string;
  summaryHtml?: string;
  link?: string;
  date?: string;
}

interface Feed {
  titleHtml?: string;
  entries: FeedEntry[];
}

/** Throws for anything that is not an RSS, RDF or Atom feed. */
export function feedEntries(xml: string): Feed {
  const { format, feed } = parseFeed(xml);

  switch (format) {
    case 'rss':
      return { titleHtml: feed.title, entries: feed.items?.map(fromRss) ?? [] };
    case 'rdf':
      return { titleHtml: feed.title, entries: feed.items?.map(fromRdf) ?? [] };
    case 'atom':
      return { titleHtml: atomHtml(feed.title), entries: feed.entries?.map(fromAtom) ?? [] };
    case 'json':
      throw new Error('JSON feeds are not read');
  }
}

function fromRss(item: RssFeed.Item<string>): FeedEntry {
  return {
    titleHtml: item.title,
    summaryHtml: item.description ?? item.content?.encoded,
    link:
      item.link ??
      (item.guid?.isPermaLink === false ? undefined : URL.parse(item.guid?.value ?? '')?.href),
    date: item.pubDate ?? item.dc?.dates?.[0],
  };
}

function fromRdf(item: RdfFeed.Item<string>): FeedEntry {
  return {
    titleHtml: item.title,
    summaryHtml: item.description ?? item.content?.encoded,
    link: item.link,
    date: item.dc?.dates?.[0],
  };
}

function fromAtom(entry: AtomFeed.Entry<string>): FeedEntry {
  return {
    titleHtml: atomHtml(entry.title),
    summaryHtml: atomHtml(entry.summary ?? entry.content),
    link: entry.links?.find(({ rel = 'alternate' }) => rel === 'alternate')?.href,
    date: entry.published ?? entry.updated,
  };
}

/** Unlike RSS, Atom says whether a "<" is markup. */
function atomHtml({ value = '', type = 'text' }: AtomFeed.Content = {}): string {
  return type === 'text' ? htmlEscape(value) : value;
}
