import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';
import { useShowToast } from '../../contexts/ToastContext';
import { failureMessage } from '../../i18n/failureMessage';
import { mutationKeys } from '../query/queryKeys';
import { type Mutation, useAppMutation } from '../query/useAppMutation';

/** Returns a handler for errors that pass through no query or mutation, which log their own. */
export function useLogError(source: string): (error: unknown) => void {
  const { logger } = useServices();

  return (error) => logger.error(source, error);
}

export function useShareErrorLog(appVersion: string): Mutation {
  const { t } = useTranslation();
  const { logger, files, sharing } = useServices();
  const showToast = useShowToast();

  async function share(): Promise<void> {
    const log = await logger.read();
    if (log === '') {
      showToast({ message: t('errorLog.empty') });
      return;
    }

    const file = await files.startExport(`Turmlog_${appVersion}_log.txt`);
    await file.append(new TextEncoder().encode(log));
    await sharing.share(await file.close(), 'text');
  }

  return useAppMutation({
    mutationKey: mutationKeys.exportFile,
    exclusive: true,
    mutationFn: share,
    onError: (error) => showToast({ message: failureMessage(t, t('common.shareFailed'), error) }),
  });
}
