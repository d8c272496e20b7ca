const BEYOND_ASCII = /[^ -~]+/g;

/**
 * Splits a text into runs of letters and runs of digits, and normalises their spelling.
 * "MÜNSTER-07", "muenster 7" and "Munster7" all give "munster" and "7".
 */
export function foldWords(text: string): string[] {
  const folded = foldSpelling(text);

  // A number starts after its leading zeros, unless it has nothing else.
  return folded.match(/[a-z]+|[1-9]\d*|0(?!\d)/g) ?? [];
}

/** Normalises the spelling and keeps only letters and digits, so "Öl 310-04" gives "ol31004". */
export function foldCompact(text: string): string {
  return foldSpelling(text).replace(/[^a-z\d]/g, '');
}

/** Returns the runs of letters in lower case. Unlike `foldWords`, it keeps "ae", "oe" and "ue". */
export function wordsAsTyped(text: string): string[] {
  return toPlainText(text).match(/[a-z]+/g) ?? [];
}

function foldSpelling(text: string): string {
  return toPlainText(text).replace(/([aou])e+/g, '$1');
}

function toPlainText(text: string): string {
  return text.toLowerCase().replace(BEYOND_ASCII, toPlainLetters);
}

function toPlainLetters(letters: string): string {
  return letters
    .normalize('NFKD')
    .replace(/[\u0300-\u036f]/g, '')
    .replaceAll('ß', 'ss')
    .replaceAll('ø', 'o')
    .replaceAll('æ', 'a');
}

export function isNumber(word: string): boolean {
  return /^\d/.test(word);
}

/** Joins words so that "Nord-Feld" equals "Nordfeld", while "1-2" stays apart from "12". */
export function joinCompact(words: string[]): string {
  return words.join(' ').replace(/ (?!\d)|(?<!\d) /g, '');
}

/** Puts a space on both sides of each word, so that a search for " 7 " misses 17. */
export function joinPadded(words: string[]): string {
  return ` ${words.join(' ')} `;
}
