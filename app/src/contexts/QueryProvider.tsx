import {
  focusManager,
  MutationCache,
  onlineManager,
  QueryCache,
  QueryClient,
  QueryClientProvider,
  type QueryKey,
} from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { isDamage } from '../rules/damage';
import type { Logger } from '../types/logger';
import type { BaseServices } from '../types/services';

export const DAMAGE_DETECTED_KEY = ['hasMetDamage'];

export function QueryProvider({
  services: { watchConnection, logger },
  children,
}: PropsWithChildren<{ services: BaseServices }>): ReactElement {
  const [client] = useState(() => createQueryClient(logger));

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

function createQueryClient(logger: Logger): QueryClient {
  function onError(error: Error, key: QueryKey = []): void {
    // An AbortError only means that the user cancelled.
    if (error.name !== 'AbortError') logger.error(nameOf(key), error);
    if (isDamage(error)) client.setQueryData(DAMAGE_DETECTED_KEY, true);
  }

  const client = new QueryClient({
    queryCache: new QueryCache({ onError: (error, query) => onError(error, query.queryKey) }),
    mutationCache: new MutationCache({
      onError: (error, _variables, _result, { options }) => onError(error, options.mutationKey),
    }),
    defaultOptions: {
      queries: {
        // By default React Query pauses every query while offline, even one that only reads SQLite.
        networkMode: 'always',
        refetchOnReconnect: true,
        // The API client retries by itself, and SQLite needs no retries.
        retry: false,
        // Data on the phone changes only through the app's own writes, and those invalidate it.
        staleTime: Infinity,
      },
      mutations: { networkMode: 'always' },
    },
  });
  client.setQueryDefaults(DAMAGE_DETECTED_KEY, { gcTime: Infinity });

  return client;
}

/** Returns a key's group and name without its arguments, which can be search terms or positions. */
function nameOf(key: QueryKey): string {
  const hasGroup = key[0] === 'directory' || key[0] === 'jobs';

  return key.slice(0, hasGroup ? 2 : 1).join('.');
}
