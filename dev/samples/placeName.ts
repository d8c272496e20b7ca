import type { Faker } from '@faker-js/faker';

// prettier-ignore
const STEMS = [
  'Ahren', 'Alten', 'Bären', 'Birken', 'Blanken', 'Breiten', 'Buchen', 'Dorn', 'Dürren', 'Eichen',
  'Ellern', 'Eschen', 'Falken', 'Fichten', 'Franken', 'Fürsten', 'Grün', 'Hagen', 'Hasel', 'Heiden',
  'Hohen', 'Holz', 'Kirch', 'Königs', 'Langen', 'Lichten', 'Linden', 'Lütjen', 'Marien', 'Moor',
  'Mühlen', 'Neuen', 'Nord', 'Olden', 'Oster', 'Raben', 'Rosen', 'Roten', 'Sand', 'Schön',
  'Schwarzen', 'Stein', 'Süder', 'Tannen', 'Weißen', 'Wester', 'Wiesen', 'Wolfs',
];
// prettier-ignore
const ENDINGS = [
  'au', 'bach', 'berg', 'born', 'brück', 'büll', 'büttel', 'dorf', 'feld', 'fleth', 'hain', 'hausen',
  'heim', 'horst', 'kamp', 'leben', 'münster', 'rode', 'stedt', 'walde',
];
const PREFIXES = ['', '', '', '', 'Groß ', 'Klein ', 'Neu ', 'Alt '];

export function placeName({ helpers }: Faker): string {
  return [PREFIXES, STEMS, ENDINGS].map((parts) => helpers.arrayElement(parts)).join('');
}
