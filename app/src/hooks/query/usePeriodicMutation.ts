import {
  focusManager,
  hashKey,
  type MutationKey,
  onlineManager,
  useMutation,
  useQueryClient,
} from '@tanstack/react-query';
import { useEffect } from 'react';
import useLatestCallback from 'use-latest-callback';

interface Options {
  /** A changed key aborts the signal of the current run, and starts a new run at once. */
  mutationKey: MutationKey;
  mutationFn: (signal: AbortSignal) => Promise<void>;
  intervalMillis: number;
}

/**
 * Runs a mutation on mount, when the app returns to the foreground, when the connection returns,
 * and at an interval while the app is in the foreground. A failure is logged but not shown.
 */
export function usePeriodicMutation({ mutationKey, mutationFn, intervalMillis }: Options): void {
  const client = useQueryClient();
  const { mutate } = useMutation({ mutationKey, mutationFn });
  const keyHash = hashKey(mutationKey);

  const mutateUnlessPending = useLatestCallback((signal: AbortSignal) => {
    if (client.isMutating({ mutationKey, exact: true }) === 0) mutate(signal);
  });

  useEffect(() => {
    const controller = new AbortController();
    const run = () => mutateUnlessPending(controller.signal);
    const runIfFocused = () => focusManager.isFocused() && run();

    // An aborted run with the same key may still be pending, so the first run does not wait for it.
    mutate(controller.signal);
    const timer = setInterval(runIfFocused, intervalMillis);
    const unsubscribeFocus = focusManager.subscribe(runIfFocused);
    const unsubscribeOnline = onlineManager.subscribe((isOnline) => isOnline && run());

    return () => {
      controller.abort();
      clearInterval(timer);
      unsubscribeFocus();
      unsubscribeOnline();
    };
  }, [keyHash, intervalMillis, mutate, mutateUnlessPending]);
}
