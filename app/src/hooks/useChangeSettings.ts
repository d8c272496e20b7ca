import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';
import { useSettings, useWriteSettings } from '../contexts/SettingsContext';
import { useShowToast } from '../contexts/ToastContext';
import { differingSettings } from '../rules/settings';
import type { Settings } from '../types/settings';

export function useChangeSettings(): (change: Partial<Settings>) => void {
  const { now } = useServices();
  const settings = useSettings();
  const saveSettings = useSaveSettings();

  return (change) => {
    const changed = differingSettings(settings, { ...settings, ...change });
    const times = Object.fromEntries(changed.map((name) => [name, now().toISOString()]));

    saveSettings({ ...change, changedAt: { ...settings.changedAt, ...times } });
  };
}

/** Saves them as they are, without noting a time of change. */
export function useSaveSettings(): (settings: Partial<Settings>) => void {
  const { t } = useTranslation();
  const writeSettings = useWriteSettings();
  const showToast = useShowToast();

  return (settings) => {
    writeSettings(settings).catch(() => showToast({ message: t('common.saveFailed') }));
  };
}
