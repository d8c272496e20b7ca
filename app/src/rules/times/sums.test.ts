import { entryMinutes } from './duration';
import { sumTimes } from './sums';
import { aTimeEntry } from '../../../tests/fixtures/timeEntry';

test('the sums of two people over three days equal a calculation by hand', () => {
  const entries = [
    // Both drive 1:15, which makes 2:30.
    aTimeEntry({ day: '2027-03-26', kind: 'travel', from: '06:15', to: '07:30', distanceKm: 62 }),
    // Both work 8:30 less a break of 0:45, which makes 15:30.
    aTimeEntry({ day: '2027-03-26', from: '07:30', to: '16:00', breakMinutes: 45 }),
    // The clocks skip an hour of this night. Both work 7:00 less 0:30, which makes 13:00.
    aTimeEntry({ day: '2027-03-27', from: '22:00', to: '06:00', breakMinutes: 30 }),
    // Jana waits 0:50 alone.
    aTimeEntry({
      day: '2027-03-28',
      kind: 'waiting',
      from: '06:00',
      to: '06:50',
      people: ['Jana Brandt'],
    }),
    // Both drive 1:10, which makes 2:20.
    aTimeEntry({ day: '2027-03-28', kind: 'travel', from: '06:50', to: '08:00', distanceKm: 63.5 }),
  ];

  expect(sumTimes(entries)).toEqual({
    minutes: 34 * 60 + 10,
    minutesByKind: { work: 28 * 60 + 30, travel: 4 * 60 + 50, waiting: 50 },
    distanceKm: 125.5,
    people: ['Jana Brandt', 'Murat Yilmaz'],
    runningCount: 0,
  });
});

test.each([
  ['an ordinary night', '2027-01-08', 8],
  ['the night in which the clocks go forward', '2027-03-27', 7],
  ['the night in which the clocks go back', '2027-10-30', 9],
])('22:00 to 06:00 lasts as long as it really did in %s', (_night, day, hours) => {
  expect(entryMinutes(aTimeEntry({ day, from: '22:00', to: '06:00' }))).toBe(hours * 60);
});

test('02:40 in summer time to 02:10 in winter time is half an hour', () => {
  const entry = aTimeEntry({ day: '2027-10-31', from: '02:40', to: '02:10', inWinterTime: ['to'] });

  expect(entryMinutes(entry)).toBe(30);
});

test('an entry without an end counts in no sum', () => {
  const sums = sumTimes([aTimeEntry({ kind: 'travel', to: null, distanceKm: 62 })]);

  expect(sums).toMatchObject({ minutes: 0, distanceKm: 0, people: [], runningCount: 1 });
});

function countPeople(...names: string[]): number {
  return sumTimes(names.map((name) => aTimeEntry({ people: [name] }))).people.length;
}

test.each([
  ['Jana Brandt', 'brandt,  jana'],
  ['Jörg Weiß', 'Joerg Weiss'],
  ['Murat Yılmaz', 'MURAT YILMAZ'],
  ['René Meyer-Ott', 'Rene Meyer Ott'],
])('%s and %s are one person', (name, otherSpelling) => {
  expect(countPeople(name, otherSpelling)).toBe(1);
});

test.each([
  ['Michael', 'Michal'],
  ['Олег', 'Иван'],
  ['Azubi 1', 'Azubi 2'],
])('%s and %s are two people', (name, otherName) => {
  expect(countPeople(name, otherName)).toBe(2);
});
