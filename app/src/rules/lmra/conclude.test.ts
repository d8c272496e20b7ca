import { conclude } from './conclude';
import { emptyForm } from './draft';
import { offeredAnswers, QUESTIONS } from './questions';
import { aForm, ALL_YES, aReading, aSituation, conclusionOf } from '../../../tests/fixtures/lmra';
import { aWeather, minutesLater, warningsWith } from '../../../tests/fixtures/weather';
import type { Activity, LmraForm } from '../../types/lmra';

test('sixteen times Yes in calm weather is a go', () => {
  expect(conclusionOf()?.result).toBe('go');
});

test('a form that nobody has touched has no result', () => {
  expect(conclusionOf(emptyForm(['Jana', 'Murat']))).toBeNull();
});

test('a No stops, with the rest unanswered', () => {
  expect(conclusionOf({ answers: { ice: 'no' } })?.reasons).toEqual(['answeredNo']);
});

test('a No stops a lift that has no limit or reading yet', () => {
  expect(conclusionOf({ activity: 'crane', answers: { ice: 'no' } })?.result).toBe('stop');
});

test('a reading above the general limit stops a lift that has no limit yet', () => {
  const form = { activity: 'crane' as const, answers: {}, reading: aReading('18.5', 'crane') };

  expect(conclusionOf(form)?.reasons).toEqual(['readingAboveLimit']);
});

test.each<[string, Partial<LmraForm>]>([
  ['an answer', { answers: { wind: 'yes' } }],
  ['a name', { crew: [' ', '-'] }],
  ['the confirmation', { confirmed: false }],
  ['the confirmation of a No', { answers: { ice: 'no' }, confirmed: false }],
  ['the source of a reading', { reading: aReading('8', null) }],
  ['a number for its reading', { reading: aReading('8 kn') }],
  ['the limit of a lift', { activity: 'crane', reading: aReading('5', 'crane') }],
  ['the reading of a lift', { activity: 'crane', liftLimit: '10' }],
])('a form that lacks %s cannot be submitted', (_what, form) => {
  expect(conclusionOf(form)).toBeNull();
});

test.each<[Activity, number[]]>([
  ['ground', [3, 9, 10, 11, 13, 14]],
  ['tower', [10, 11]],
  ['roof', [11]],
  ['hub', [11]],
  ['rope', [11]],
  ['crane', [11]],
])('for %s work, N/A is offered on questions %j', (activity, numbers) => {
  const offered = QUESTIONS.flatMap((question, index) =>
    offeredAnswers(question, activity).includes('na') ? index + 1 : [],
  );

  expect(offered).toEqual(numbers);
});

test('an N/A that was offered counts as an answer', () => {
  expect(conclusionOf({ answers: { ...ALL_YES, electrician: 'na' } })?.result).toBe('go');
});

test('an N/A that was not offered is refused', () => {
  expect(conclusionOf({ answers: { ...ALL_YES, twoOfUs: 'na' } })).toBeNull();
});

test.each([
  [['Jana', '']],
  [['Jana', '-']],
  [['Jana  Brandt', ' jana brandt']],
  [['Jörg', 'Jo\u0308rg']],
  [['Brandt, Jana']],
])('%j is one person, who may not climb', (crew) => {
  expect(conclusionOf({ crew })?.reasons).toEqual(['crewTooSmall']);
});

test('one person is enough on the ground', () => {
  expect(conclusionOf({ activity: 'ground', crew: ['Jana'] })?.result).toBe('go');
});

test('thunder in this hour stops', () => {
  const weather = aWeather({ inHour: { 6: { thunder: true } } });

  expect(conclusionOf({}, { weather })?.reasons).toEqual(['thunderForecast']);
});

test('a cached thunderstorm warning stops hours later, whatever the reading', () => {
  const weather = aWeather({ warnings: warningsWith({ thunderstorm: true }) });

  const conclusion = conclusionOf({ reading: aReading('5') }, { weather, now: minutesLater(300) });

  expect(conclusion?.reasons).toEqual(['thunderstormWarning']);
});

test('a thunderstorm warning for later is not in force yet', () => {
  const warnings = warningsWith({ thunderstorm: true, onset: minutesLater(120).toISOString() });

  expect(conclusionOf({}, { weather: aWeather({ warnings }) })?.result).toBe('go');
});

test('every reason is listed', () => {
  const weather = aWeather({ always: { gustHubMs: 20, thunder: true } });

  const conclusion = conclusionOf({ crew: ['Jana'], answers: { wind: 'no' } }, { weather });

  expect(conclusion?.reasons).toEqual([
    'forecastAboveLimit',
    'thunderForecast',
    'answeredNo',
    'crewTooSmall',
  ]);
});

test.each([
  ['has lain for 30 minutes', -30],
  ['is from the future', 10],
])('a draft that %s cannot be submitted', (_what, minutes) => {
  const draft = { form: aForm(), touchedAt: minutesLater(minutes).toISOString() };

  expect(conclude(draft, aSituation())).toBeNull();
});
