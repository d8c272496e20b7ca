import { useTranslation } from 'react-i18next';

import { useWriteSettings } from '../../contexts/SettingsContext';
import { useShowToast } from '../../contexts/ToastContext';
import { failureMessage } from '../../i18n/failureMessage';
import type { Settings } from '../../types/settings';
import { useLogError } from '../common/useErrorLog';

export function useChangeSettings(): (change: Partial<Settings>) => void {
  const { t } = useTranslation();
  const writeSettings = useWriteSettings();
  const showToast = useShowToast();
  const logError = useLogError('saveSettings');

  return (change) => {
    writeSettings(change).catch((error: unknown) => {
      logError(error);
      showToast({ message: failureMessage(t, t('common.saveFailed'), error) });
    });
  };
}
