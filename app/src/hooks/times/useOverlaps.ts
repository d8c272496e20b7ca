import { useQuery } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import { dayAfter } from '../../rules/berlin';
import { overlappingPeople } from '../../rules/times/overlaps';
import { listTimeEntries } from '../../storage/work/timeEntries';
import type { JobTimeEntry } from '../../types/jobTimeEntry';
import type { TimeEntry } from '../../types/timeEntry';
import { useNow } from '../common/useNow';
import { queryKeys } from '../query/queryKeys';

interface Overlap {
  other: JobTimeEntry;
  people: string[];
}

/** Returns the entries of any job that have one of this entry's people at the same time. */
export function useOverlaps(entry: TimeEntry): Overlap[] {
  const { workDb } = useServices();
  const now = useNow();
  const { data: nearby = [] } = useQuery({
    queryKey: queryKeys.timesAround(entry.day),
    queryFn: () => listTimeEntries(workDb, dayAfter(entry.day, -1), dayAfter(entry.day, 1)),
  });

  return nearby
    .map((other) => ({ other, people: overlappingPeople(entry, other, now) }))
    .filter(({ people }) => people.length > 0);
}
