import { readSwitch } from './switches';
import type { Fix, LocationService, NoFix } from '../../app/src/types/location';

/** A field track near Schladen in Lower Saxony. */
const POSITION = { lat: 51.9974, lon: 10.527, accuracyM: 5 };

function report(): Fix | NoFix {
  const state = readSwitch('location');

  return state === 'denied' || state === 'unavailable'
    ? state
    : { ...POSITION, at: new Date().toISOString() };
}

export const switchedLocation: LocationService = {
  locate: () => Promise.resolve(report()),

  lastKnown() {
    const known = report();

    return Promise.resolve(typeof known === 'object' ? known : null);
  },

  watch(listener) {
    const timer = setInterval(() => listener(report()), 300);

    return () => clearInterval(timer);
  },

  askPermission: () => Promise.resolve('blocked'),
};
