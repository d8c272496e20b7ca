import {
  type MutationKey,
  type QueryKey,
  useIsMutating,
  useMutation,
  type UseMutationOptions,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';

import { useShowToast } from '../../contexts/ToastContext';
import { failureMessage } from '../../i18n/failureMessage';

export type Mutation<Variables = void, Data = void> = Pick<
  UseMutationResult<Data, Error, Variables>,
  'mutate' | 'variables' | 'data' | 'isPending' | 'isSuccess'
>;

export interface AppMutationOptions<Variables, Data> extends UseMutationOptions<
  Data,
  Error,
  Variables
> {
  /** The key's first part names the mutation in the error log. */
  mutationKey: MutationKey;
  /** The queries under this key are read again after the mutation, even if it failed. */
  invalidates?: QueryKey;
  /** While any mutation with the same key is pending, `isPending` is true and `mutate` does nothing. */
  exclusive?: boolean;
}

/** Wraps `useMutation`. Without an `onError`, a failure tells the user that nothing was saved. */
export function useAppMutation<Variables = void, Data = void>({
  invalidates,
  exclusive = false,
  ...options
}: AppMutationOptions<Variables, Data>): Mutation<Variables, Data> {
  const { t } = useTranslation();
  const client = useQueryClient();
  const showToast = useShowToast();
  const blockingMutations = { mutationKey: options.mutationKey, predicate: () => exclusive };
  const isBlocked = useIsMutating(blockingMutations) > 0;

  const mutation = useMutation<Data, Error, Variables>({
    onError: (error) => showToast({ message: failureMessage(t, t('common.saveFailed'), error) }),
    ...options,
    onSettled: async (...outcome) => {
      await options.onSettled?.(...outcome);
      if (invalidates) await client.invalidateQueries({ queryKey: invalidates });
    },
  });

  const mutate = useLatestCallback<typeof mutation.mutate>((...args) => {
    // A second tap can come before the next render, so `isBlocked` would be too late here.
    if (client.isMutating(blockingMutations) === 0) mutation.mutate(...args);
  });

  return { ...mutation, mutate, isPending: mutation.isPending || isBlocked };
}
