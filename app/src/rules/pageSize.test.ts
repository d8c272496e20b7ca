import { pageSizeAfterFailure, pageSizeAfterSuccess } from './pageSize';

test.each([
  [4000, 1000],
  [1000, 250],
  [250, 250],
])('a failed page of %d is followed by one of %d', (size, next) => {
  expect(pageSizeAfterFailure(size)).toBe(next);
});

test.each([
  [250, 1000],
  [4000, 4000],
])('a quick page of %d is followed by one of %d', (size, next) => {
  expect(pageSizeAfterSuccess(size, 0.1)).toBe(next);
});

test('a slow page is followed by one of the same size', () => {
  expect(pageSizeAfterSuccess(250, 0.3)).toBe(250);
});
