import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';

/** Asks before changes are discarded by the screen's own button, Android's back button or the swipe on iOS. */
export function useConfirmLeave(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();

  usePreventRemove(hasUnsavedChanges, ({ data }) =>
    confirm(
      {
        title: t('common.discardChanges'),
        message: t('common.changesNotSaved'),
        action: 'discard',
      },
      () => navigation.dispatch(data.action),
    ),
  );
}
