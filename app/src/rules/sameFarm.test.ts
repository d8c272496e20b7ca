import { isSameFarm } from './sameFarm';
import { aTurbine } from '../../tests/fixtures/turbine';

const inFarm = (windFarm: string | null, lat = 53.91) => aTurbine({ windFarm, lat });

test.each([
  ['Amrumbank West', 'Amrumbank-West'],
  ['WP Beuchte', 'Windpark Beuchte'],
  ['Beuchte', 'Windpark Beuchte GmbH & Co. KG'],
  ['BWP Süderfeld II', 'Bürgerwindpark SUEDERFELD 02'],
  ['OWP Nordgrund', 'Offshore-Windpark Nord Grund'],
])('%j and %j next to it are the same farm', (one, other) => {
  expect(isSameFarm(inFarm(one), inFarm(other, 53.92))).toBe(true);
});

test.each([
  ['Amrumbank West', 'Amrumbank Ost'],
  ['Nordfeld I', 'Nordfeld II'],
  ['Einzelanlage', 'Einzelanlage'],
  ['WEA 1', 'WEA 1'],
  [null, null],
])('%j and %j next to it are not the same farm', (one, other) => {
  expect(isSameFarm(inFarm(one), inFarm(other, 53.92))).toBe(false);
});

test('a farm of the same name 21 km away is another one', () => {
  expect(isSameFarm(inFarm('Nordfeld'), inFarm('Nordfeld', 54.1))).toBe(false);
});
