import { createLocalizer } from './createLocalizer';
import { hoursTable } from './hoursTexts';
import { aJobSummary } from '../../tests/fixtures/job';
import { entriesOfWeek12 } from '../../tests/fixtures/weekEntries';
import type { WeekEntry } from '../rules/hours/weekHours';

function column(heading: string, entries: WeekEntry[]) {
  const [headings = [], ...rows] = hoursTable(entries, createLocalizer('en', 'metric'));

  return rows.map((row) => row[headings.indexOf(heading)]);
}

test('each person has a row with decimal hours', () => {
  const entries = entriesOfWeek12({ from: '07:30', to: '12:30', breakMinutes: 45 });

  expect(column('Hours', entries)).toEqual([4.25, 4.25]);
});

test("a shared drive's km stand only in the row of its first person", () => {
  const entries = entriesOfWeek12({ kind: 'travel', distanceKm: 62, people: ['Murat', 'Jana'] });

  expect(column('Person', entries)).toEqual(['Jana', 'Murat']);
  expect(column('km', entries)).toEqual([null, 62]);
});

test('km count only for travel', () => {
  expect(column('km', entriesOfWeek12({ kind: 'work', distanceKm: 62 }))).toEqual([null, null]);
});

test.each([
  ['Hours', null],
  ['km', null],
  ['Note', 'No end'],
])('for a drive without an end, %s is %j', (heading, cell) => {
  const entries = entriesOfWeek12({ kind: 'travel', distanceKm: 62, to: null, people: ['Jana'] });

  expect(column(heading, entries)).toEqual([cell]);
});

test('an overlap is noted only for the person who has it', () => {
  const entries = entriesOfWeek12({ people: ['Jana', 'Murat'] }, { people: ['Murat'] });

  expect(column('Note', entries)).toEqual(['', 'Overlap for Murat', 'Overlap for Murat']);
});

test('an order number is written so that Excel keeps its leading zeros', () => {
  const entries = entriesOfWeek12({ people: ['Jana'], job: aJobSummary({ orderNumber: '00731' }) });

  expect(column('Order number', entries)).toEqual(['No. 00731']);
});
