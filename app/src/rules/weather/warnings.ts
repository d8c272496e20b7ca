import type { Warning, Warnings } from '@turmlog/contract';

import { HOUR_MILLIS } from '../time';

const OPEN_END_MILLIS = 3 * HOUR_MILLIS;
/** Ice goes on falling for this long after it has formed. */
const THAW_MILLIS = 48 * HOUR_MILLIS;

/** Returns the warnings in force and those still to come, however long ago they were fetched. */
export function unexpiredWarnings({ items, checkedAt }: Warnings, time: Date): Warning[] {
  return items.filter((warning) => endOf(warning, checkedAt) > time.getTime());
}

/** Returns the warnings that hold at any moment between two times, both included. */
export function warningsBetween(warnings: Warnings, first: Date, last: Date): Warning[] {
  return unexpiredWarnings(warnings, first).filter((warning) => hasBegun(warning, last));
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
export function mergeWarnings(downloaded: Warnings, cached: Warnings): Warnings {
  const { status, checkedAt } = downloaded;
  if (status === 'notCovered' || checkedAt === null) return { ...cached, status };

  const isDropped = ({ id }: Warning) => !downloaded.items.some((warning) => warning.id === id);
  const dropped = { ...cached, items: cached.items.filter(isDropped) };
  const isLaterCheck = cached.checkedAt === null || checkedAt >= cached.checkedAt;
  const stillKnown = isLaterCheck ? endedIceWarnings(dropped, new Date(checkedAt)) : dropped.items;

  return { ...downloaded, items: [...downloaded.items, ...stillKnown] };
}

/** The DWD drops a warning of freezing rain when the rain ends, but it is needed for the thaw. */
function endedIceWarnings(dropped: Warnings, droppedAt: Date): Warning[] {
  return recentIceWarnings(dropped, droppedAt).map((warning) => {
    const end = Math.min(endOf(warning, dropped.checkedAt), droppedAt.getTime());

    return { ...warning, expires: new Date(end).toISOString() };
  });
}

/** A warning without an end lasts three hours from its onset or its check, whichever is later. */
function endOf({ onset, expires }: Warning, checkedAt: string | null): number {
  if (expires !== null) return Date.parse(expires);

  const knownTimes = [onset, checkedAt].filter((time) => time !== null).map(Date.parse);
  return Math.max(...knownTimes) + OPEN_END_MILLIS;
}
