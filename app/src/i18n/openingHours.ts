import type { TFunction } from 'i18next';

/** Translates the words in OpenStreetMap's opening hours, such as "Tu-Su 08:00-20:00; PH off". */
export function openingHours(notation: string, t: TFunction): string {
  const words = new Map(Object.entries(t('openingHours', { returnObjects: true })));

  // Text in quotes is a mapper's own remark, so it is not translated.
  return notation
    .replace(/"[^"]*"|24\/7|[A-Za-zÀ-ÿ]+/g, (word) => words.get(word) ?? word)
    .replace(/,\s*/g, ', ');
}
