import { overlappingPeople } from './overlaps';
import { aTimeEntry } from '../../../tests/fixtures/timeEntry';
import type { TimeEntry } from '../../types/timeEntry';

const EVENING = new Date('2027-01-08T18:00:00+01:00');

/** Compares another entry with Jana's and Murat's work from 07:30 to 12:30 on 8 January. */
function overlapWith(other: Partial<TimeEntry>): string[] {
  return overlappingPeople(aTimeEntry(), aTimeEntry({ id: 'other', ...other }), EVENING);
}

test('an overlap names only who is in both entries, however the name is typed', () => {
  expect(overlapWith({ from: '12:29', to: '14:00', people: ['brandt, jana', 'Ole'] })).toEqual([
    'Jana Brandt',
  ]);
});

test('an entry may begin as another ends', () => {
  expect(overlapWith({ from: '12:30', to: '14:00' })).toEqual([]);
});

test('a night shift overlaps the next morning', () => {
  expect(overlapWith({ day: '2027-01-07', from: '22:00', to: '08:00' })).toHaveLength(2);
});

test('an entry without an end overlaps what came after its start', () => {
  expect(overlapWith({ from: '06:00', to: null })).toHaveLength(2);
});

test('an end that was forgotten days ago overlaps nothing today', () => {
  expect(overlapWith({ day: '2027-01-05', to: null })).toEqual([]);
});
