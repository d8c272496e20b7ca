import type { ForecastHour, Warning, Warnings, Weather } from '@turmlog/contract';

import { HOUR_MS, isWithinLast, MINUTE_MS } from '../time';

const CHECK_HOLDS_MS = 30 * MINUTE_MS;
const OPEN_END_HOLDS_MS = 3 * HOUR_MS;

export type WarningsCheck = 'checked' | 'notChecked' | 'notCovered';

export function warningsCheck(
  { status, checkedAt }: Omit<Warnings, 'items'>,
  now: Date,
): WarningsCheck {
  if (status === 'notCovered') return status;

  const isRecent = checkedAt !== null && isWithinLast(CHECK_HOLDS_MS, checkedAt, now);
  return status === 'checked' && isRecent ? 'checked' : 'notChecked';
}

/** Those in force and those still to come, however long ago they were fetched. */
export function standingWarnings({ items, checkedAt }: Warnings, now: Date): Warning[] {
  return items.filter((warning) => endOf(warning, checkedAt) > now.getTime());
}

export function hasThunderstormWarning(
  { items, checkedAt }: Warnings,
  hour: ForecastHour,
): boolean {
  const startsAt = Date.parse(hour.time);
  const lastMoment = new Date(startsAt + HOUR_MS - 1);

  return items.some(
    (warning) =>
      warning.thunderstorm && hasBegun(warning, lastMoment) && endOf(warning, checkedAt) > startsAt,
  );
}

function endOf({ onset, expires }: Warning, checkedAt: string | null): number {
  if (expires !== null) return Date.parse(expires);

  const knownTimes = [onset, checkedAt].filter((time) => time !== null).map(Date.parse);
  return Math.max(...knownTimes) + OPEN_END_HOLDS_MS;
}

export function hasBegun({ onset }: Warning, now: Date): boolean {
  return onset === null || new Date(onset) <= now;
}

/** Only a later check lifts the warnings that the phone knows. A failure or "not covered" does not. */
export function keepKnownWarnings(downloaded: Weather, saved: Weather | null): Weather {
  const { status, checkedAt } = downloaded.warnings;
  if (status === 'checked' || saved === null) return downloaded;

  const serverKnowsMore =
    status === 'unavailable' && (checkedAt ?? '') >= (saved.warnings.checkedAt ?? '');
  if (serverKnowsMore) return downloaded;

  return { ...downloaded, warnings: { ...saved.warnings, status } };
}
