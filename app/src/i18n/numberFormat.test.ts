import { createLocalizer } from './createLocalizer';

const { NumberFormat } = Intl;

afterEach(() => jest.restoreAllMocks());

describe.each([
  ['Android', 'halfExpand'],
  ['iOS', 'halfEven'],
] as const)('with the rounding of %s', (_system, roundingMode) => {
  beforeEach(() => {
    jest
      .spyOn(Intl, 'NumberFormat')
      .mockImplementation(
        (locale, options) => new NumberFormat(locale, { ...options, roundingMode }),
      );
  });

  test.each([
    [98.5, 0, '99'],
    [12.25, 1, '12,3'],
    [1.005, 2, '1,01'],
    [-2.5, 0, '-3'],
    [-0.4, 0, '0'],
    [12.249, 1, '12,2'],
  ])('%d with %d decimals is %s', (value, decimals, text) => {
    expect(createLocalizer('de', 'metric').format.number(value, decimals)).toBe(text);
  });
});
