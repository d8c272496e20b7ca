import { MAX_PAGE_SIZE, MIN_PAGE_SIZE } from '@turmlog/contract';

/** Two steps, one for each retry, lead from the largest page to the smallest. */
const STEP = 4;
const MAX_SHARE_OF_TIMEOUT = 0.5;

export function pageSizeAfterFailure(size: number): number {
  return Math.max(size / STEP, MIN_PAGE_SIZE);
}

/**
 * Pages grow again once a larger one would take at most half the timeout. Small pages on a good
 * signal would exceed the number of pages that the server builds for a phone in a minute.
 */
export function pageSizeAfterSuccess(size: number, shareOfTimeout: number): number {
  return shareOfTimeout * STEP <= MAX_SHARE_OF_TIMEOUT
    ? Math.min(size * STEP, MAX_PAGE_SIZE)
    : size;
}
