import type { TFunction } from 'i18next';

/** Puts the words of OpenStreetMap's notation, as in "Tu-Su 08:00-20:00; PH off", into the user's language. */
export function openingHours(notation: string, t: TFunction): string {
  const words = new Map(Object.entries(t('openingHours', { returnObjects: true })));

  // What stands in quotes is a mapper's own remark.
  return notation
    .replace(/"[^"]*"|24\/7|[A-Za-zÀ-ÿ]+/g, (word) => words.get(word) ?? word)
    .replace(/,\s*/g, ', ');
}
