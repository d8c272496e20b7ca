import { fireEvent, screen } from '@testing-library/react-native';

import { PhoneMap } from '../../src/services/map/PhoneMap';
import { aTurbine, PLANNED_VESTAS } from '../fixtures/turbine';
import { aPhone } from '../phone/TestPhone';
import { settle, tap } from '../phone/user';

// These tests render the real PhoneMap, and replace only the native views.
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: jest.requireActual<{ NativeMap: unknown }>('../phone/NativeMap').NativeMap,
  Marker: jest.requireActual<{ NativeMarker: unknown }>('../phone/NativeMap').NativeMarker,
}));

const EXISTING = 'WEA 07, Existing';
const PLANNED = 'WKA 2, Planned';

const marker = (name: string) => screen.getByRole('button', { name });
const layerOf = (name: string) => Number(marker(name).props.zIndex);

beforeEach(async () => {
  const phone = await aPhone([aTurbine(), PLANNED_VESTAS]);
  phone.MapView = PhoneMap;
  await phone.openApp();
  const map = screen.getByTestId('native-map');
  await fireEvent(map, 'layout', { nativeEvent: { layout: { width: 390, height: 700 } } });
  await fireEvent(map, 'mapReady');
  await settle();
});

test.each([EXISTING, PLANNED])('%s is a native view, since iOS loads no marker image', (name) => {
  expect(marker(name)).not.toHaveProp('image');
  expect(marker(name).children[0]).toHaveProp('collapsable', false);
});

test('a pin is centred on its turbine on both systems', () => {
  expect(marker(EXISTING)).toHaveProp('anchor', { x: 0.5, y: 0.5 });
  expect(marker(EXISTING)).not.toHaveProp('centerOffset');
});

test('a chosen pin takes taps in no larger a box than its neighbour', async () => {
  await tap(EXISTING);

  expect(marker(EXISTING).children[0]).toHaveStyle({ width: 48, height: 48 });
  expect(marker(PLANNED).children[0]).toHaveStyle({ width: 48, height: 48 });
});

test('a standing turbine’s pin lies above a planned one’s', () => {
  expect(layerOf(EXISTING)).toBeGreaterThan(layerOf(PLANNED));
});

test('a pin keeps its layer when another leaves the map', async () => {
  const before = layerOf(PLANNED);

  await tap('Planned', 'radio');

  expect(layerOf(PLANNED)).toBe(before);
});
