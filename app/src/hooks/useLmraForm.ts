import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useForm, useWatch, type UseFormSetValue } from 'react-hook-form';
import useLatestCallback from 'use-latest-callback';

import { useAskBeforeLeaving } from './useAskBeforeLeaving';
import { useNow } from './useNow';
import { useServices } from '../contexts/ServicesContext';
import { hasChecks, hasLapsed, withoutChecks } from '../rules/lmra/draft';
import { saveLmraDraft } from '../storage/work/lmraDrafts';
import type { LmraDraft, LmraForm } from '../types/lmra';

export type SetField = UseFormSetValue<LmraForm>;

type ClearedBecause = 'lapsed' | 'activity';

export interface LmraEditor {
  draft: LmraDraft;
  set: SetField;
  clearedBecause: ClearedBecause | null;
  dismissCleared: () => void;
  hasFailed: boolean;
  retry: () => void;
}

/** The fields of a job's draft. Every change is saved, and a lapsed draft shows without its checks. */
export function useLmraForm(jobId: string, saved: LmraDraft): LmraEditor {
  const { workDb, now } = useServices();
  const { control, getValues, reset, setValue } = useForm({ defaultValues: saved.form });
  const form = useWatch({ control, compute: (values: LmraForm) => values });
  const [touchedAt, setTouchedAt] = useState(saved.touchedAt);
  const [clearedBecause, setClearedBecause] = useState<ClearedBecause | null>(null);
  const [hasFailed, setHasFailed] = useState(false);
  const showsLapsed = hasLapsed(touchedAt, useNow()) && hasChecks(form);

  const save = useMutation({
    mutationFn: (draft: LmraDraft) => saveLmraDraft(workDb, jobId, draft),
    onSettled: (_result, error) => setHasFailed(error !== null),
  });
  useAskBeforeLeaving(hasFailed);

  function clearChecks(because: ClearedBecause): void {
    if (!hasChecks(getValues())) return;

    reset(withoutChecks(getValues()));
    setClearedBecause(because);
  }

  function touch(change?: () => void): void {
    // Otherwise one touch would make old answers count for another 30 minutes.
    if (hasLapsed(touchedAt, now())) clearChecks('lapsed');
    change?.();

    const draft = { form: getValues(), touchedAt: now().toISOString() };
    setTouchedAt(draft.touchedAt);
    save.mutate(draft);
  }

  const set = useLatestCallback<SetField>((name, value) =>
    touch(() => {
      if (name === 'activity' && value !== getValues('activity')) clearChecks('activity');
      if (name === 'reading.gust') setValue('reading.typedAt', now().toISOString());
      setValue(name, value);
    }),
  );

  return {
    draft: { form: showsLapsed ? withoutChecks(form) : form, touchedAt },
    set,
    clearedBecause: showsLapsed ? 'lapsed' : clearedBecause,
    dismissCleared: () => touch(() => setClearedBecause(null)),
    hasFailed,
    retry: () => touch(),
  };
}
