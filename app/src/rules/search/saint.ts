// People and the register write both "St. Wendel" and "Sankt Wendel". A query is brought to the
// short form, and is then compared with the directory in both forms.

export const SHORT_SAINT = 'st';
export const LONG_SAINT = 'sankt';

/** A last "sankt" stays as it is, since a lone "st" would be found in most turbines. */
export function shortenSaints(words: string[]): string[] {
  return words.map((word, index) =>
    word === LONG_SAINT && index < words.length - 1 ? SHORT_SAINT : word,
  );
}

/** Returns the words as they are and, if they include "st", also with "sankt". */
export function saintSpellingsOf(words: string[]): string[][] {
  if (!words.includes(SHORT_SAINT)) return [words];

  return [words, words.map((word) => (word === SHORT_SAINT ? LONG_SAINT : word))];
}
