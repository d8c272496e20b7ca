import type { Warnings } from '@turmlog/contract';

import { mergeWarnings, recentIceWarnings, unexpiredWarnings } from './warnings';
import { FAILED_CHECK, minutesLater, warningsWith } from '../../../tests/fixtures/weather';

test.each([
  [359, 1],
  [360, 0],
])('%i minutes into a six-hour warning, %i stands', (minutes, count) => {
  expect(unexpiredWarnings(warningsWith(), minutesLater(minutes))).toHaveLength(count);
});

test.each([
  [179, 1],
  [180, 0],
])('%i minutes after a warning without an end was checked, %i stands', (minutes, count) => {
  expect(unexpiredWarnings(warningsWith({ expires: null }), minutesLater(minutes))).toHaveLength(
    count,
  );
});

const LATER_CHECK: Warnings = {
  status: 'checked',
  checkedAt: minutesLater(60).toISOString(),
  items: [],
};

test('a failed check keeps the warnings that the phone had', () => {
  expect(mergeWarnings(FAILED_CHECK, warningsWith())).toEqual({
    ...warningsWith(),
    status: 'unavailable',
  });
});

test('"not covered" lifts no cached warning', () => {
  expect(
    mergeWarnings({ ...LATER_CHECK, status: 'notCovered' }, warningsWith()).items,
  ).toHaveLength(1);
});

test('an earlier check lifts no cached warning', () => {
  const earlier = { ...LATER_CHECK, checkedAt: minutesLater(-4).toISOString() };

  expect(mergeWarnings(earlier, warningsWith()).items).toHaveLength(1);
});

test('a later check that finds nothing lifts a cached warning', () => {
  expect(mergeWarnings(LATER_CHECK, warningsWith()).items).toEqual([]);
});

describe('a lifted warning of freezing rain', () => {
  const merged = mergeWarnings(LATER_CHECK, warningsWith({ icing: 'likely' }));

  test('no longer stands', () => {
    expect(unexpiredWarnings(merged, minutesLater(60))).toEqual([]);
  });

  test('is remembered for the thaw', () => {
    expect(recentIceWarnings(merged, minutesLater(24 * 60))).toHaveLength(1);
  });
});
