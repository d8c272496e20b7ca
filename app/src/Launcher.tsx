import { loadAsync } from 'expo-font';
import { type ReactElement, useEffect, useState } from 'react';

import { App } from './App';
import { LocaleProvider } from './i18n/LocaleProvider';
import { firstSupportedLanguage } from './rules/language';
import { StartFailedScreen } from './screens/Failure/StartFailedScreen';
import { fontFiles } from './theme/typography';
import type { Services } from './types/services';

interface Props {
  openServices: () => Promise<Services>;
  onSettled?: () => void;
}

export function Launcher({ openServices, onSettled }: Props): ReactElement | null {
  const [outcome, setOutcome] = useState<Services | 'opening' | 'failed'>('opening');

  useEffect(() => {
    if (outcome !== 'opening') return;

    Promise.all([openServices(), loadAsync(fontFiles)])
      .then(([services]) => setOutcome(services))
      .catch((error: unknown) => {
        console.error(error);
        setOutcome('failed');
      })
      .finally(onSettled);
  }, [outcome, openServices, onSettled]);

  if (outcome === 'opening') return null;
  if (outcome !== 'failed') return <App services={outcome} />;

  const { locale } = new Intl.DateTimeFormat().resolvedOptions();
  return (
    <LocaleProvider language={firstSupportedLanguage(locale.split('-'))} units="metric">
      <StartFailedScreen onRetry={() => setOutcome('opening')} />
    </LocaleProvider>
  );
}
