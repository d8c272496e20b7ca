import { weekAfter, weekOf } from './weeks';

test.each(['2027-03-22', '2027-03-25', '2027-03-28'])('%s lies in week 12', (day) => {
  expect(weekOf(day)).toEqual({
    year: 2027,
    number: 12,
    monday: '2027-03-22',
    sunday: '2027-03-28',
  });
});

test("New Year's Day 2027 lies in week 53 of 2026", () => {
  expect(weekOf('2027-01-01')).toMatchObject({ year: 2026, number: 53, monday: '2026-12-28' });
});

test('week 1 follows week 53', () => {
  expect(weekAfter(weekOf('2027-01-01'), 1)).toMatchObject({ year: 2027, number: 1 });
});
