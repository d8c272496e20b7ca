import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** A label and a remark may stand around the number, as in "Leitwarte: 040 123456 (24h)". */
const LABEL = /^[^\d+(]*/;
const REMARK = /\([^()]*[a-z/][^()]*\)\s*$/i;
/** Without 0 or + in front it has no area code, and its first digits would be taken for one. */
const WHOLE_NUMBER = /^[(\s]*[+0][\d\s()./-]*$/;
/** A slash belongs around the area code. Later it may start a second number, as in "0421 12345 / 67890". */
const LATE_SLASH = /^(?:(?:\+|00)49\/?)?0?[1-9](?:\/?\d){5,}\//;
/** A second extension follows the first with a dash of its own, as in "927-111 -112". */
const SECOND_EXTENSION = /\d-\d+\s+-\d/;
/** More digits than these after the 0 are two German numbers or extensions run together. */
const MAX_GERMAN_DIGITS = 12;

/** "0421/123 45-0" and "+49 (0)421 123450" both give "+49421123450". Null unless it is clearly one number. */
export function dialable(written: string): string | null {
  // A number that is copied from the contacts comes with invisible marks and typographic dashes.
  const number = written
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(LABEL, '')
    .replace(REMARK, '')
    .replace(/^49\b/, '+49');
  if (!WHOLE_NUMBER.test(number) || SECOND_EXTENSION.test(number)) return null;
  if (LATE_SLASH.test(number.replace(/[^\d+/]/g, ''))) return null;

  const parsed = parsePhoneNumberFromString(number.replace(/[^\d+]/g, ''), 'DE');
  if (!parsed?.isPossible()) return null;

  const isTooLong = parsed.country === 'DE' && parsed.nationalNumber.length > MAX_GERMAN_DIGITS;
  return isTooLong ? null : parsed.number;
}
