import type { Turbine } from '@turmlog/contract';

import { callPositions } from './callPositions';
import { createLocalizer } from './createLocalizer';
import { aFix, aTurbine } from '../../tests/fixtures/turbine';
import type { Fix } from '../types/location';

const SPOT = { lat: 51.8712, lon: 13.7634 };
const EXACT = aTurbine(SPOT);
const ROUGH = aTurbine({ lat: 51, lon: 13 });
const REGISTER = 'Position of the turbine in the register';
const PHONE = 'Position of my phone, ±5\u00a0m, just now';
const ONLY_ROUGH = 'This position is only rough.';

function listPositions(turbine: Turbine | undefined, fix: Fix | null) {
  return callPositions({ turbine, fix, now: new Date() }, createLocalizer('en', 'metric'));
}

test('where the phone agrees with the register, the register’s position is enough', () => {
  expect(listPositions(EXACT, aFix(SPOT))).toMatchObject([{ label: REGISTER, caveat: null }]);
});

test('where the two disagree, the phone’s position follows the register’s', () => {
  expect(listPositions(EXACT, aFix())).toMatchObject([{ label: REGISTER }, { label: PHONE }]);
});

test('the phone’s position goes before a rough one of the register', () => {
  expect(listPositions(ROUGH, aFix(SPOT))).toMatchObject([
    { label: PHONE, caveat: null },
    { label: REGISTER, caveat: ONLY_ROUGH },
  ]);
});

test('a rough phone does not disagree with a turbine that lies within its accuracy', () => {
  const fix = aFix({ ...SPOT, lat: 51.88, accuracyM: 2000 });

  expect(listPositions(EXACT, fix)).toMatchObject([{ label: REGISTER }]);
});

test('a rough position of the phone is marked as rough', () => {
  expect(listPositions(undefined, aFix({ accuracyM: 2000 }))).toMatchObject([
    { caveat: ONLY_ROUGH },
  ]);
});

test('each label comes with its own coordinates', () => {
  const [phone, register] = listPositions(ROUGH, aFix(SPOT));

  expect(phone).toMatchObject({ label: PHONE, coordinates: '51.87120°\u00a0N  13.76340°\u00a0E' });
  expect(register).toMatchObject({
    label: REGISTER,
    coordinates: '51.00000°\u00a0N  13.00000°\u00a0E',
  });
});
