import { highlight } from './highlight';

const matchedIn = (label: string, query: string) =>
  highlight(label, query).flatMap(({ text, matched }) => (matched ? text : []));

test('a word stands out however its umlaut was typed', () => {
  expect(matchedIn('Windpark Münster', 'muenster')).toEqual(['Münster']);
});

test('a lone letter does not mark every word that holds it', () => {
  expect(matchedIn('Windpark Nordfeld A', 'a')).toEqual(['A']);
});

test('the parts add up to the label', () => {
  const parts = highlight('E-82 (Süd) & Co.', 'e82 sued');

  expect(parts.map((part) => part.text).join('')).toBe('E-82 (Süd) & Co.');
});

test('a turbine’s number does not stand out inside a type', () => {
  expect(highlight('V162', 'WEA 1')).toEqual([{ text: 'V162', matched: false }]);
});
