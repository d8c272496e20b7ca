import { StatusBar } from 'expo-status-bar';
import type { ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardProvider } from 'react-native-keyboard-controller';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { TapFilterProvider } from './components/TapFilter';
import { FiltersProvider } from './contexts/FiltersContext';
import { JobFilterProvider } from './contexts/JobFilterContext';
import { QueryProvider } from './contexts/QueryProvider';
import { ServicesContext } from './contexts/ServicesContext';
import { SettingsProvider, useSettings } from './contexts/SettingsContext';
import { ToastProvider } from './contexts/ToastContext';
import { TorqueProvider } from './contexts/TorqueContext';
import { useLanguage } from './hooks/settings/useLanguage';
import { LocaleProvider } from './i18n/LocaleProvider';
import { Navigation } from './Navigation';
import { LostLimitsScreen } from './screens/Failure/LostLimitsScreen';
import { StartFailedScreen } from './screens/Failure/StartFailedScreen';
import type { Services } from './types/services';

interface Props {
  services: Services;
  opensRestore?: boolean;
}

export function App({ services, opensRestore = false }: Props): ReactElement {
  return (
    <GestureHandlerRootView>
      <SafeAreaProvider>
        <StatusBar style="auto" />
        <ErrorBoundary
          onError={(error) => services.logger.error('renderApp', error)}
          fallbackRender={({ error, resetErrorBoundary }) => (
            <StartFailedScreen services={services} error={error} onRetry={resetErrorBoundary} />
          )}
        >
          <ServicesContext value={services}>
            <QueryProvider services={services}>
              <ToastProvider>
                <SettingsProvider LostLimits={LostLimitsScreen}>
                  <FiltersProvider>
                    <JobFilterProvider>
                      <TorqueProvider>
                        <KeyboardProvider>
                          <TapFilterProvider>
                            <Screens opensRestore={opensRestore} />
                          </TapFilterProvider>
                        </KeyboardProvider>
                      </TorqueProvider>
                    </JobFilterProvider>
                  </FiltersProvider>
                </SettingsProvider>
              </ToastProvider>
            </QueryProvider>
          </ServicesContext>
        </ErrorBoundary>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function Screens({ opensRestore }: { opensRestore: boolean }): ReactElement {
  const language = useLanguage();
  const { units } = useSettings();

  return (
    <LocaleProvider language={language} units={units}>
      <Navigation opensRestore={opensRestore} />
    </LocaleProvider>
  );
}
