import { createLocalizer } from './createLocalizer';
import { sheetFields } from './restore/sheetFields';
import { timingText } from './timeTexts';
import { aTimeEntry } from '../../tests/fixtures/timeEntry';

const german = createLocalizer('de', 'metric');

test('a night shift says that it ends the next day and passes a clock change', () => {
  const night = aTimeEntry({ day: '2027-03-27', from: '22:00', to: '06:00' });

  expect(timingText(night, german)).toBe('22:00–06:00 (Folgetag) · Zeitumstellung');
});

test('Restore shows every field in which two time entries can differ', () => {
  const times = [aTimeEntry({ kind: 'travel', breakMinutes: 30, distanceKm: 362.5 })];

  const { value } = sheetFields(german).times({ jobId: 'job-1', times, parts: [], bolts: [] });

  expect(value).toBe(
    'Fr., 08.01.2027 · Fahrt · 07:30–12:30 · 30\u00a0Min. Pause · 362,5\u00a0km · Jana Brandt, Murat Yilmaz',
  );
});
