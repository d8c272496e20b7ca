import { createLocalizer } from './createLocalizer';
import { minutesLater, MORNING } from '../../tests/fixtures/weather';

const { format } = createLocalizer('en', 'metric');

test.each([
  [59, '59 min ago'],
  [60, '1 h ago'],
  [115, '1 h 55 min ago'],
  [7 * 60 + 50, '8 h ago'],
  [71 * 60, '71 h ago'],
  [(5 * 24 - 1) * 60, '5 days ago'],
])('an age of %i minutes reads "%s"', (minutes, text) => {
  expect(format.age(MORNING.toISOString(), minutesLater(minutes))).toBe(text);
});
