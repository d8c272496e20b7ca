import {
  focusManager,
  onlineManager,
  QueryClient,
  QueryClientProvider,
} from '@tanstack/react-query';
import { type PropsWithChildren, type ReactElement, useEffect, useState } from 'react';
import { AppState } from 'react-native';

import type { Services } from '../types/services';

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
  return new QueryClient({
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
}
