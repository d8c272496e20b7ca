import { expect, test } from 'vitest';

import { berlinHours } from './berlinHours.ts';

test.each([
  ['2027-03-28', 23],
  ['2027-06-01', 24],
  ['2027-10-31', 25],
])('%s has %i hours', (day, count) => {
  expect(berlinHours(new Date(`${day}T12:00Z`), 1)).toHaveLength(count);
});

test('a day starts at midnight in Berlin', () => {
  expect(berlinHours(new Date('2027-01-07T23:30Z'), 1)[0]).toBe(Date.parse('2027-01-07T23:00Z'));
});
