import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Call112 } from '../../components/Call112';
import { Column } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { LocaleProvider } from '../../i18n/LocaleProvider';
import { firstSupportedLanguage } from '../../rules/language';
import type { BaseServices } from '../../types/services';

interface Props {
  services: BaseServices;
}

/**
 * Wraps a screen that replaces the whole app after a failure. It works without the settings and the
 * databases, and it offers a button that calls 112.
 */
export function FailureFrame({ services, children }: PropsWithChildren<Props>): ReactElement {
  return (
    <LocaleProvider language={firstSupportedLanguage(services.phoneLanguages())} units="metric">
      <Screen>
        <EmergencyCall services={services} />
        {children}
      </Screen>
    </LocaleProvider>
  );
}

function EmergencyCall({ services: { links, dialogs, logger } }: Props): ReactElement {
  const { t } = useTranslation();

  function dial(number: string): void {
    links.dial(number).catch((error: unknown) => {
      logger.error('openLink', error);
      dialogs.alert({ title: t('emergency.title'), message: t('common.noCall', { number }) });
    });
  }

  return (
    <Column paddingX="l" paddingY="s">
      <Call112 onDial={dial} />
    </Column>
  );
}
