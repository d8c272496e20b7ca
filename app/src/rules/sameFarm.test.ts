import { isSameFarm } from './sameFarm';
import { aTurbine } from '../../tests/fixtures/turbine';

const inFarm = (windFarm: string | null, lat = 53.91) => aTurbine({ windFarm, lat });

test.each([
  ['Amrumbank West', 'Amrumbank-West'],
  ['WP Beuchte', 'Windpark Beuchte'],
  ['Beuchte', 'Windpark Beuchte GmbH & Co. KG'],
  ['BWP Süderfeld II', 'Bürgerwindpark SUEDERFELD 02'],
  ['OWP Nordgrund', 'Offshore-Windpark Nord Grund'],
  ['WP Nordfeld WEA 4', 'WP Nordfeld WEA 1'],
  ['Nordfeld II WKA Nr. 7', 'Nordfeld 2'],
  ['St. Wendel', 'Sankt Wendel'],
  ['WPBeuchte', 'WP Beuchte'],
])('%j and %j next to it are the same farm', (one, other) => {
  expect(isSameFarm(inFarm(one), inFarm(other, 53.92))).toBe(true);
});

test.each([
  ['Amrumbank West', 'Amrumbank Ost'],
  ['Nordfeld I', 'Nordfeld II'],
  ['Einzelanlage', 'Einzelanlage'],
  ['WEA 1', 'WEA 1'],
  ['Nordfeld I WEA 2', 'Nordfeld II WEA 2'],
  ['kein Windpark vorhanden', 'kein Windpark vorhanden'],
  [null, null],
])('%j and %j next to it are not the same farm', (one, other) => {
  expect(isSameFarm(inFarm(one), inFarm(other, 53.92))).toBe(false);
});

test('a farm of the same name 21 km away is another one', () => {
  expect(isSameFarm(inFarm('Nordfeld'), inFarm('Nordfeld', 54.1))).toBe(false);
});

test('a turbine with a rough position belongs to the farm of its name in its municipality', () => {
  expect(isSameFarm(aTurbine(), aTurbine({ lat: 51, lon: 13 }))).toBe(true);
});

test('a turbine with a rough position does not belong to a namesake in another municipality', () => {
  expect(isSameFarm(aTurbine(), aTurbine({ lat: 51, lon: 13, municipality: 'Luckau' }))).toBe(
    false,
  );
});
