import type { Lmra } from '../../types/lmra';

/**
 * Joins two phones' LMRAs of one job by their times, and keeps the order within each list. The
 * order is only for reading: whether a stop still stands does not depend on it.
 */
export function interleaveLmras(own: Lmra[], restored: Lmra[]): Lmra[] {
  const [nextOwn, ...laterOwn] = own;
  const [nextRestored, ...laterRestored] = restored;
  if (!nextOwn || !nextRestored) return [...own, ...restored];

  return nextRestored.submittedAt < nextOwn.submittedAt
    ? [nextRestored, ...interleaveLmras(own, laterRestored)]
    : [nextOwn, ...interleaveLmras(laterOwn, restored)];
}
