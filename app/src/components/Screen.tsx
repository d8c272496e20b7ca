import type { PropsWithChildren, ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Column } from './Layout';
import { useColors, type ColorName } from '../theme/colors';
import { space } from '../theme/metrics';

/**
 * `KEYBOARD_BOTTOM_OFFSET` keeps a field, its value in mph and its error clear of the dock above
 * the keyboard.
 */
const KEYBOARD_BOTTOM_OFFSET = 180;

/** SafeAreaView measures its own insets, so an iOS sheet gets no padding for the status bar. */
export function Screen({
  background = 'background',
  children,
}: PropsWithChildren<{ background?: ColorName }>): ReactElement {
  const colors = useColors();

  return (
    <SafeAreaView
      edges={['top', 'left', 'right']}
      style={{ flex: 1, backgroundColor: colors[background] }}
    >
      {children}
    </SafeAreaView>
  );
}

export function ScrollBody({ children }: PropsWithChildren): ReactElement {
  const { bottom } = useSafeAreaInsets();

  return (
    <KeyboardAwareScrollView
      bottomOffset={KEYBOARD_BOTTOM_OFFSET}
      keyboardShouldPersistTaps="handled"
    >
      <Column gap="m" paddingX="l" style={{ paddingBottom: bottom + space.l }}>
        {children}
      </Column>
    </KeyboardAwareScrollView>
  );
}
