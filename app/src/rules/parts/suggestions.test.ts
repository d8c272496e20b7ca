import { foldParts, highlightMatch, suggestParts } from './suggestions';
import { aPart } from '../../../tests/fixtures/part';

const EARLIER = foldParts([
  aPart({ name: 'Getriebeöl ISO VG 320', articleNumber: '520-0320' }),
  aPart({ name: 'Kohlebürste', articleNumber: '' }),
  aPart({ name: 'Öldrucksensor', articleNumber: '310-0458' }),
  aPart({ name: 'Verschleißring', articleNumber: '' }),
]);

const namesFor = (typed: string) => suggestParts(EARLIER, typed).map(({ name }) => name);

test('a name that begins with the text comes before one that contains it', () => {
  expect(namesFor('Öl')).toEqual(['Öldrucksensor', 'Getriebeöl ISO VG 320']);
});

test.each([
  ['BUERSTE', 'Kohlebürste'],
  ['burste', 'Kohlebürste'],
  ['bu\u0308rste', 'Kohlebürste'],
  ['verschleiss', 'Verschleißring'],
  ['320 oel', 'Getriebeöl ISO VG 320'],
  ['310-0', 'Öldrucksensor'],
  ['3100458', 'Öldrucksensor'],
])('"%s" finds %s', (typed, name) => {
  expect(namesFor(typed)).toEqual([name]);
});

test.each(['', ' ', '%'])('"%s" offers nothing', (typed) => {
  expect(namesFor(typed)).toEqual([]);
});

test('no more parts are offered than fit above the keyboard', () => {
  expect(namesFor('e')).toHaveLength(3);
});

test('the matched letters of a compound are highlighted', () => {
  expect(highlightMatch('Getriebeöl ISO', 'oel')).toEqual([
    { text: 'Getriebe', matched: false },
    { text: 'öl', matched: true },
    { text: ' ISO', matched: false },
  ]);
});
