import * as fc from 'fast-check';

import { formatBoltNumbers, parseBoltNumbers } from './boltNumbers';

test.each(['41, 42', '41,42', '41 42', '41;42', '41.42', '41-42', '41 und 42', ' 42, 41, 41, '])(
  '"%s" means bolts 41 and 42',
  (text) => {
    expect(parseBoltNumbers(text).value).toEqual([41, 42]);
  },
);

test.each(['41-44', '41 - 44', '41–44', '41 bis 44', '41..44', '41...44', '41…44'])(
  '"%s" means four bolts',
  (text) => {
    expect(parseBoltNumbers(text).value).toEqual([41, 42, 43, 44]);
  },
);

test.each([
  ['41-', 'unreadable'],
  ['some', 'unreadable'],
  ['95-2', 'fallingRange'],
  ['0', 'noSuchBolt'],
  ['1-99999999999', 'noSuchBolt'],
])('"%s" is refused as %s', (text, kind) => {
  expect(parseBoltNumbers(text).problem?.kind).toBe(kind);
});

test('three or more neighbours are written as a range', () => {
  expect(formatBoltNumbers([7, 8, 41, 42, 43])).toBe('7, 8, 41–43');
});

test('written numbers are read back as they were', async () => {
  await fc.assert(
    fc.property(fc.uniqueArray(fc.integer({ min: 1, max: 20 })), (numbers) => {
      const bolts = [...numbers].sort((a, b) => a - b);

      expect(parseBoltNumbers(formatBoltNumbers(bolts)).value).toEqual(bolts);
    }),
  );
});
