import { useIsFocused } from '@react-navigation/native';
import type { PropsWithChildren, ReactElement } from 'react';

import { ToastBar } from './ToastBar';
import { Column } from '../../components/Layout';
import { ScreenErrorBoundary } from '../Failure/ScreenErrorBoundary';

/** Each screen draws the toast itself, because a native sheet would cover one drawn at the root. */
export function ScreenFrame({ children }: PropsWithChildren): ReactElement {
  const isFocused = useIsFocused();

  return (
    <Column grow>
      <ScreenErrorBoundary>{children}</ScreenErrorBoundary>
      {isFocused && <ToastBar />}
    </Column>
  );
}
