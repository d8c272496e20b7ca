import type { Warning, Warnings } from '@turmlog/contract';

import { HOUR_MS } from '../time';

const OPEN_END_MILLIS = 3 * HOUR_MS;
/** Ice goes on falling for this long after it has formed. */
const THAW_MILLIS = 48 * HOUR_MS;

/** Returns the warnings in force and those still to come, however long ago they were fetched. */
export function standingWarnings({ items, checkedAt }: Warnings, time: Date): Warning[] {
  return items.filter((warning) => endOf(warning, checkedAt) > time.getTime());
}

/** Returns the warnings that hold at any moment between two times, both included. */
export function warningsBetween(warnings: Warnings, first: Date, last: Date): Warning[] {
  return standingWarnings(warnings, first).filter((warning) => hasBegun(warning, last));
}

/** Returns the warnings of freezing rain whose ice may still hang at this time. */
export function recentIceWarnings(warnings: Warnings, time: Date): Warning[] {
  return warningsBetween(warnings, new Date(time.getTime() - THAW_MILLIS), time).filter(
    ({ icing, advanceNotice }) => icing === 'likely' && !advanceNotice,
  );
}

export function hasBegun({ onset }: Warning, time: Date): boolean {
  return onset === null || new Date(onset) <= time;
}

/** Only a later check lifts the warnings that the phone knows. A failure or "not covered" does not. */
export function mergeWarnings(downloaded: Warnings, saved: Warnings): Warnings {
  const { status, checkedAt } = downloaded;
  if (status === 'notCovered' || checkedAt === null) return { ...saved, status };

  const isDropped = ({ id }: Warning) => !downloaded.items.some((warning) => warning.id === id);
  if (checkedAt < (saved.checkedAt ?? '')) {
    return { ...saved, status, items: [...downloaded.items, ...saved.items.filter(isDropped)] };
  }

  const checkTime = new Date(checkedAt);
  const endedByNow = (warning: Warning) => ({
    ...warning,
    expires: new Date(Math.min(endOf(warning, saved.checkedAt), checkTime.getTime())).toISOString(),
  });

  // The DWD drops a warning of freezing rain when the rain ends, but the ice falls later.
  const ended = recentIceWarnings(saved, checkTime).filter(isDropped).map(endedByNow);
  return { ...downloaded, items: [...downloaded.items, ...ended] };
}

function endOf({ onset, expires }: Warning, checkedAt: string | null): number {
  if (expires !== null) return Date.parse(expires);

  const knownTimes = [onset, checkedAt].filter((time) => time !== null).map(Date.parse);
  return Math.max(...knownTimes) + OPEN_END_MILLIS;
}
