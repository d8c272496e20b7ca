import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';

export function StartFailedScreen({ onRetry }: { onRetry: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <Column grow background="background">
      <EmptyState
        icon="alert-circle-outline"
        title={t('failure.startTitle')}
        hint={t('failure.startHint')}
      >
        <Button label={t('common.retry')} onPress={onRetry} />
      </EmptyState>
    </Column>
  );
}
