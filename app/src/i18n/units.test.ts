import { windAxisTicks } from './units';

test('an axis in mph has its marks at round mph', () => {
  const [first] = windAxisTicks(16, 'imperial');

  expect(first?.value).toBe(10);
  expect(first?.speedMs).toBeCloseTo(4.47);
});

test('in a storm the marks are further apart', () => {
  expect(windAxisTicks(33, 'metric').map(({ value }) => value)).toEqual([10, 20, 30]);
});
