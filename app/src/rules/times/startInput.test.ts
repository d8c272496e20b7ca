import { newTimeInput } from './startInput';
import { aJob } from '../../../tests/fixtures/job';
import { aTimeEntry } from '../../../tests/fixtures/timeEntry';

const situation = {
  job: aJob({ date: '2027-01-05' }),
  entries: [],
  crew: ['Ole'],
  lmraNames: [],
  today: '2027-01-08',
};

test.each([
  ['open', '2027-01-08'],
  ['done', '2027-01-05'],
] as const)('the first entry of an earlier job that is %s is on %s', (status, day) => {
  expect(newTimeInput({ ...situation, job: { ...situation.job, status } }).day).toBe(day);
});

test("a new day starts with the LMRA's crew", () => {
  const input = newTimeInput({ ...situation, entries: [aTimeEntry({ day: '2027-01-07' })] });

  expect(input.chosenNames).toEqual(['Ole']);
});

test("a new day does not start at yesterday's end", () => {
  const input = newTimeInput({ ...situation, entries: [aTimeEntry({ day: '2027-01-07' })] });

  expect(input).toMatchObject({ day: '2027-01-08', from: { text: '' } });
});

test('a crew that takes a job over does not go on from the other crew’s entry', () => {
  const input = newTimeInput({ ...situation, entries: [aTimeEntry({ day: '2027-01-08' })] });

  expect(input).toMatchObject({ chosenNames: ['Ole'], from: { text: '' } });
});

test('a user without an LMRA or a name goes on from the last entry', () => {
  const input = newTimeInput({ ...situation, crew: [], entries: [aTimeEntry()] });

  expect(input).toMatchObject({ chosenNames: aTimeEntry().people, from: { text: '12:30' } });
});

test('the entry after a night shift starts on the next morning', () => {
  const night = aTimeEntry({ day: '2027-01-05', from: '22:00', to: '06:00' });

  const input = newTimeInput({ ...situation, entries: [night], previousId: night.id });

  expect(input).toMatchObject({ day: '2027-01-06', from: { text: '06:00' } });
});
