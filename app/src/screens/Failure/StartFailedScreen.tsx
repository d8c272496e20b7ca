import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { FailureFrame } from './FailureFrame';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { failureMessage } from '../../i18n/failureMessage';
import type { BaseServices } from '../../types/services';

export interface StartFailure {
  services: BaseServices;
  error: unknown;
  onRetry: () => void;
}

export function StartFailedScreen(props: StartFailure): ReactElement {
  return (
    <FailureFrame services={props.services}>
      <Message {...props} />
    </FailureFrame>
  );
}

function Message({ error, onRetry }: StartFailure): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      icon="alert-circle-outline"
      title={t('failure.startTitle')}
      hint={failureMessage(t, t('damage.nothingDeleted'), error)}
    >
      <Button label={t('common.retry')} onPress={onRetry} />
    </EmptyState>
  );
}
