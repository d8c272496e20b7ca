import { useRoute } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TextButton } from '../../components/TextButton';
import { useShowToast, useToast } from '../../contexts/ToastContext';
import { useColors } from '../../theme/colors';
import { radius, size, space } from '../../theme/metrics';

/** This offset puts the toast above a screen's main button. */
const BOTTOM_OFFSET = 92;
/** On a tab, the main button floats above the tab bar. */
const TABS_BOTTOM_OFFSET = BOTTOM_OFFSET + size.control;

export function ToastBar(): ReactElement | null {
  const colors = useColors();
  const toast = useToast();
  const showToast = useShowToast();
  const offset = useRoute().name === 'Tabs' ? TABS_BOTTOM_OFFSET : BOTTOM_OFFSET;
  const bottom = useSafeAreaInsets().bottom + offset;
  if (toast === null) return null;

  const { message, action } = toast;
  return (
    <KeyboardStickyView offset={{ opened: bottom - space.s }} style={[styles.place, { bottom }]}>
      <Row
        role="alert"
        background="panelRaised"
        gap="l"
        paddingX="l"
        paddingY="xs"
        style={[styles.bar, { borderColor: colors.panelAccent }]}
      >
        <Text variant="caption" weight="medium" color="onPanel" grow style={styles.message}>
          {message}
        </Text>
        {action && (
          <TextButton
            label={action.label}
            color="panelAccent"
            onPress={() => {
              showToast(null);
              action.onPress();
            }}
          />
        )}
      </Row>
    </KeyboardStickyView>
  );
}

const styles = StyleSheet.create({
  place: { position: 'absolute', left: space.l, right: space.l },
  bar: { minHeight: size.control, borderWidth: 2, borderRadius: radius.control },
  message: { paddingVertical: space.s },
});
