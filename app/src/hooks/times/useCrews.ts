import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { namedCrew } from '../../rules/lmra/crew';
import { findLmraDraft } from '../../storage/work/lmraDrafts';
import { findOwnCrew, listLmras } from '../../storage/work/lmras';
import { queryKeys } from '../query/queryKeys';

/**
 * Returns the crews that a time entry offers, starting with the user's own. The drive comes before
 * a job's first LMRA, so that crew may come from another job, or be the technician of the settings.
 */
export function useCrews(jobId: string): UseQueryResult<string[][]> {
  const { workDb } = useServices();
  const { technician } = useSettings();

  async function readCrews(): Promise<string[][]> {
    const draft = await findLmraDraft(workDb, jobId);
    const lmras = await listLmras(workDb, jobId);
    const ownCrew = await findOwnCrew(workDb, jobId);

    return [
      namedCrew(draft?.form.crew ?? []),
      ownCrew.length > 0 ? ownCrew : namedCrew([technician]),
      ...lmras.map(({ crew }) => crew).reverse(),
    ].filter((crew) => crew.length > 0);
  }

  return useQuery({ queryKey: queryKeys.crews(jobId), queryFn: readCrews, gcTime: 0 });
}
