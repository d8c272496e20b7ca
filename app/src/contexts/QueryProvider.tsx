import {
  focusManager,
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { isDamage } from '../rules/damage';
import type { Services } from '../types/services';

export const HAS_MET_DAMAGE_KEY = ['hasMetDamage'];

export function QueryProvider({
  watchConnection,
  children,
}: PropsWithChildren<Pick<Services, 'watchConnection'>>): ReactElement {
  const [client] = useState(createQueryClient);

  useEffect(
    () => watchConnection((isOnline) => onlineManager.setOnline(isOnline)),
    [watchConnection],
  );

  useEffect(() => {
    const subscription = AppState.addEventListener('change', (state) =>
      focusManager.setFocused(state === 'active'),
    );
    return () => subscription.remove();
  }, []);

  return <QueryClientProvider client={client}>{children}</QueryClientProvider>;
}

function createQueryClient(): QueryClient {
  function noteDamage(error: Error): void {
    if (isDamage(error)) client.setQueryData(HAS_MET_DAMAGE_KEY, true);
  }

  const client = new QueryClient({
    queryCache: new QueryCache({ onError: noteDamage }),
    mutationCache: new MutationCache({ onError: noteDamage }),
    defaultOptions: {
      queries: {
        // By default everything pauses while offline, also what only reads SQLite.
        networkMode: 'always',
        refetchOnReconnect: true,
        // The API client retries, and SQLite has no need to.
        retry: false,
        // What is on the phone changes only by our own writes, and those invalidate it.
        staleTime: Infinity,
      },
      mutations: { networkMode: 'always' },
    },
  });
  client.setQueryDefaults(HAS_MET_DAMAGE_KEY, { gcTime: Infinity });

  return client;
}
