import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';
import { isStorageFull } from '../rules/storageFull';

interface Props {
  error: Error;
  onRetry: () => void;
}

export function SaveErrorNotice({ error, onRetry }: Props): ReactElement {
  const { t } = useTranslation();

  return (
    <Notice
      tone="caution"
      title={t('common.saveFailed')}
      detail={isStorageFull(error) ? t('common.storageFull') : undefined}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
