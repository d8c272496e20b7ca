import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Column } from '../../components/Layout';
import { LocaleProvider } from '../../i18n/LocaleProvider';
import { firstSupportedLanguage } from '../../rules/language';

interface Props {
  onRetry: () => void;
}

/** It needs neither services nor settings, since those are what may have failed. */
export function StartFailedScreen({ onRetry }: Props): ReactElement {
  const { locale } = new Intl.DateTimeFormat().resolvedOptions();

  return (
    <LocaleProvider language={firstSupportedLanguage(locale.split('-'))} units="metric">
      <Message onRetry={onRetry} />
    </LocaleProvider>
  );
}

function Message({ onRetry }: Props): ReactElement {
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
