import { blankPart, parsePart, type PartInput, stepQuantity } from './input';

const FORMER_QUANTITY = 4;

const parse = (typed: Partial<PartInput>) =>
  parsePart({ ...blankPart('part-1'), quantity: '1', ...typed }, FORMER_QUANTITY);

test.each(['2,5', '2.5', ' 2,50 '])('"%s" is two and a half', (quantity) => {
  expect(parse({ name: 'Oil', quantity })).toMatchObject({
    part: { quantity: 2.5 },
    problem: null,
  });
});

test.each(['', '0', '-1', 'two', '1.500', '100000'])(
  'the quantity "%s" is a problem, and the part keeps its former one',
  (quantity) => {
    expect(parse({ name: 'Oil', quantity })).toMatchObject({
      part: { name: 'Oil', quantity: FORMER_QUANTITY },
      problem: 'quantity',
    });
  },
);

test('an article number will do without a name', () => {
  expect(parse({ articleNumber: '310' })).toMatchObject({
    part: { articleNumber: '310' },
    problem: null,
  });
});

test('a name of spaces makes no part', () => {
  expect(parse({ name: '  ' })).toEqual({ part: null, problem: null });
});

test.each([
  ['2,5', 1, 3.5],
  ['', 1, 1],
  ['1', -1, null],
  ['1.500', 1, null],
] as const)('"%s" stepped by %d gives %s', (text, step, stepped) => {
  expect(stepQuantity(text, step)).toBe(stepped);
});
