import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import { foldParts, suggestParts } from '../../rules/parts/suggestions';
import { listEarlierParts } from '../../storage/work/earlierParts';
import type { EarlierPart } from '../../types/part';
import { queryKeys } from '../query/queryKeys';

/** The earlier parts are read once for each form, and not again after each saved letter. */
export function usePartSuggestions(partId: string, typed: string): EarlierPart[] {
  const { workDb } = useServices();
  const { data: earlier = [] } = useQuery({
    queryKey: queryKeys.earlierParts(partId),
    queryFn: async () => foldParts(await listEarlierParts(workDb, partId)),
    gcTime: 0,
  });

  return suggestParts(earlier, typed);
}
