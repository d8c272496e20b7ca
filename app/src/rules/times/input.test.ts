import { entryMinutes } from './duration';
import { parseTimeInput, type ClockInput, type TimeInput } from './input';
import { savedTimeInput } from './startInput';
import { aTimeEntry } from '../../../tests/fixtures/timeEntry';

/** Parses the form of work from 07:30 to 12:30 with some fields changed. */
function parse(changes: Partial<TimeInput>) {
  return parseTimeInput('time-1', { ...savedTimeInput(aTimeEntry(), String), ...changes });
}

function at(text: string, season: ClockInput['season'] = null): ClockInput {
  return { text, season };
}

test.each(['7:30', '07.30', '730', '0730', '7,30', ' 7:30 Uhr'])('"%s" is 07:30', (text) => {
  expect(parse({ from: at(text) }).entry?.from).toBe('07:30');
});

test.each(['11', '11.'])('"%s" is the full hour', (text) => {
  expect(parse({ from: at(text) }).entry?.from).toBe('11:00');
});

test.each(['7.5', '775', '25', '24:01', '07300', '-7', 'früh'])('"%s" is no time', (text) => {
  expect(parse({ from: at(text) })).toMatchObject({ entry: null, from: { problem: 'notATime' } });
});

test('an end at 24:00 is midnight', () => {
  expect(parse({ to: at('24:00') }).entry?.to).toBe('00:00');
});

test('a start at 24:00 is refused, since it belongs to the next day', () => {
  expect(parse({ from: at('24:00') }).from.problem).toBe('startAtMidnight');
});

test.each(['45', '0:45', '45 Min.'])('a break of "%s" has 45 minutes', (text) => {
  expect(parse({ break: text }).entry?.breakMinutes).toBe(45);
});

test('a break of "0,5" is refused', () => {
  expect(parse({ break: '0,5' }).breakProblem).toBe('notMinutes');
});

test('an end before the break is over leaves the entry without an end', () => {
  expect(parse({ to: at('7:45'), break: '30' })).toMatchObject({
    breakProblem: 'breakTooLong',
    entry: { from: '07:30', to: null },
  });
});

test('a night shift cannot end in the hour that the clocks skip', () => {
  expect(parse({ day: '2027-03-27', from: at('22'), to: at('230') }).to.problem).toBe(
    'skippedTime',
  );
});

test('a time that the clocks show twice needs its season', () => {
  expect(parse({ day: '2027-10-30', from: at('22'), to: at('230') }).to.problem).toBe(
    'repeatedTime',
  );
});

test.each([
  ['summerTime', 270],
  ['winterTime', 330],
] as const)('22:00 to 02:30 in %s lasts %i minutes', (season, minutes) => {
  const { entry } = parse({ day: '2027-10-30', from: at('22'), to: at('230', season) });

  expect(entry && entryMinutes(entry)).toBe(minutes);
});

test('an entry within the repeated hour comes through its form unchanged', () => {
  const entry = aTimeEntry({ day: '2027-10-31', from: '02:40', to: '02:10', inWinterTime: ['to'] });

  expect(parse(savedTimeInput(entry, String)).entry).toEqual(entry);
});

test('a person who is ticked and also typed counts once', () => {
  expect(parse({ typedNames: [' brandt jana', ''] }).entry?.people).toEqual([
    'Jana Brandt',
    'Murat Yilmaz',
  ]);
});

test('only travel keeps a distance', () => {
  expect(parse({ kind: 'work', distance: '62' }).entry?.distanceKm).toBeNull();
});
