import { entryMinutes } from './duration';
import { endedNow } from './now';
import { aTimeEntry } from '../../../tests/fixtures/timeEntry';

test("now is read on Berlin's clocks, also where it is still yesterday", () => {
  const running = aTimeEntry({ day: '2027-01-08', from: '00:10', to: null });

  expect(endedNow(running, new Date('2027-01-07T18:45:30-05:00'))?.to).toBe('00:45');
});

test.each([
  ['+02:00', 90],
  ['+01:00', 150],
])('an entry that ends at 02:30%s as the clocks go back lasts %i minutes', (offset, minutes) => {
  const running = aTimeEntry({ day: '2027-10-31', from: '01:00', to: null });

  const ended = endedNow(running, new Date(`2027-10-31T02:30:00${offset}`));

  expect(ended && entryMinutes(ended)).toBe(minutes);
});

test.each([
  ['began on an earlier day', { day: '2027-01-07' }],
  ['has not begun', { from: '09:00' }],
  ['is shorter than its break', { breakMinutes: 45 }],
])('one tap does not end an entry that %s', (_case, changes) => {
  const running = aTimeEntry({ to: null, ...changes });

  expect(endedNow(running, new Date('2027-01-08T08:00:00+01:00'))).toBeNull();
});
