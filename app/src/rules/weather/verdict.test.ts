import { judgeGust, roundGust } from './verdict';

test.each([
  [9.59, 'below'],
  [9.6, 'near'],
  [12, 'near'],
  [12.001, 'above'],
  [null, 'unknown'],
])('a gust of %s against a limit of 12 is %s', (gustMs, verdict) => {
  expect(judgeGust(gustMs, 12)).toBe(verdict);
});

test.each([
  [9.44, 12, 9.4],
  [11.96, 12, 12],
  [12.04, 12, 12.1],
  [26.88, 26.86, 27],
])('a gust of %s against a limit of %s shows as %s', (gust, limit, shown) => {
  expect(roundGust(gust, limit)).toBe(shown);
});
