import {
  queryOptions,
  useQuery,
  useQueryClient,
  type UseQueryOptions,
  type UseQueryResult,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useSettings } from '../../contexts/SettingsContext';
import { withQuestionTexts } from '../../i18n/lmra/withQuestionTexts';
import { conclude } from '../../rules/lmra/conclude';
import { findOwnCrew, listLmras, listRecentLmras, submitLmra } from '../../storage/work/lmras';
import type { Job } from '../../types/job';
import type { Lmra, LmraDraft } from '../../types/lmra';
import type { Services } from '../../types/services';
import { queryKeys } from '../query/queryKeys';
import { type Mutation, useAppMutation } from '../query/useAppMutation';
import { cacheQuery } from '../query/useCachedQuery';
import { weatherSource } from '../weather/useCachedWeather';

/** Returns a job's LMRAs with the oldest first. */
export function useLmras(jobId: string): UseQueryResult<Lmra[]> {
  const { workDb } = useServices();

  return useQuery({ queryKey: queryKeys.lmras(jobId), queryFn: () => listLmras(workDb, jobId) });
}

export function useOwnCrew(jobId: string): UseQueryResult<string[]> {
  const { workDb } = useServices();

  return useQuery({
    queryKey: queryKeys.ownCrew(jobId),
    queryFn: () => findOwnCrew(workDb, jobId),
  });
}

export function recentLmrasQuery(
  { workDb, now }: Services,
  turbineId: string,
): UseQueryOptions<Lmra[]> {
  return queryOptions<Lmra[]>({
    queryKey: queryKeys.recentLmras(turbineId),
    queryFn: () => listRecentLmras(workDb, turbineId, now()),
  });
}

export interface Submission {
  draft: LmraDraft;
  /** `shownResult` is the result that the form announced when the user submitted it. */
  shownResult: Lmra['result'];
}

/** Computes the result again. If it differs from the one shown, nothing is saved and the data is null. */
export function useSubmitLmra(job: Job): Mutation<Submission, Lmra | null> {
  const { t } = useTranslation();
  const services = useServices();
  const { workDb, dialogs, newId, now } = services;
  const limits = useSettings();
  const client = useQueryClient();

  async function submit({ draft, shownResult }: Submission): Promise<Lmra | null> {
    const weather = await client.query(cacheQuery(weatherSource(services, job.turbine.id)));
    const recentLmras = await client.query({
      ...recentLmrasQuery(services, job.turbine.id),
      staleTime: 0,
    });
    const conclusion = conclude(draft, { limits, weather, recentLmras, now: now() });

    if (conclusion?.result !== shownResult) {
      dialogs.alert({ title: t('lmraForm.changedTitle'), message: t('lmraForm.changedMessage') });

      return null;
    }

    return submitLmra(workDb, {
      ...conclusion,
      id: newId(),
      jobId: job.id,
      answers: withQuestionTexts(conclusion.answers),
    });
  }

  return useAppMutation({
    mutationKey: ['submitLmra'],
    exclusive: true,
    mutationFn: submit,
    invalidates: queryKeys.jobs,
  });
}
