// The words in this file are written as `foldWords` gives them.

/** These words announce a turbine's number, as in "WEA 7" or "Nr. 7". */
const NUMBER_LABELS = new Set([
  'wea',
  'wka',
  'anlage',
  'windkraftanlage',
  'windenergieanlage',
  'windrad',
  'turbine',
  'turm',
  'standort',
  'nr',
  'nummer',
  'sn',
  'seriennummer',
]);

/** These words say that something is a wind farm, but not which one. */
// prettier-ignore
export const FARM_WORDS = [
  'windpark', 'wp', 'windfeld', 'wf', 'windfarm', 'windkraftpark', 'windenergiepark', 'wep',
  'energiepark', 'burgerwindpark', 'burgerwind', 'bwp', 'offshore', 'owp',
  'wind', 'park', 'windkraft', 'windenergie',
];

export const LEGAL_FORMS = ['gmbh', 'mbh', 'co', 'kg', 'gbr', 'ug', 'ag', 'eg'];

const OTHER_FILLERS = new Set([...FARM_WORDS, ...LEGAL_FORMS, 'typ', 'mastr', 'serien']);

/** Operators write these either way, even within one farm. REpower was renamed Senvion. */
const SYNONYMS = [
  ['wp', 'windpark'],
  ['wea', 'wka'],
  ['repower', 'senvion'],
];

/** The register often lists a turbine under the company that later bought its manufacturer. */
const MANUFACTURERS_BY_SERIAL_LETTERS = new Map([
  ['e', ['enercon']],
  ['v', ['vestas', 'negmicon']],
  ['n', ['nordex', 'sudwind']],
  ['nx', ['nordex', 'sudwind']],
  ['r', ['repower', 'senvion', 'jacobs']],
  ['sen', ['repower', 'senvion', 'jacobs']],
  ['ge', ['ge', 'enronwind', 'tacke']],
  ['s', ['siemensgamesa', 'anbonus', 'sudwind']],
]);

const MANUFACTURER_WORDS = new Set([
  ...[...MANUFACTURERS_BY_SERIAL_LETTERS.values()].flat(),
  ...['siemens', 'gamesa', 'bonus', 'micon', 'enron', 'vensys', 'fuhrlander', 'dewind'],
]);

export function isNumberLabel(word: string): boolean {
  return NUMBER_LABELS.has(word);
}

/** People add or leave out a filler as they please, so a turbine need not have it. */
export function isFiller(word: string): boolean {
  return NUMBER_LABELS.has(word) || OTHER_FILLERS.has(word);
}

export function isManufacturer(word: string): boolean {
  return MANUFACTURER_WORDS.has(word);
}

export function spellingsOf(word: string): string[] {
  return SYNONYMS.find((synonyms) => synonyms.includes(word)) ?? [word];
}

/** Returns the manufacturers that write these letters before a serial number, if any do. */
export function manufacturersOfSerial(letters: string): string[] {
  return MANUFACTURERS_BY_SERIAL_LETTERS.get(letters) ?? [];
}
