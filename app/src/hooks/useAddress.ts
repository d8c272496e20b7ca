import { addressSchema, type Position } from '@turmlog/contract';

import { useSavedAnswer } from './useSavedAnswer';
import { useServices } from '../contexts/ServicesContext';
import { isRoughRegisterPosition } from '../rules/roughPosition';
import { DAY_MS } from '../rules/time';

const ADDRESS_FRESH_MS = 7 * DAY_MS;

/** Null until one is known, and where there is none. */
export function useAddress({ lat, lon }: Position): string | null {
  const { api } = useServices();

  const { saved } = useSavedAnswer({
    question: `address ${lat},${lon}`,
    schema: addressSchema,
    ask: () => api.getAddress({ lat, lon }),
    freshMs: ADDRESS_FRESH_MS,
    // The address nearest to a rough position would send a crew to the wrong village.
    enabled: !isRoughRegisterPosition({ lat, lon }),
  });
  return saved?.answer.address ?? null;
}
