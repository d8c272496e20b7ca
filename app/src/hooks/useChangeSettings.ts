import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';
import { useSettings, useWriteSettings } from '../contexts/SettingsContext';
import { useShowToast } from '../contexts/ToastContext';
import type { Settings } from '../types/settings';

/** Notes when each setting was changed, unless the change brings its own times. */
export function useChangeSettings(): (change: Partial<Settings>) => void {
  const { t } = useTranslation();
  const writeSettings = useWriteSettings();
  const { now } = useServices();
  const { changedAt } = useSettings();
  const showToast = useShowToast();

  return (change) => {
    const times = Object.fromEntries(
      Object.keys(change).map((name) => [name, now().toISOString()]),
    );

    writeSettings({ changedAt: { ...changedAt, ...times }, ...change }).catch(() =>
      showToast({ message: t('common.saveFailed') }),
    );
  };
}
