import {
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { useErrorBoundary } from 'react-error-boundary';
import { createStore, useStore } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

import { useServices } from './ServicesContext';
import { useProvided } from './useProvided';
import { readSettings, SETTINGS_VERSION } from '../rules/settings';
import type { Preferences, Settings } from '../types/settings';

const SettingsContext = createContext<ReturnType<typeof createSettingsStore> | null>(null);

/** Shows nothing until the settings are read, so that no gust is judged by the wrong limit. */
export function SettingsProvider({ children }: PropsWithChildren): ReactElement {
  const { preferences } = useServices();
  const [store] = useState(() => createSettingsStore(preferences));
  const [isRead, setIsRead] = useState(false);
  const { showBoundary } = useErrorBoundary();

  useEffect(() => {
    // zustand resolves this promise even when the read fails.
    void Promise.resolve(store.persist.rehydrate()).then(() => {
      if (store.persist.hasHydrated()) setIsRead(true);
      else showBoundary(new Error('The settings could not be read.'));
    });
  }, [store, showBoundary]);

  return <SettingsContext value={store}>{isRead && children}</SettingsContext>;
}

export function useSettings(): Settings {
  return useStore(useProvided(SettingsContext));
}

/** The change shows at once. The promise tells whether it reached the phone's storage. */
export function useWriteSettings(): (change: Partial<Settings>) => Promise<unknown> {
  const store = useProvided(SettingsContext);

  return (change) => Promise.resolve(store.setState(change));
}

function createSettingsStore(preferences: Preferences) {
  return createStore(
    persist(() => readSettings(), {
      name: 'settings',
      storage: createJSONStorage(() => preferences),
      version: SETTINGS_VERSION,
      migrate: (saved) => readSettings(saved),
      merge: (saved) => readSettings(saved),
      skipHydration: true,
    }),
  );
}
