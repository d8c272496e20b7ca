import { useTranslation } from 'react-i18next';

import { useServices } from '../../contexts/ServicesContext';

interface ConfirmOptions {
  title: string;
  /** The default message says that the action cannot be undone. */
  message?: string;
  action: 'delete' | 'discard' | 'clearAndChange' | 'saveAnyway' | 'shareAnyway';
}

/** Asks before something is destroyed, or saved or shared in spite of a doubt. */
export function useConfirm(): (options: ConfirmOptions, onConfirm: () => void) => void {
  const { t } = useTranslation();
  const { dialogs } = useServices();

  return ({ title, message = t('common.cannotBeUndone'), action }, onConfirm) => {
    void dialogs
      .confirm({
        title,
        message,
        confirmLabel: t(`common.${action}`),
        cancelLabel: t('common.cancel'),
      })
      .then((isConfirmed) => isConfirmed && onConfirm());
  };
}
