import { isOverdue } from './isOverdue';

test('a finding is not overdue on its due date', () => {
  expect(isOverdue('2027-01-08', '2027-01-08')).toBe(false);
});

test('a finding is overdue on the day after its due date', () => {
  expect(isOverdue('2027-01-08', '2027-01-09')).toBe(true);
});

test('a finding without a due date is never overdue', () => {
  expect(isOverdue(null, '2027-01-09')).toBe(false);
});
