import { MAX_PAGE_SIZE, MIN_PAGE_SIZE } from '@turmlog/contract';

/** Each retry divides the page size by this factor, so two retries reach the minimum size. */
const RESIZE_FACTOR = 4;
const MAX_SHARE_OF_TIMEOUT = 0.5;

export function pageSizeAfterFailure(size: number): number {
  return Math.max(size / RESIZE_FACTOR, MIN_PAGE_SIZE);
}

/**
 * Pages grow again once a larger one would take at most half the timeout. Small pages on a good
 * signal would exceed the number of pages that the server builds for a phone in a minute.
 */
export function pageSizeAfterSuccess(size: number, shareOfTimeout: number): number {
  return shareOfTimeout * RESIZE_FACTOR <= MAX_SHARE_OF_TIMEOUT
    ? Math.min(size * RESIZE_FACTOR, MAX_PAGE_SIZE)
    : size;
}
