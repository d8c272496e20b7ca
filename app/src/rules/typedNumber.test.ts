import { parseNumber } from './typedNumber';

test.each([
  ['12,9', 12.9],
  ['12.9', 12.9],
  [' 12,9 ', 12.9],
  ['1.250,5', 1250.5],
  ['1,250.5', 1250.5],
  ['1 250,5', 1250.5],
  ['1\u202f250', 1250],
  ['1250,5', 1250.5],
  ['1.250.000', 1_250_000],
  ['0,250', 0.25],
  [',25', 0.25],
  ['12,', 12],
])('"%s" is %d', (text, value) => {
  expect(parseNumber(text).value).toBe(value);
});

test.each([
  ['1.250', 1.25, 1250],
  ['1,250', 1.25, 1250],
  ['10.000', 10, 10_000],
])('"%s" may be %d or %d', (text, asDecimal, asThousands) => {
  expect(parseNumber(text).problem).toEqual({ kind: 'ambiguous', asDecimal, asThousands });
});

test.each(['1.2.3', '12abc', '1e3', ',', '1 2', '0x10', 'Infinity'])(
  '"%s" is no number',
  (text) => {
    expect(parseNumber(text).problem?.kind).toBe('notANumber');
  },
);

test.each(['-5', '0', '0,0'])('"%s" is not positive', (text) => {
  expect(parseNumber(text).problem?.kind).toBe('notPositive');
});

test('a range may begin at 0', () => {
  expect(parseNumber('0', { min: 0, max: 90 }).value).toBe(0);
});

test('a number beyond the range names the range', () => {
  expect(parseNumber('31', { min: 1, max: 30 }).problem).toEqual({
    kind: 'outOfRange',
    min: 1,
    max: 30,
  });
});
