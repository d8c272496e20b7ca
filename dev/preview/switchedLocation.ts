import { readSwitch } from './switches';
import type { LocationService } from '../../app/src/types/location';

/** A field track near Schladen in Lower Saxony. */
const POSITION = { lat: 51.9974, lon: 10.527, accuracyM: 5 };

export const switchedLocation: LocationService = {
  locate() {
    const state = readSwitch('location');
    if (state === 'denied' || state === 'unavailable') return Promise.resolve(state);

    return Promise.resolve({ ...POSITION, at: new Date().toISOString() });
  },
};
