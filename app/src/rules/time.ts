export const MINUTE_MS = 60_000;
export const HOUR_MS = 60 * MINUTE_MS;
export const DAY_MS = 24 * HOUR_MS;

/** A phone's clock and the server's never quite agree. */
const CLOCK_TOLERANCE_MS = MINUTE_MS;

/** Null for a time in the future: the phone's clock is wrong, so the age is unknown. */
export function ageMs(time: string, now: Date): number | null {
  const age = now.getTime() - Date.parse(time);

  return age < -CLOCK_TOLERANCE_MS ? null : Math.max(0, age);
}

export function isWithinLast(spanMs: number, time: string, now: Date): boolean {
  const age = ageMs(time, now);

  return age !== null && age <= spanMs;
}
