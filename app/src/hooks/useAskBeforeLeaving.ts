import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { useConfirm } from './useConfirm';

/** Covers every way out of a screen: its own button, Android's back button and the swipe on iOS. */
export function useAskBeforeLeaving(hasUnsavedChanges: boolean): void {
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
