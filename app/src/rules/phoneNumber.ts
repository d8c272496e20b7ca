import { parsePhoneNumberFromString } from 'libphonenumber-js/min';

/** "0421/123 45-0" and "+49 (0)421 123450" both give "+49421123450". Null for what is no number. */
export function dialable(written: string): string | null {
  const parsed = parsePhoneNumberFromString(written, 'DE');

  return parsed?.isPossible() ? parsed.number : null;
}
