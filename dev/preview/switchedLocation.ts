import { DEFAULT_POSITION, readSwitch, switches } from './switches';
import type { Fix, LocationService, LocationProblem } from '../../app/src/types/location';

/** A position that is only half typed counts as none. */
function report(): Fix | LocationProblem {
  const state = readSwitch('location');
  if (state === 'denied' || state === 'unavailable') return state;

  const { position = DEFAULT_POSITION } = switches.getState();
  const [lat = NaN, lon = NaN] = position.split(',').map(parseFloat);
  if (Number.isNaN(lat) || Number.isNaN(lon)) return 'unavailable';

  const accuracy = readSwitch('accuracy');
  const accuracyM = accuracy === 'unknown' ? null : Number(accuracy);
  return { lat, lon, accuracyM, at: new Date().toISOString() };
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

  requestPermission: () => Promise.resolve('blocked'),
};
