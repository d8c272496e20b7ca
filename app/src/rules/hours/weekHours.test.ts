import { needsCheck, splitByPerson, type WeekEntry } from './weekHours';
import { entriesOfWeek12 } from '../../../tests/fixtures/weekEntries';
import { sumTimes } from '../times/sums';

function hoursByPerson(week: WeekEntry[]) {
  return splitByPerson(week).map(({ name, entries }) => [name, sumTimes(entries).minutes / 60]);
}

test("each person's sum allows for a break, a night shift and the clock change", () => {
  const entries = entriesOfWeek12(
    { day: '2027-03-26', from: '07:30', to: '16:00', breakMinutes: 30 },
    { day: '2027-03-27', from: '22:00', to: '06:00' },
    { day: '2027-03-28', from: '14:00', to: '15:30', people: ['Murat Yilmaz'] },
  );

  expect(hoursByPerson(entries)).toEqual([
    ['Jana Brandt', 8 + 7],
    ['Murat Yilmaz', 8 + 7 + 1.5],
  ]);
});

test('two spellings of a name are one person', () => {
  const entries = entriesOfWeek12(
    { people: ['Jörg Müller'] },
    { day: '2027-03-23', people: ['mueller, joerg'] },
  );

  expect(hoursByPerson(entries)).toEqual([['Jörg Müller', 10]]);
});

test('a night shift belongs to the week in which it starts', () => {
  const entries = entriesOfWeek12(
    { day: '2027-03-21', from: '22:00', to: '06:00' },
    { day: '2027-03-28', from: '22:00', to: '06:00' },
  );

  expect(entries.map(({ day }) => day)).toEqual(['2027-03-28']);
});

test("Monday's entry overlaps the night shift of the week before", () => {
  const [monday] = entriesOfWeek12(
    { day: '2027-03-21', from: '22:00', to: '08:00', people: ['Jana Brandt'] },
    { day: '2027-03-22', from: '07:30' },
  );

  expect(monday?.overlapping).toEqual(['Jana Brandt']);
});

test('entries that follow each other need no check', () => {
  const entries = entriesOfWeek12({ to: '12:30' }, { from: '12:30', to: '15:00' });

  expect(entries.filter(needsCheck)).toEqual([]);
});
