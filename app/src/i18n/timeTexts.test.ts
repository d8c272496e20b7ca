import { createLocalizer } from './createLocalizer';
import { sheetFields } from './restore/sheetFields';
import { hoursByKindText, timingText } from './timeTexts';
import { aTimeEntry } from '../../tests/fixtures/timeEntry';
import { sumTimes } from '../rules/times/sums';

const german = createLocalizer('de', 'metric');

test('a night shift says that it ends the next day and passes a clock change', () => {
  const night = aTimeEntry({ day: '2027-03-27', from: '22:00', to: '06:00' });

  expect(timingText(night, german)).toBe('22:00–06:00 (Folgetag) · Zeitumstellung');
});

test('the hours by kind leave out a kind without any', () => {
  const sums = sumTimes([aTimeEntry(), aTimeEntry({ kind: 'travel', from: '06:30', to: '07:30' })]);

  expect(hoursByKindText(sums, german)).toBe('Arbeit\u00a010:00 · Fahrt\u00a02:00');
});

test('Restore shows every field in which two time entries can differ', () => {
  const times = [aTimeEntry({ kind: 'travel', breakMinutes: 30, distanceKm: 362.5 })];

  const { value } = sheetFields(german).times({ jobId: 'job-1', times, parts: [], bolts: [] });

  expect(value).toEqual([
    'Fr., 08.01.2027 · Fahrt · 07:30–12:30 · 30\u00a0Min. Pause · 362,5\u00a0km · Jana Brandt, Murat Yilmaz',
  ]);
});
