export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A phone's clock and the server's never quite agree. */
const CLOCK_TOLERANCE_MILLIS = MINUTE_MS;

/** Returns null for a time in the future, because the clock is then wrong and the age unknown. */
export function ageMs(time: string, now: Date): number | null {
  const age = now.getTime() - Date.parse(time);

  return age < -CLOCK_TOLERANCE_MILLIS ? null : Math.max(0, age);
}

export function isWithinLast(spanMillis: number, time: string, now: Date): boolean {
  const age = ageMs(time, now);

  return age !== null && age <= spanMillis;
}
