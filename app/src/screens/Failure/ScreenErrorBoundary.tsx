import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { CrashScreen } from './CrashScreen';
import { useLogError } from '../../hooks/common/useErrorLog';

export function ScreenErrorBoundary({ children }: PropsWithChildren): ReactElement {
  const logError = useLogError('renderScreen');

  return (
    <ErrorBoundary FallbackComponent={CrashScreen} onError={logError}>
      {children}
    </ErrorBoundary>
  );
}
