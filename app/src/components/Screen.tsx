import type { PropsWithChildren, ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { useColors } from '../theme/colors';
import { space } from '../theme/metrics';
import { Column, Divider } from './Layout';

/** SafeAreaView measures for itself, so an iOS sheet gets no room for a status bar that it lacks. */
export function Screen({ children }: PropsWithChildren): ReactElement {
  const { background } = useColors();

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={{ flex: 1, backgroundColor: background }}>
      {children}
    </SafeAreaView>
  );
}

export function ScrollBody({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();

  return (
    <ScrollView keyboardShouldPersistTaps="handled">
      <Column gap="m" paddingX="l" style={{ paddingBottom: bottom + space.l }}>
        {children}
      </Column>
    </ScrollView>
  );
}

/** Holds a screen's main action within reach of the thumb. */
export function Dock({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();

  return (
    <Column background="surface" style={{ paddingBottom: bottom }}>
      <Divider />
      <Column gap="s" paddingX="l" paddingY="m">
        {children}
      </Column>
    </Column>
  );
}
