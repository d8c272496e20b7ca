import { useTranslation } from 'react-i18next';

import { useServices } from '../contexts/ServicesContext';

interface Question {
  title: string;
  /** Without one, it says that this cannot be undone. */
  message?: string;
  action: 'delete' | 'discard' | 'clearAndChange' | 'saveAnyway';
}

/** Asks before something is destroyed, or saved in spite of a doubt. */
export function useConfirm(): (question: Question, onConfirm: () => void) => void {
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
