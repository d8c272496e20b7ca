import { DAY_MILLIS, isWithinLast } from './time';
import type { DirectoryState } from '../types/directory';

const CHECK_INTERVAL_MILLIS = 7 * DAY_MILLIS;

export function isSyncDue({ usable, checkedAt, download }: DirectoryState, now: Date): boolean {
  if (!usable || download !== null) return true;

  return checkedAt === null || !isWithinLast(CHECK_INTERVAL_MILLIS, checkedAt, now);
}
