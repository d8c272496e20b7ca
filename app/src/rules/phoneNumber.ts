import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** As in "Leitwarte: 040 123456 (24h)". */
const LABEL = /^[^\d+(]*/;
const REMARK = /\([^()]*[a-z/][^()]*\)\s*$/i;
/** Without 0 or + in front it has no area code, and its first digits would be taken for one. */
const WHOLE_NUMBER = /^[(\s]*[+0][\d\s().–-]*\/?[\d\s.–-]*$/;
/** A slash belongs after the area code. Later it may start a second number, as in "0421 12345 / 67890". */
const LATE_SLASH = /^(?:\+49|0049)?0?[1-9]\d{5,}\//;

/** "0421/123 45-0" and "+49 (0)421 123450" both give "+49421123450". Null unless it is clearly one number. */
export function dialable(written: string): string | null {
  // A number that is copied from the contacts comes with invisible marks around it.
  const number = written
    .replace(/\p{Cf}/gu, '')
    .replace(LABEL, '')
    .replace(REMARK, '')
    .replace(/^49\b/, '+49');
  if (!WHOLE_NUMBER.test(number) || LATE_SLASH.test(number.replace(/[^\d+/]/g, ''))) return null;

  const parsed = parsePhoneNumberFromString(number, 'DE');
  return parsed?.isPossible() ? parsed.number : null;
}
