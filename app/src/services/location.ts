import * as Location from 'expo-location';
import pTimeout from 'p-timeout';

import type { Fix, LocationService, LocationProblem } from '../types/location';

/** Inside a steel tower a position never arrives, and expo-location would wait for ever. */
const TIMEOUT_MILLIS = 20_000;

export const location: LocationService = {
  async locate({ offersToSwitchOn } = { offersToSwitchOn: true }) {
    const { granted } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return 'denied';

    // Lower accuracies use masts and Wi-Fi, of which a wind farm has none.
    const position = Location.getCurrentPositionAsync({
      accuracy: Location.Accuracy.High,
      mayShowUserSettingsDialog: offersToSwitchOn,
    });
    try {
      return toFix(await pTimeout(position, { milliseconds: TIMEOUT_MILLIS }));
    } catch {
      return 'unavailable';
    }
  },

  async lastKnown() {
    // This call rejects when the permission is missing.
    const known = await Location.getLastKnownPositionAsync().catch(() => null);

    return known && toFix(known);
  },

  watch(listener) {
    const watching = startWatching(listener).catch(() => listener('unavailable'));

    return () => void watching.then((subscription) => subscription?.remove());
  },

  async requestPermission() {
    const { granted, canAskAgain } = await Location.getForegroundPermissionsAsync();
    if (!granted && !canAskAgain) return 'blocked';

    await Location.requestForegroundPermissionsAsync();
    return 'answered';
  },
};

async function startWatching(
  listener: (update: Fix | LocationProblem) => void,
): Promise<Location.LocationSubscription | null> {
  if (!(await Location.getForegroundPermissionsAsync()).granted) {
    listener('denied');
    return null;
  }
  // Android starts to deliver positions once location is switched on. On iOS the caller must watch
  // again.
  if (!(await Location.hasServicesEnabledAsync())) listener('unavailable');

  return Location.watchPositionAsync(
    {
      accuracy: Location.Accuracy.High,
      timeInterval: 2000,
      distanceInterval: 0,
      mayShowUserSettingsDialog: false,
    },
    (position) => listener(toFix(position)),
    () => listener('unavailable'),
  );
}

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    at: new Date(timestamp).toISOString(),
  };
}
