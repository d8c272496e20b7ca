import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import { KeyboardStickyView, useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Button } from './Button';
import { Column, Divider } from './Layout';

interface Props extends PropsWithChildren {
  /**
   * If this is set, the dock shows Done instead of its children while the keyboard is open, because
   * iOS has no such key for multiline or number fields.
   */
  showsDoneWhileTyping?: boolean;
}

/** The dock keeps a screen's main action at the bottom, within reach of the thumb. */
export function Dock({ showsDoneWhileTyping = false, children }: Props): ReactElement {
  const { t } = useTranslation();
  const isTyping = useKeyboardState(({ isVisible }) => isVisible);
  const { bottom } = useSafeAreaInsets();

  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <Column background="surface" style={{ paddingBottom: bottom }}>
        <Divider />
        <Column gap="s" paddingX="l" paddingY="m">
          {showsDoneWhileTyping && isTyping ? (
            <Button variant="soft" label={t('common.done')} onPress={() => Keyboard.dismiss()} />
          ) : (
            children
          )}
        </Column>
      </Column>
    </KeyboardStickyView>
  );
}
