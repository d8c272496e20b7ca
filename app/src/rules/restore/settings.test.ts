import { withRestoredSettings } from './settings';
import { readSettings } from '../settings';

const MONDAY = '2027-01-04T08:00:00.000Z';
const FRIDAY = '2027-01-08T08:00:00.000Z';

const limitOf = (windLimitMs: number, at?: string) =>
  readSettings({ windLimitMs, changedAt: at && { windLimitMs: at } });

test.each([
  ['a limit that was never changed takes the backup’s', limitOf(12), limitOf(10), 10],
  [
    'a limit that was changed earlier takes the backup’s',
    limitOf(14, MONDAY),
    limitOf(10, FRIDAY),
    10,
  ],
  [
    'a limit that was later set back to the default stays',
    limitOf(12, FRIDAY),
    limitOf(15, MONDAY),
    12,
  ],
  ['a limit that was changed at an unknown time stays', limitOf(9), limitOf(15, MONDAY), 9],
])('%s', (_case, own, theirs, expected) => {
  expect(withRestoredSettings(own, theirs).windLimitMs).toBe(expected);
});

test('a later limit for the roof leaves this phone’s limit for ropes', () => {
  const own = readSettings({ activityLimitsMs: { rope: 9 }, changedAt: { rope: MONDAY } });
  const theirs = readSettings({ activityLimitsMs: { roof: 11 }, changedAt: { roof: FRIDAY } });

  expect(withRestoredSettings(own, theirs).activityLimitsMs).toEqual({
    roof: 11,
    hub: 12,
    rope: 9,
  });
});
