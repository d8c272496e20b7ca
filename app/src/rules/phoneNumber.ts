import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** Without 0 or + in front, a number has no area code, and its first digits would be taken for one. */
const HAS_AREA_CODE = /^\D*[+0]/;
/** A slash belongs after the area code. Later it may start a second number, as in "0421 12345 / 67890". */
const LATE_SLASH = /^(?:\+49|0049)?0?[1-9]\d{5,}\//;

/** "0421/123 45-0" and "+49 (0)421 123450" both give "+49421123450". Null unless it is clearly one number. */
export function dialable(written: string): string | null {
  const complete = written.trim().replace(/^49\b/, '+49');
  if (!HAS_AREA_CODE.test(complete) || LATE_SLASH.test(complete.replace(/[^\d+/]/g, '')))
    return null;

  const parsed = parsePhoneNumberFromString(complete, 'DE');
  return parsed?.isPossible() ? parsed.number : null;
}
