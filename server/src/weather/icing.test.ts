import { millisecondsInHour } from 'date-fns/constants';
import { expect, test } from 'vitest';

import { UNKNOWN_READING, type Reading } from './forecast.ts';
import { createIcingEstimator } from './icing.ts';

/** At this height the hub is 0.65 °C colder than the ground. */
const HUB_M = 100;
const MILD: Reading = { ...UNKNOWN_READING, tempC: 8, humidityPercent: 60, precipMm: 0 };

test.each<[Partial<Reading>, string]>([
  [{}, 'unlikely'],
  [{ tempC: -5 }, 'unlikely'],
  [{ tempC: 0.6, humidityPercent: 90 }, 'likely'],
  [{ tempC: 0, precipMm: 0.1 }, 'likely'],
  [{ tempC: 0, visibilityM: 900 }, 'likely'],
  [{ weatherCodes: [66] }, 'likely'],
  [{ tempC: 3.6, humidityPercent: 95 }, 'possible'],
  [{ tempC: null }, 'unknown'],
  [{ tempC: 2, humidityPercent: null }, 'unknown'],
])('with %j icing is %s', (reading, icing) => {
  expect(createIcingEstimator([], HUB_M)({ ...MILD, ...reading }, 0)).toBe(icing);
});

test.each([
  [48, 'possible'],
  [49, 'unlikely'],
])('%i hours after likely icing, a mild hour is %s', (hours, icing) => {
  const icingAt = createIcingEstimator([{ ...MILD, weatherCodes: [66], startsAt: 0 }], HUB_M);

  expect(icingAt(MILD, hours * millisecondsInHour)).toBe(icing);
});
