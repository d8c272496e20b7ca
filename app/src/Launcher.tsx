import { loadAsync } from 'expo-font';
import { type ReactElement, useEffect, useState } from 'react';

import { App } from './App';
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
  if (outcome === 'failed') return <StartFailedScreen onRetry={() => setOutcome('opening')} />;

  return <App services={outcome} />;
}
