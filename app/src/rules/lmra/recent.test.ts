import { recentStops } from './recent';
import { anLmra, aReading, conclusionOf } from '../../../tests/fixtures/lmra';
import { aWeather, minutesLater } from '../../../tests/fixtures/weather';
import type { Lmra } from '../../types/lmra';
import { readSettings } from '../settings';

const GUSTY = anLmra({ reading: aReading('18.5') });

/** Returns a situation with a calm, fresh forecast some minutes after these LMRAs. */
function after(minutes: number, ...recentLmras: Lmra[]) {
  const now = minutesLater(minutes);

  return { recentLmras, now, weather: aWeather({ fetchedAt: now }) };
}

describe('a locked reading', () => {
  test.each([
    [1, 'stop'],
    [30, 'stop'],
    [31, 'go'],
    [-10, 'stop'],
  ])('above the limit makes an LMRA %s minutes later a %s', (minutes, result) => {
    expect(conclusionOf({}, after(minutes, GUSTY))?.result).toBe(result);
  });

  test('gives way to a new reading', () => {
    expect(conclusionOf({ reading: aReading('8') }, after(5, GUSTY))?.result).toBe('go');
  });

  test('does not give way to a reading from a source that does not suit the work', () => {
    const form = { reading: aReading('3', 'handHeld') };

    expect(conclusionOf(form, after(5, GUSTY))?.reasons).toEqual(['earlierReading']);
  });

  test('does not give way to a reading that was typed before it', () => {
    const reading = { ...aReading('8'), typedAt: minutesLater(-5).toISOString() };

    expect(conclusionOf({ reading }, after(5, GUSTY))?.reasons).toEqual(['earlierReading']);
  });

  test('gives way to a newer locked one', () => {
    const calmer = anLmra({ reading: aReading('8') }, after(5));

    expect(conclusionOf({}, after(10, calmer, GUSTY))?.result).toBe('go');
  });

  test('from a source that does not suit the work is left out', () => {
    const onTheGround = anLmra({ activity: 'ground', reading: aReading('13', 'handHeld') });

    expect(conclusionOf({}, after(5, onTheGround))?.result).toBe('go');
  });

  test('is compared with the limit of the new form', () => {
    const limits = { ...readSettings(), activityLimitsMs: { roof: 12, hub: 12, rope: 10 } };
    const situation = { ...after(5, anLmra({ reading: aReading('11') })), limits };

    expect(conclusionOf({ activity: 'rope' }, situation)?.reasons).toEqual(['earlierReading']);
  });

  test('never clears the wind', () => {
    const situation = { ...after(5, anLmra({ reading: aReading('5') })), weather: null };

    expect(conclusionOf({}, situation)?.reasons).toEqual(['gustUnknown']);
  });
});

test.each([
  [12 * 60, 1],
  [12 * 60 + 1, 0],
])('%i minutes after a stop, %i is recent', (minutes, count) => {
  expect(recentStops([GUSTY, anLmra()], minutesLater(minutes))).toHaveLength(count);
});
