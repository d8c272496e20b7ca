import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useRef, useState } from 'react';

import { type AppMutationOptions, type Mutation, useAppMutation } from './useAppMutation';
import { useServices } from '../../contexts/ServicesContext';
import type { Progress, TaskControl } from '../../types/taskControl';

/** Finer steps would cost renders without moving the progress bar visibly. */
const MAX_PROGRESS_STEPS = 100;

export interface ProgressMutation<Variables, Data> extends Mutation<Variables, Data> {
  progress: Progress | null;
  cancel: () => void;
}

interface Options<Variables, Data> extends Omit<
  AppMutationOptions<Variables, Data>,
  'mutationFn' | 'exclusive'
> {
  mutationFn: (variables: Variables, control: TaskControl) => Promise<Data>;
  /** A cancelled mutation does not call this. */
  onError: (error: Error) => void;
  /** By default the phone stays awake, because locking it would suspend the work. */
  keepAwake?: boolean;
  /** By default leaving the screen cancels the work, so that no share sheet opens over another screen. */
  cancelOnBlur?: boolean;
}

/** Runs long work as an exclusive mutation that reports its progress and can be cancelled. */
export function useProgressMutation<Variables, Data>({
  mutationFn,
  onError,
  keepAwake = true,
  cancelOnBlur = true,
  ...options
}: Options<Variables, Data>): ProgressMutation<Variables, Data> {
  const { keepAwakeDuring } = useServices();
  const [progress, setProgress] = useState<Progress | null>(null);
  const controller = useRef<AbortController>(null);

  useFocusEffect(
    useCallback(
      () => (cancelOnBlur ? () => controller.current?.abort() : undefined),
      [cancelOnBlur],
    ),
  );

  function onProgress({ done, total }: Progress): void {
    if (done % Math.ceil(total / MAX_PROGRESS_STEPS) === 0) setProgress({ done, total });
  }

  const mutation = useAppMutation<Variables, Data>({
    ...options,
    exclusive: true,
    mutationFn: (variables) => {
      controller.current = new AbortController();
      const { signal } = controller.current;
      const run = () => mutationFn(variables, { signal, onProgress });

      return keepAwake ? keepAwakeDuring(run) : run();
    },
    onError: (error) => {
      if (!controller.current?.signal.aborted) onError(error);
    },
    onSettled: (...outcome) => {
      setProgress(null);
      return options.onSettled?.(...outcome);
    },
  });

  function cancel(): void {
    controller.current?.abort();
    setProgress(null);
  }

  return { ...mutation, progress, cancel };
}
