import { useTranslation } from 'react-i18next';

import { useConfirm } from '../common/useConfirm';

export function useConfirmDeleteSignature(): (onConfirmed: () => void) => void {
  const { t } = useTranslation();
  const confirm = useConfirm();

  return (onConfirmed) =>
    confirm({ title: t('signature.deleteTitle'), action: 'delete' }, onConfirmed);
}
