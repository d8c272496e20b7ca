import { offeredSettings, withRestoredSettings } from './settings';
import { readSettings } from '../settings';

test('only the settings that differ are offered', () => {
  expect(offeredSettings(readSettings(), readSettings({ windLimitMs: 19 }))).toEqual([
    'windLimitMs',
  ]);
});

test('an empty text in the file is not offered in place of the phone’s', () => {
  expect(offeredSettings(readSettings({ company: 'Nordwind' }), readSettings())).toEqual([]);
});

test('only the ticked settings are taken', () => {
  const phone = readSettings({ windLimitMs: 11, activityLimitsMs: { roof: 9, hub: 9, rope: 9 } });
  const file = readSettings({ windLimitMs: 19, activityLimitsMs: { roof: 10, hub: 10, rope: 10 } });

  expect(withRestoredSettings(phone, file, ['roof'])).toMatchObject({
    windLimitMs: 11,
    activityLimitsMs: { roof: 10, hub: 9, rope: 9 },
  });
});
