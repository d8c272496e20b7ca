import {
  type QueryKey,
  useMutation,
  type UseMutationResult,
  useQueryClient,
} from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useShowToast } from '../contexts/ToastContext';
import { failureMessage } from '../i18n/failureMessage';

export type Save<Input = void, Result = void> = UseMutationResult<Result, Error, Input>;

interface SaveOptions<Input, Result> {
  write: (input: Input) => Promise<Result>;
  /** The queries that show what is written. */
  refreshes: QueryKey;
  onSaved?: (result: Result, input: Input) => void;
}

/** A write to the phone. It never fails silently. */
export function useSave<Input = void, Result = void>({
  write,
  refreshes,
  onSaved,
}: SaveOptions<Input, Result>): Save<Input, Result> {
  const { t } = useTranslation();
  const client = useQueryClient();
  const showToast = useShowToast();

  return useMutation({
    mutationFn: write,
    onSuccess: onSaved,
    onError: (error) => showToast({ message: failureMessage(t, t('common.saveFailed'), error) }),
    onSettled: () => client.invalidateQueries({ queryKey: refreshes }),
  });
}
