import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Notice } from './Notice';

export function NotSaved({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Notice
      tone="caution"
      title={t('common.saveFailed')}
      action={{ label: t('common.retry'), onPress: onRetry }}
    />
  );
}
