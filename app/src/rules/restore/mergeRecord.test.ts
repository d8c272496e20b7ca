import { mergeRecord } from './mergeRecord';

const merge = (onPhone: unknown, inFile: unknown) =>
  mergeRecord({ value: onPhone }, { value: inFile }, { value: {} }, () => undefined);

test.each([[null], [''], [' \n'], [[]]])('%j counts as missing', (empty) => {
  expect(merge(empty, 'filled')).toMatchObject({ record: { value: 'filled' }, differing: [] });
});

test('a zero counts as filled', () => {
  expect(merge(0, 1)).toMatchObject({ record: { value: 0 }, differing: [{ field: 'value' }] });
});

test('texts that read the same are no difference', () => {
  expect(merge('Öl', 'O\u0308l ').differing).toEqual([]);
});

test('two lists are one difference', () => {
  expect(merge([1, 2], [2, 3]).differing).toHaveLength(1);
});
