import { useFocusEffect } from '@react-navigation/native';
import type { MutationKey } from '@tanstack/react-query';
import { useCallback, useRef, useState } from 'react';

import { useTask, type Task } from './useTask';
import { useServices } from '../contexts/ServicesContext';
import type { Progress, Running } from '../types/running';

/** More steps than these would only cost renders. */
const PROGRESS_STEPS = 100;

/** The export and the backup share one place for their zip, so only one of them runs at a time. */
export const ZIP_TASK = ['zip'];

export interface LongTask<Input, Result> extends Task<Input, Result> {
  progress: Progress | null;
  cancel: () => void;
}

interface Options<Input, Result> {
  mutationKey: MutationKey;
  run: (input: Input, running: Running) => Promise<Result>;
  onSuccess: (result: Result, input: Input) => void;
  /** Not called for a task that was cancelled. */
  onFailure: (error: Error) => void;
}

/** Keeps the phone awake. Leaving the screen cancels it, so that no share sheet opens over another one. */
export function useLongTask<Input, Result>({
  mutationKey,
  run,
  onSuccess,
  onFailure,
}: Options<Input, Result>): LongTask<Input, Result> {
  const { keepAwakeDuring } = useServices();
  const [progress, setProgress] = useState<Progress | null>(null);
  const running = useRef<AbortController>(null);

  useFocusEffect(useCallback(() => () => running.current?.abort(), []));

  function onProgress({ done, total }: Progress): void {
    if (done % Math.ceil(total / PROGRESS_STEPS) === 0) setProgress({ done, total });
  }

  const task = useTask({
    mutationKey,
    mutationFn: (input: Input) => {
      running.current = new AbortController();
      const { signal } = running.current;

      return keepAwakeDuring(() => run(input, { signal, onProgress }));
    },
    onSuccess: (result, input) => onSuccess(result, input),
    onError: (error) => {
      if (!running.current?.signal.aborted) onFailure(error);
    },
    onSettled: () => setProgress(null),
  });

  function cancel(): void {
    running.current?.abort();
    setProgress(null);
  }

  return { ...task, progress, cancel };
}
