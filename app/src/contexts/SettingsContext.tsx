import {
  type ComponentType,
  createContext,
  type PropsWithChildren,
  type ReactElement,
  useEffect,
  useState,
} from 'react';
import { createStore, type StoreApi, useStore } from 'zustand';

import { useServices } from './ServicesContext';
import { useRequiredContext } from './useRequiredContext';
import { parseSavedSettings, toSavedSettings } from '../rules/savedSettings';
import { readSettings } from '../rules/settings';
import type { WindLimits } from '../rules/windLimits';
import type { Preferences, Settings } from '../types/settings';

const STORAGE_KEY = 'settings';

const SettingsContext = createContext<StoreApi<Settings> | null>(null);

export interface LostLimitsProps {
  /** The limits apply at once. The promise tells whether they reached the phone's storage. */
  onSave: (limits: WindLimits) => Promise<void>;
  onRetry: () => void;
}

/** Renders its children only once the wind limits are read or entered again, so that no gust is judged by a wrong limit. */
export function SettingsProvider({
  LostLimits,
  children,
}: PropsWithChildren<{ LostLimits: ComponentType<LostLimitsProps> }>): ReactElement {
  const { preferences, logger } = useServices();
  const [store] = useState(() => createStore(() => readSettings()));
  const [limits, setLimits] = useState<'reading' | 'known' | 'lost'>('reading');

  useEffect(() => {
    if (limits !== 'reading') return;

    preferences
      .getItem(STORAGE_KEY)
      .then(parseSavedSettings)
      .then(({ settings, areLimitsLost }) => {
        store.setState(settings);
        setLimits(areLimitsLost ? 'lost' : 'known');
      })
      .catch((error: unknown) => {
        logger.error('readSettings', error);
        setLimits('lost');
      });
  }, [limits, store, preferences, logger]);

  function save(entered: WindLimits): Promise<void> {
    const saving = writeSettings(store, preferences, entered);
    setLimits('known');

    return saving;
  }

  return (
    <SettingsContext value={store}>
      {limits === 'known' && children}
      {limits === 'lost' && <LostLimits onSave={save} onRetry={() => setLimits('reading')} />}
    </SettingsContext>
  );
}

export function useSettings(): Settings {
  return useStore(useRequiredContext(SettingsContext));
}

/** The change shows at once. The promise tells whether it reached the phone's storage. */
export function useWriteSettings(): (change: Partial<Settings>) => Promise<void> {
  const store = useRequiredContext(SettingsContext);
  const { preferences } = useServices();

  return (change) => writeSettings(store, preferences, change);
}

function writeSettings(
  store: StoreApi<Settings>,
  preferences: Preferences,
  change: Partial<Settings>,
): Promise<void> {
  store.setState(change);

  return preferences.setItem(STORAGE_KEY, toSavedSettings(store.getState()));
}
