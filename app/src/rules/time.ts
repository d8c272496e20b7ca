export const MINUTE_MILLIS = 60_000;
export const HOUR_MILLIS = 60 * MINUTE_MILLIS;
export const DAY_MILLIS = 24 * HOUR_MILLIS;

/** A phone's clock and the server's never quite agree. */
const CLOCK_TOLERANCE_MILLIS = MINUTE_MILLIS;

/** Returns null for a time in the future, because the clock is then wrong and the age unknown. */
export function millisSince(time: string, now: Date): number | null {
  const age = now.getTime() - Date.parse(time);

  return age < -CLOCK_TOLERANCE_MILLIS ? null : Math.max(0, age);
}

export function isWithinLast(spanMillis: number, time: string, now: Date): boolean {
  const age = millisSince(time, now);

  return age !== null && age <= spanMillis;
}
