import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import type { Place, PlaceCategory, Position } from '@turmlog/contract';

import { useServices } from '../../contexts/ServicesContext';
import { queryKeys } from '../query/queryKeys';

/** Places are cached only while they are on the screen. */
export function usePlaces(
  { lat, lon }: Position,
  category: PlaceCategory,
): UseQueryResult<Place[]> {
  const { api } = useServices();

  return useQuery({
    queryKey: queryKeys.places({ lat, lon }, category),
    queryFn: () => api.getPlaces({ lat, lon }, category),
    gcTime: 0,
  });
}
