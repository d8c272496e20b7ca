import type { Localizer } from './createLocalizer';

/** Excel shows such a number as it is written. From 12 digits on, it shows a power of ten. */
const PLAIN_NUMBER = /^[1-9]\d{0,10}$/;

/** Excel would turn a name or order number such as "1.2" or "007" into a date or a number, but not "No. 007". */
export function identifierCell(text: string, { t }: Localizer): string {
  const staysAsWritten = text === '' || /\p{Letter}/u.test(text) || PLAIN_NUMBER.test(text);

  return staysAsWritten ? text : t('common.numbered', { text });
}
