import { fireEvent, render, screen } from '@testing-library/react-native';

import { PhoneMap } from './PhoneMap';
import { NativeMap } from '../../../tests/phone/NativeMap';
import { settle } from '../../../tests/phone/user';

jest.mock(
  'react-native-maps',
  () => jest.requireActual<{ NativeMap: unknown }>('../../../tests/phone/NativeMap').NativeMap,
);

const SIZE = { width: 390, height: 700 };
const BOUNDS = { north: 55, east: 15, south: 47, west: 6 };

async function reportsAfter(...events: string[]) {
  const onViewportChange = jest.fn<undefined, [object]>();
  await render(<PhoneMap initialBounds={BOUNDS} pins={[]} onViewportChange={onViewportChange} />);
  for (const event of events) {
    await fireEvent(screen.getByTestId('native-map'), event, { nativeEvent: { layout: SIZE } });
    await settle();
  }
  return onViewportChange.mock.calls.flat();
}

test.each([
  ['layout', 'mapReady'],
  ['mapReady', 'layout'],
])('the map reports its viewport after %s and then %s', async (first, second) => {
  expect(await reportsAfter(first, second)).toEqual([{ bounds: BOUNDS, ...SIZE }]);
});

test('a map that cannot tell its edges reports after the next move', async () => {
  jest.spyOn(NativeMap.prototype, 'getMapBoundaries').mockRejectedValueOnce(new Error('No map'));

  expect(await reportsAfter('layout', 'mapReady', 'regionChangeComplete')).toHaveLength(1);
});
