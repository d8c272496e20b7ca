import { clockTime } from '../berlin';

/**
 * A number keypad has no colon, so a point, a comma or nothing may stand before the minutes.
 * The minutes always have two digits, so "730" is 07:30 and "17" is 17:00.
 */
const TYPED_TIME = /^(\d{1,2}?)[:., ]?([0-5]\d)?\s*(?:uhr|h)?$/i;
const TYPED_BREAK = /^(?:(\d{1,3})\s*(?:min\.?)?|(\d{1,2}):([0-5]\d))$/i;

/** Returns a typed time as "07:30". "7.5" could mean 07:05, 07:30 or 07:50, and gives null. */
export function parseTime(text: string): string | null {
  const [, hour, minute = '0'] = TYPED_TIME.exec(text.trim()) ?? [];
  if (hour === undefined) return null;

  const time = clockTime(Number(hour), Number(minute));

  return time <= '24:00' ? time : null;
}

/** Returns the minutes of a break that is typed as "45" or "0:45". An empty text is no break. */
export function parseBreak(text: string): number | null {
  const match = TYPED_BREAK.exec(text.trim() || '0');
  if (match === null) return null;

  const [, onlyMinutes, hours, minutes] = match;

  return onlyMinutes === undefined ? Number(hours) * 60 + Number(minutes) : Number(onlyMinutes);
}
