import { useNavigation } from '@react-navigation/native';
import { useQuery, useQueryClient } from '@tanstack/react-query';
import { useEffect } from 'react';

import { useServices } from '../../contexts/ServicesContext';
import { entitlementAt, mayUse } from '../../rules/access';
import type { Entitlement, PaidFeature } from '../../types/billing';
import { useNow } from '../common/useNow';
import { queryKeys } from '../query/queryKeys';

const DEFAULT_ENTITLEMENT: Entitlement = { status: 'none', trialEndsAt: null };

export function useEntitlement(): Entitlement {
  const { billing } = useServices();
  const { data } = useQuery({
    queryKey: queryKeys.entitlement,
    queryFn: () => billing.getEntitlement(),
    refetchOnWindowFocus: 'always',
  });

  return entitlementAt(data ?? DEFAULT_ENTITLEMENT, useNow());
}

/** Loads the entitlement before a screen needs it, and follows the store's changes. */
export function useWatchEntitlement(): void {
  const { billing } = useServices();
  const client = useQueryClient();
  useEntitlement();

  useEffect(
    () =>
      billing.onChange(() => void client.invalidateQueries({ queryKey: queryKeys.entitlement })),
    [billing, client],
  );
}

interface Access {
  isAllowed: boolean;
  showPaywall: () => void;
}

export function useAccess(feature: PaidFeature): Access {
  const navigation = useNavigation();
  const { status } = useEntitlement();

  return {
    isAllowed: mayUse(feature, status),
    showPaywall: () => navigation.navigate('Paywall', { feature }),
  };
}
