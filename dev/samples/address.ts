import type { Geocoder } from '../../server/src/routes/address.ts';

/** The town is always Musterstadt, so that nobody takes the address for real. */
export const sampleGeocoder: Geocoder = {
  name: 'Sample data',
  fetchAddress: ({ lat }) =>
    Promise.resolve(`Mühlenweg ${1 + (Math.round(lat * 1000) % 40)}, 12345 Musterstadt`),
};
