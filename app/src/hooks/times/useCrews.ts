import { useQuery, type UseQueryResult } from '@tanstack/react-query';

import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { namedCrew } from '../../rules/lmra/crew';
import { findLmraDraft } from '../../storage/work/lmraDrafts';
import { findDefaultCrew, listLmras } from '../../storage/work/lmras';
import { queryKeys } from '../query/queryKeys';

interface Crews {
  /** This is the user's own crew, or empty if the phone does not know it. */
  crew: string[];
  /** These names are from all of the job's LMRAs, also from a colleague's. */
  lmraNames: string[];
}

/**
 * Returns the people that a time entry offers. The drive comes before a job's first LMRA, so the
 * user's own crew may come from another job, or be the technician of the settings.
 */
export function useCrews(jobId: string): UseQueryResult<Crews> {
  const { workDb } = useServices();
  const { technician } = useSettings();

  async function readCrews(): Promise<Crews> {
    const draft = await findLmraDraft(workDb, jobId);
    const draftCrew = namedCrew(draft?.form.crew ?? []);
    const defaultCrew = namedCrew(await findDefaultCrew(workDb, jobId, technician));
    const lmras = await listLmras(workDb, jobId);

    return {
      crew: draftCrew.length > 0 ? draftCrew : defaultCrew,
      lmraNames: lmras.reverse().flatMap(({ crew }) => crew),
    };
  }

  return useQuery({ queryKey: queryKeys.crews(jobId), queryFn: readCrews, gcTime: 0 });
}
