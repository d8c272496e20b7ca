import { loadAsync } from 'expo-font';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect, useState } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { App } from './App';
import { CloseWorkContext } from './contexts/CloseWorkContext';
import { QueryProvider } from './contexts/QueryProvider';
import { WorkFailedScreen } from './screens/Failure/WorkFailedScreen';
import { openDatabases } from './storage/openDatabases';
import { fontFiles } from './theme/typography';
import type { BaseServices, Services } from './types/services';

interface Props {
  services: BaseServices;
  onSettled?: () => void;
}

type Start =
  | { state: 'opening' }
  | { state: 'open'; services: Services; closeWork: () => Promise<void> }
  | { state: 'failed'; error?: unknown };

export function Launcher({ services, onSettled }: Props): ReactElement | null {
  const [start, setStart] = useState<Start>({ state: 'opening' });
  const [opensRestore, setOpensRestore] = useState(false);

  useEffect(() => {
    if (start.state !== 'opening') return;

    // If the fonts fail to load, the app uses the system's font.
    void loadAsync(fontFiles)
      .catch((error: unknown) => services.logger.error('loadFonts', error))
      .then(() => openDatabases(services.databaseFiles))
      .then(({ closeWork, ...databases }) =>
        setStart({ state: 'open', services: { ...services, ...databases }, closeWork }),
      )
      .catch((error: unknown) => {
        services.logger.error('openDatabases', error);
        setStart({ state: 'failed', error });
      })
      .finally(onSettled);
  }, [start, services, onSettled]);

  if (start.state === 'opening') return null;
  if (start.state === 'open') {
    const closeWork = () =>
      void start
        .closeWork()
        .catch((error: unknown) => services.logger.error('closeWork', error))
        .then(() => setStart({ state: 'failed' }));

    return (
      <CloseWorkContext value={closeWork}>
        <App services={start.services} opensRestore={opensRestore} />
      </CloseWorkContext>
    );
  }

  return (
    <SafeAreaProvider>
      <StatusBar style="auto" />
      <QueryProvider services={services}>
        <WorkFailedScreen
          services={services}
          error={start.error}
          onRetry={() => setStart({ state: 'opening' })}
          onSetAside={() => {
            setOpensRestore(true);
            setStart({ state: 'opening' });
          }}
        />
      </QueryProvider>
    </SafeAreaProvider>
  );
}
