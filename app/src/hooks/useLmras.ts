import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { queryKeys } from './queryKeys';
import { savedWeatherQuery } from './useSavedWeather';
import { useTask, type Task } from './useTask';
import { useServices } from '../contexts/ServicesContext';
import { useSettings } from '../contexts/SettingsContext';
import { useShowToast } from '../contexts/ToastContext';
import { failureMessage } from '../i18n/failureMessage';
import { withWording } from '../i18n/lmra/withWording';
import { conclude } from '../rules/lmra/conclude';
import { listLmras, listRecentLmras, submitLmra } from '../storage/work/lmras';
import type { Job } from '../types/job';
import type { Lmra, LmraDraft } from '../types/lmra';

/** The oldest first. */
export function useLmras(jobId: string): UseQueryResult<Lmra[]> {
  const { workDb } = useServices();

  return useQuery({ queryKey: queryKeys.lmras(jobId), queryFn: () => listLmras(workDb, jobId) });
}

export interface Submission {
  draft: LmraDraft;
  /** What the form showed as the coming result. */
  shownResult: Lmra['result'];
}

/** Works the result out again. If that is not the one shown, it locks nothing and gives null. */
export function useSubmitLmra(job: Job): Task<Submission, Lmra | null> {
  const { t } = useTranslation();
  const { workDb, directoryDb, dialogs, newId, now } = useServices();
  const limits = useSettings();
  const client = useQueryClient();
  const showToast = useShowToast();

  async function submit({ draft, shownResult }: Submission): Promise<Lmra | null> {
    const weather = await client.query(savedWeatherQuery(directoryDb, job.turbine.id));
    const recentLmras = await listRecentLmras(workDb, job.turbine.id, now());
    const conclusion = conclude(draft, { limits, weather, recentLmras, now: now() });

    if (conclusion?.result !== shownResult) {
      client.setQueryData(queryKeys.recentLmras(job.turbine.id), recentLmras);
      dialogs.tell({ title: t('lmraForm.changedTitle'), message: t('lmraForm.changedMessage') });

      return null;
    }

    return submitLmra(workDb, {
      ...conclusion,
      id: newId(),
      jobId: job.id,
      answers: withWording(conclusion.answers),
    });
  }

  return useTask({
    mutationKey: ['submitLmra'],
    mutationFn: submit,
    onSuccess: () => client.invalidateQueries({ queryKey: queryKeys.jobs }),
    onError: (error) => showToast({ message: failureMessage(t, t('common.saveFailed'), error) }),
  });
}
