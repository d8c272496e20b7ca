import { useMutation, useQueryClient } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch, type UseFormSetValue } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import { useServices } from '../../contexts/ServicesContext';
import { hasChecks, isDraftExpired, withoutChecks } from '../../rules/lmra/draft';
import { saveLmraDraft } from '../../storage/work/lmraDrafts';
import type { Activity, LmraDraft, LmraForm } from '../../types/lmra';
import { useConfirm } from '../common/useConfirm';
import { useConfirmLeave } from '../common/useConfirmLeave';
import { useNow } from '../common/useNow';
import { queryKeys } from '../query/queryKeys';

export type SetField = UseFormSetValue<LmraForm>;

export interface LmraEditor {
  draft: LmraDraft;
  set: SetField;
  /** Checks hold for one activity only, so this asks before it clears any. */
  chooseActivity: (activity: Activity) => void;
  /** `wasCleared` is true if the draft's checks were cleared because it was not edited for too long. */
  wasCleared: boolean;
  dismissCleared: () => void;
  /** `saveError` is null unless the last write failed. */
  saveError: Error | null;
  retry: () => void;
}

/** Edits a job's draft. Every change is saved, and a lapsed draft shows without its checks. */
export function useLmraForm(jobId: string, saved: LmraDraft): LmraEditor {
  const { t } = useTranslation();
  const { workDb, now } = useServices();
  const confirm = useConfirm();
  const { control, getValues, reset, setValue } = useForm({ defaultValues: saved.form });
  const form = useWatch({ control, compute: (values: LmraForm) => values });
  const [touchedAt, setTouchedAt] = useState(saved.touchedAt);
  const [wasCleared, setWasCleared] = useState(false);
  const [saveError, setSaveError] = useState<Error | null>(null);
  const showsLapsed = isDraftExpired(touchedAt, useNow()) && hasChecks(form);
  const shownForm = showsLapsed ? withoutChecks(form) : form;

  const client = useQueryClient();
  const save = useMutation({
    mutationKey: ['saveLmraDraft'],
    mutationFn: (draft: LmraDraft) => saveLmraDraft(workDb, jobId, draft),
    onSuccess: () => void client.invalidateQueries({ queryKey: queryKeys.lmraDraft(jobId) }),
    onSettled: (_result, error) => setSaveError(error),
  });
  useConfirmLeave(saveError !== null);

  function touch(change?: () => void): void {
    // Lapsed answers are cleared first, or any edit would make them count for another 30 minutes.
    if (isDraftExpired(touchedAt, now()) && hasChecks(getValues())) {
      reset(withoutChecks(getValues()));
      setWasCleared(true);
    }
    change?.();

    const draft = { form: getValues(), touchedAt: now().toISOString() };
    setTouchedAt(draft.touchedAt);
    save.mutate(draft);
  }

  const set = useLatestCallback<SetField>((name, value) =>
    touch(() => {
      if (name === 'reading.gust') setValue('reading.typedAt', now().toISOString());
      setValue(name, value);
    }),
  );

  function chooseActivity(activity: Activity): void {
    if (activity === form.activity) return;

    const change = () => touch(() => reset({ ...withoutChecks(getValues()), activity }));
    if (hasChecks(shownForm)) {
      const title = t('lmraForm.changeActivityTitle', { activity: t(`activities.${activity}`) });
      confirm(
        { title, message: t('lmraForm.changeActivityMessage'), action: 'clearAndChange' },
        change,
      );
    } else {
      change();
    }
  }

  return {
    draft: { form: shownForm, touchedAt },
    set,
    chooseActivity,
    wasCleared: showsLapsed || wasCleared,
    dismissCleared: () => touch(() => setWasCleared(false)),
    saveError,
    retry: () => touch(),
  };
}
