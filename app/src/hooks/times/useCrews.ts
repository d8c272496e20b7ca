import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { namedCrew } from '../../rules/lmra/crew';
import { findLmraDraft } from '../../storage/work/lmraDrafts';
import { findLastCrew, listLmras } from '../../storage/work/lmras';
import { queryKeys } from '../query/queryKeys';

/**
 * Returns the crews of a job's LMRAs with the latest first. The drive comes before the first LMRA,
 * so a job without one gets the last crew of any job, or else the technician of the settings.
 */
export function useCrews(jobId: string): UseQueryResult<string[][]> {
  const { workDb } = useServices();
  const { technician } = useSettings();

  async function readCrews(): Promise<string[][]> {
    const draft = await findLmraDraft(workDb, jobId);
    const lmras = await listLmras(workDb, jobId);
    const crews = [...lmras.map(({ crew }) => crew), namedCrew(draft?.form.crew ?? [])]
      .filter((crew) => crew.length > 0)
      .reverse();
    if (crews.length > 0) return crews;

    const lastCrew = await findLastCrew(workDb);

    return [lastCrew.length > 0 ? lastCrew : namedCrew([technician])];
  }

  return useQuery({ queryKey: queryKeys.crews(jobId), queryFn: readCrews, gcTime: 0 });
}
