import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import type { FallbackProps } from 'react-error-boundary';
import { useTranslation } from 'react-i18next';

import { BackHeader } from '../../components/BackHeader';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Screen } from '../../components/Screen';

export function CrashScreen({ resetErrorBoundary }: FallbackProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();

  return (
    <Screen>
      {navigation.canGoBack() && <BackHeader onBack={() => navigation.goBack()} />}
      <EmptyState
        icon="alert-circle-outline"
        title={t('failure.crashTitle')}
        hint={t('failure.crashHint')}
      >
        <Button label={t('common.retry')} onPress={resetErrorBoundary} />
      </EmptyState>
    </Screen>
  );
}
