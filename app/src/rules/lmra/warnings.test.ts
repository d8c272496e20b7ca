import type { Warning } from '@turmlog/contract';

import { aReading, conclusionOf } from '../../../tests/fixtures/lmra';
import { aWeather, warningsWith } from '../../../tests/fixtures/weather';

const NOTED = aReading('7', 'turbine', 'The warning is for summits.');

const warnedOf = (warning: Partial<Warning>) => ({
  weather: aWeather({ warnings: warningsWith(warning) }),
});

test('a wind warning stops work, though the model is calm', () => {
  expect(conclusionOf({}, warnedOf({ minGustMs: 18 }))?.reasons).toEqual(['windWarning']);
});

test('a reading without a note does not overrule a wind warning', () => {
  const form = { reading: aReading('7', 'turbine') };

  expect(conclusionOf(form, warnedOf({ minGustMs: 18 }))?.reasons).toEqual(['windWarning']);
});

test.each([
  [14, 'go'],
  [25, 'go'],
  [29, 'stop'],
  [39, 'stop'],
])('with a warning of %s m/s, a reading with a note gives a %s', (minGustMs, result) => {
  expect(conclusionOf({ reading: NOTED }, warnedOf({ minGustMs }))?.result).toBe(result);
});

test('on the ground, a reading with a note overrules a severe warning too', () => {
  const form = { activity: 'ground' as const, reading: NOTED };

  expect(conclusionOf(form, warnedOf({ minGustMs: 29 }))?.result).toBe('go');
});

test('no reading overrules the forecast during a warning of freezing rain', () => {
  const weather = aWeather({
    always: { gustHubMs: 15 },
    warnings: warningsWith({ icing: 'likely' }),
  });

  expect(conclusionOf({ reading: NOTED }, { weather })?.reading?.standing).toBe('iced');
});

test('an advance notice of thunderstorms is no stop', () => {
  expect(conclusionOf({}, warnedOf({ thunderstorm: true, advanceNotice: true }))?.result).toBe(
    'go',
  );
});

test('a mean wind above the limit needs a note to be overruled, though there is no gust', () => {
  const weather = aWeather({ always: { gustHubMs: null, windHubMs: 23 } });

  expect(conclusionOf({ reading: aReading('7') }, { weather })?.reasons).toEqual([
    'forecastAboveLimit',
  ]);
});
