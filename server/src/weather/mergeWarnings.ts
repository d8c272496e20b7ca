import type { Warning, Warnings } from '@turmlog/contract';
import { millisecondsInHour } from 'date-fns/constants';

/**
 * The app uses the same two durations for a warning without an end and for the thaw after black
 * ice.
 */
const OPEN_END_MILLIS = 3 * millisecondsInHour;
const THAW_MILLIS = 48 * millisecondsInHour;

export type WarningsCheck = Omit<Warnings, 'checkedAt'>;

export interface SeenWarning {
  warning: Warning;
  /** The provider last listed the warning at this time, in milliseconds since 1970. */
  seenAt: number;
}

/** Adds a check to the warnings seen before. A failed or incomplete check lifts none of them. */
export function mergeWarnings(
  check: WarningsCheck,
  older: SeenWarning[],
  now: Date,
): SeenWarning[] {
  const timeMillis = now.getTime();
  const listed = check.items.map((warning) => ({ warning, seenAt: timeMillis }));
  const unlisted = older
    .filter(({ warning }) => !check.items.some(({ id }) => id === warning.id))
    .map((seen) => {
      const end = check.status === 'unavailable' ? endOf(seen) : Math.min(endOf(seen), timeMillis);

      return end > timeMillis ? seen : endedAt(seen, end);
    });

  return [...unlisted, ...listed].filter(({ warning }) => isStillRelevant(warning, now));
}

/** An unexpired warning is in force or still to come. */
export function isUnexpired({ expires }: Warning, now: Date): boolean {
  return expires === null || new Date(expires) > now;
}

export function isStillRelevant(warning: Warning, now: Date): boolean {
  return isUnexpired(warning, now) || hasLeftIce(warning, now);
}

function hasLeftIce({ icing, advanceNotice, onset, expires }: Warning, now: Date): boolean {
  if (icing !== 'likely' || advanceNotice || expires === null) return false;

  const wasInForce = onset === null || Date.parse(onset) < Date.parse(expires);
  return wasInForce && now.getTime() - Date.parse(expires) <= THAW_MILLIS;
}

/** A warning without an end runs out after its onset or its last listing, whichever is later. */
function endOf({ warning: { onset, expires }, seenAt }: SeenWarning): number {
  if (expires !== null) return Date.parse(expires);

  return Math.max(seenAt, onset === null ? 0 : Date.parse(onset)) + OPEN_END_MILLIS;
}

function endedAt(seen: SeenWarning, timeMillis: number): SeenWarning {
  return { ...seen, warning: { ...seen.warning, expires: new Date(timeMillis).toISOString() } };
}
