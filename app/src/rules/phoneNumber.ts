import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** A label has no digits but those of "24h", of "24/7" and of a short number before a colon. */
const LABEL = /^(?:[^\d+]|24\s?h|24\/7|\d{1,2}:)*/i;
const REMARK_IN_BRACKETS = /\([^()]*(?:[a-z]|24\/7)[^()]*\)\s*$/i;
const TRAILING_WORDS = /\s\p{L}\D*$/u;
/** A number must start with 0 or +. Otherwise its first digits would be mistaken for an area code. */
const FULL_NUMBER = /^[+0][\d\s()./-]*$/;
const MAX_AREA_CODE_DIGITS = 5;
const AREA_CODE = new RegExp(`^\\d{1,${MAX_AREA_CODE_DIGITS}}\\D*`);
/** A dash that is spaced unlike the one before it starts another extension, as in "040-123411 -12". */
const DETACHED_EXTENSION = /\d-\d+\s+-\d/;
/** A German number with more digits after the 0 is two numbers or extensions run together. */
const MAX_GERMAN_DIGITS = 12;

/**
 * Turns both "0421/123 45-0" and "+49 (0)421 123450" into "+49421123450". Returns null unless the
 * text is clearly one number.
 */
export function toDialableNumber(written: string): string | null {
  // A number that is copied from the contacts comes with invisible marks and typographic dashes.
  const number = written
    .replace(/\p{Cf}/gu, '')
    .replace(/\p{Pd}/gu, '-')
    .replace(LABEL, '')
    .replace(REMARK_IN_BRACKETS, '')
    .replace(TRAILING_WORDS, '')
    .replace(/^49\b/, '+49');
  if (!FULL_NUMBER.test(number)) return null;

  const parsed = parsePhoneNumberFromString(number.replace(/[^\d+]/g, ''), 'DE');
  if (!parsed?.isPossible()) return null;

  const national = fromAreaCode(number, parsed.countryCallingCode);
  if (hasSlashAfterAreaCode(national) || hasSecondExtension(national)) return null;

  const isTooLong = parsed.country === 'DE' && parsed.nationalNumber.length > MAX_GERMAN_DIGITS;
  return isTooLong ? null : parsed.number;
}

/** "+49 (0)421 1234-0" and "0421 1234-0" both give "421 1234-0". */
function fromAreaCode(number: string, countryCode: string): string {
  return number.replace(new RegExp(`^(?:\\+|00)\\D*${countryCode}`), '').replace(/^[\D0]*/, '');
}

/** A slash belongs around the area code. Later it may start a second number, as in "421 12345 / 67890". */
function hasSlashAfterAreaCode(national: string): boolean {
  const beforeLastSlash = national.split('/').slice(0, -1).join('');

  return beforeLastSlash.replace(/\D/g, '').length > MAX_AREA_CODE_DIGITS;
}

/** After the area code, one dash sets off the extension. A further dash or a bracket adds another. */
function hasSecondExtension(national: string): boolean {
  const local = national.replace(AREA_CODE, '');

  return /-.*\d.*-/.test(local) || local.includes('(') || DETACHED_EXTENSION.test(national);
}
