import { addressSchema, type Position } from '@turmlog/contract';

import { useServices } from '../../contexts/ServicesContext';
import { isRoughRegisterPosition } from '../../rules/roughPosition';
import { DAY_MILLIS } from '../../rules/time';
import { useCachedResponse } from '../query/useCachedResponse';

const MAX_ADDRESS_AGE_MILLIS = 7 * DAY_MILLIS;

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
  return data?.response.address ?? null;
}
