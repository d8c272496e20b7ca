/** The XML parser leaves references to forbidden characters in the text, and this matches them. */
const FORBIDDEN_REFERENCE = /&#x?[\da-f]+;/gi;
const SPACE_OR_UNPRINTABLE = /[\s\p{Control}\p{Surrogate}\p{Noncharacter_Code_Point}]+/gu;
const LETTER_OR_DIGIT = /[\p{Letter}\p{Number}]/u;

/** Returns a value of the register as one tidy line. A placeholder such as "---" is null. */
export function cleanText(text = ''): string | null {
  const line = text
    .replace(FORBIDDEN_REFERENCE, ' ')
    .replace(SPACE_OR_UNPRINTABLE, ' ')
    .replaceAll('＆', '&')
    .normalize()
    .trim();

  return LETTER_OR_DIGIT.test(line) ? line : null;
}
