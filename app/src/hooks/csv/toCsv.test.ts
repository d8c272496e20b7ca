import { type CsvRow, toCsv } from './toCsv';
import { createLocalizer } from '../../i18n/createLocalizer';

const GERMAN = createLocalizer('de', 'metric');
const ENGLISH = createLocalizer('en', 'metric');

function lineOf(row: CsvRow, localizer = GERMAN): string {
  return toCsv([row], localizer).slice(1);
}

test('the file starts with the mark that makes Excel read umlauts', () => {
  expect(toCsv([['Öl']], GERMAN)).toBe('\ufeffÖl');
});

test('German has semicolons and a decimal comma', () => {
  expect(lineOf(['Riss', 1021.5])).toBe('Riss;1021,5');
});

test('English has commas and a decimal point', () => {
  expect(lineOf(['Crack', 1021.5], ENGLISH)).toBe('Crack,1021.5');
});

test('null is an empty cell', () => {
  expect(lineOf(['a', null, 'b'])).toBe('a;;b');
});

test('a text with a delimiter, a quote and a line break stays in one cell', () => {
  expect(lineOf(['Schlauch 1/2";\nundicht'])).toBe('"Schlauch 1/2"";\nundicht"');
});

test.each(['=1+1', '+49 171', '-5 bar', '@Leitwarte', '=1+1\nzweite Zeile'])(
  'the cell %j stays text',
  (text) => {
    expect(lineOf([text])).toBe(`"'${text}"`);
  },
);
