import type { Warning, Warnings, Weather } from '@turmlog/contract';

import { HOUR_MS, isWithinLast, MINUTE_MS } from '../time';

const CHECK_HOLDS_MS = 30 * MINUTE_MS;
const OPEN_END_HOLDS_MS = 3 * HOUR_MS;

export type WarningsCheck = 'checked' | 'notChecked' | 'notCovered';

export function warningsCheck({ status, checkedAt }: Warnings, now: Date): WarningsCheck {
  if (status === 'notCovered') return status;

  const isRecent = checkedAt !== null && isWithinLast(CHECK_HOLDS_MS, checkedAt, now);
  return status === 'checked' && isRecent ? 'checked' : 'notChecked';
}

/** Those in force and those still to come, however long ago they were fetched. */
export function standingWarnings({ items, checkedAt }: Warnings, now: Date): Warning[] {
  return items.filter(({ onset, expires }) => {
    if (expires !== null) return new Date(expires) > now;

    return [onset, checkedAt].some(
      (time) => time !== null && Date.parse(time) + OPEN_END_HOLDS_MS > now.getTime(),
    );
  });
}

export function hasBegun({ onset }: Warning, now: Date): boolean {
  return onset === null || new Date(onset) <= now;
}

/** A check that failed must not wipe out the warnings that the phone already knows. */
export function keepKnownWarnings(downloaded: Weather, saved: Weather | null): Weather {
  const { status, checkedAt } = downloaded.warnings;
  if (status !== 'unavailable' || saved === null) return downloaded;
  if ((checkedAt ?? '') >= (saved.warnings.checkedAt ?? '')) return downloaded;

  return { ...downloaded, warnings: { ...saved.warnings, status } };
}
