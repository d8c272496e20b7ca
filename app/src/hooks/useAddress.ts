import { addressSchema, type Position } from '@turmlog/contract';

import { useCachedResponse } from './useCachedResponse';
import { useServices } from '../contexts/ServicesContext';
import { isRoughRegisterPosition } from '../rules/roughPosition';
import { DAY_MS } from '../rules/time';

const MAX_ADDRESS_AGE_MILLIS = 7 * DAY_MS;

/** Returns null until the address is known, and for a position without one. */
export function useAddress({ lat, lon }: Position): string | null {
  const { api } = useServices();

  const { data } = useCachedResponse({
    key: `address ${lat},${lon}`,
    schema: addressSchema,
    fetch: () => api.getAddress({ lat, lon }),
    maxAgeMillis: MAX_ADDRESS_AGE_MILLIS,
    // The address nearest to a rough position would send a crew to the wrong village.
    enabled: !isRoughRegisterPosition({ lat, lon }),
  });
  return data?.answer.address ?? null;
}
