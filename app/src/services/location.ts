import * as Location from 'expo-location';
import pTimeout from 'p-timeout';

import type { Fix, LocationService } from '../types/location';

/** Inside a steel tower a position never arrives, and expo-location would wait for ever. */
const GIVE_UP_AFTER_MS = 20_000;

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
      return toFix(await pTimeout(position, { milliseconds: GIVE_UP_AFTER_MS }));
    } catch {
      return 'unavailable';
    }
  },
};

function toFix({ coords, timestamp }: Location.LocationObject): Fix {
  return {
    lat: coords.latitude,
    lon: coords.longitude,
    accuracyM: coords.accuracy,
    at: new Date(timestamp).toISOString(),
  };
}
