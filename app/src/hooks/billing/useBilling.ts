import { useQuery, useQueryClient, type UseQueryResult } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import type { Entitlement, Offer } from '../../types/billing';
import { queryKeys } from '../query/queryKeys';
import { type Mutation, useAppMutation } from '../query/useAppMutation';

type StoreAction = 'startTrial' | 'purchase' | 'restore';

export function useOffer(): UseQueryResult<Offer | null> {
  const { billing } = useServices();

  return useQuery({ queryKey: queryKeys.offer, queryFn: () => billing.getOffer(), staleTime: 0 });
}

/** Starts the trial, buys or restores, and tells the user how it went. */
export function useStoreAction(): Mutation<StoreAction, Entitlement> {
  const { t } = useTranslation();
  const { billing } = useServices();
  const client = useQueryClient();
  const showToast = useShowToast();

  return useAppMutation({
    mutationKey: ['storeAction'],
    mutationFn: (action) => billing[action](),
    onSuccess: (entitlement, action) => {
      client.setQueryData(queryKeys.entitlement, entitlement);
      if (action !== 'restore') return;

      showToast({
        message: t(
          entitlement.status === 'active' ? 'billing.restored' : 'billing.nothingToRestore',
        ),
      });
    },
    onError: (_error, action) => showToast({ message: t(`billing.failed.${action}`) }),
  });
}
