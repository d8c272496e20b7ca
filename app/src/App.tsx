import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { TapFilterProvider } from './components/TapFilter';
import { FiltersProvider } from './contexts/FiltersContext';
import { QueryProvider } from './contexts/QueryProvider';
import { ServicesContext } from './contexts/ServicesContext';
import { SettingsProvider, useSettings } from './contexts/SettingsContext';
import { ToastProvider } from './contexts/ToastContext';
import { TorqueProvider } from './contexts/TorqueContext';
import { useDirectorySync } from './hooks/useDirectorySync';
import { useLanguage } from './hooks/useLanguage';
import { LocaleProvider } from './i18n/LocaleProvider';
import { Navigation } from './Navigation';
import { StartFailedScreen } from './screens/Failure/StartFailedScreen';
import { FirstLaunchScreen } from './screens/FirstLaunch/FirstLaunchScreen';
import type { Services } from './types/services';

export function App({ services }: { services: Services }): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <ErrorBoundary
          fallbackRender={({ resetErrorBoundary }) => (
            <StartFailedScreen onRetry={resetErrorBoundary} />
          )}
        >
          <ServicesContext value={services}>
            <QueryProvider>
              <SettingsProvider>
                <FiltersProvider>
                  <TorqueProvider>
                    <ToastProvider>
                      <KeyboardProvider>
                        <TapFilterProvider>
                          <Screens />
                        </TapFilterProvider>
                      </KeyboardProvider>
                    </ToastProvider>
                  </TorqueProvider>
                </FiltersProvider>
              </SettingsProvider>
            </QueryProvider>
          </ServicesContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Screens(): ReactElement | null {
  const language = useLanguage();
  const { units } = useSettings();
  const sync = useDirectorySync();
  if (sync.isReadingState) return null;

  return (
    <LocaleProvider language={language} units={units}>
      {sync.state?.usable ? <Navigation /> : <FirstLaunchScreen sync={sync} />}
    </LocaleProvider>
  );
}
