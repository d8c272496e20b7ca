import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';
import { ErrorBoundary } from 'react-error-boundary';

import { ToastBar } from './ToastBar';
import { Column } from '../../components/Layout';
import { CrashScreen } from '../Failure/CrashScreen';

/** Each screen draws the toast itself, because a native sheet would cover one drawn at the root. */
export function ScreenFrame({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();

  return (
    <Column grow>
      <ErrorBoundary FallbackComponent={CrashScreen}>{children}</ErrorBoundary>
      {isFocused && <ToastBar />}
    </Column>
  );
}
