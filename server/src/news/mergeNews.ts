import type { NewsItem } from '@turmlog/contract';
import { addDays } from 'date-fns/addDays';

const MAX_ITEMS = 50;

/** Sorts the items with the newest first and drops repeats. Items without a date come last. */
export function mergeNews(items: NewsItem[], now: Date): NewsItem[] {
  const newestFirst = items
    .map((item) => withoutFutureDate(item, now))
    .toSorted((a, b) => (b.publishedAt ?? '').localeCompare(a.publishedAt ?? ''));

  const merged: NewsItem[] = [];
  for (const item of newestFirst) {
    if (!merged.some((earlier) => isSameStory(earlier, item))) merged.push(item);
    if (merged.length === MAX_ITEMS) break;
  }
  return merged;
}

/** A mistyped year would keep its item on top. A day's margin allows for a wrong time zone. */
function withoutFutureDate(item: NewsItem, now: Date): NewsItem {
  const isAhead = item.publishedAt !== null && new Date(item.publishedAt) > addDays(now, 1);

  return isAhead ? { ...item, publishedAt: null } : item;
}

/** A column such as "The week in wind" has the same title on other days. */
function isSameStory(a: NewsItem, b: NewsItem): boolean {
  return (
    a.id === b.id || (a.title.toLowerCase() === b.title.toLowerCase() && dayOf(a) === dayOf(b))
  );
}

function dayOf({ publishedAt }: NewsItem): string | undefined {
  return publishedAt?.split('T')[0];
}
