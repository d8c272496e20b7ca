import * as Location from 'expo-location';

import { location } from './location';

jest.mock('expo-location');

function answerPermission(granted: boolean): void {
  const status = granted ? Location.PermissionStatus.GRANTED : Location.PermissionStatus.DENIED;
  const permission = { granted, status, canAskAgain: false, expires: 'never' } as const;

  jest.mocked(Location.requestForegroundPermissionsAsync).mockResolvedValue(permission);
  jest.mocked(Location.getForegroundPermissionsAsync).mockResolvedValue(permission);
}

test('a refused permission is "denied"', async () => {
  answerPermission(false);

  expect(await location.locate()).toBe('denied');
});

test('a position that never arrives is "unavailable"', async () => {
  answerPermission(true);
  jest.mocked(Location.getCurrentPositionAsync).mockReturnValue(new Promise(() => undefined));

  const result = location.locate();
  await jest.runAllTimersAsync();

  expect(await result).toBe('unavailable');
});

test('location services that are switched off are "unavailable"', async () => {
  answerPermission(true);
  jest.mocked(Location.getCurrentPositionAsync).mockRejectedValue(new Error('Services disabled'));

  expect(await location.locate()).toBe('unavailable');
});

test('watching without the permission reports "denied"', async () => {
  answerPermission(false);

  expect(await new Promise((resolve) => location.watch(resolve))).toBe('denied');
});

test('a watch that is stopped before it has begun still ends', async () => {
  const remove = jest.fn();
  answerPermission(true);
  jest.mocked(Location.watchPositionAsync).mockResolvedValue({ remove });

  const stop = location.watch(jest.fn());
  stop();
  await jest.runAllTimersAsync();

  expect(remove).toHaveBeenCalled();
});
