import { type ReactElement, type ReactNode, useState } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { Row } from './Layout';
import { useColors } from '../theme/colors';
import { radius, size } from '../theme/metrics';
import { textStyles } from '../theme/typography';

const BORDER = 1.5;

export interface InputProps extends TextInputProps {
  variant?: 'body' | 'figure';
  invalid?: boolean;
  before?: ReactNode;
  after?: ReactNode;
}

export function Input({
  variant = 'body',
  invalid,
  before,
  after,
  onBlur,
  ...props
}: InputProps): ReactElement {
  const colors = useColors();
  const [hasFocus, setHasFocus] = useState(false);
  const { fontFamily, fontSize } = textStyles[variant];
  const validBorder = hasFocus ? colors.primary : colors.outline;

  return (
    <Row
      background="surface"
      gap="s"
      paddingX="l"
      style={[styles.frame, { borderColor: invalid ? colors.stop : validBorder }]}
    >
      {before}
      <TextInput
        placeholderTextColor={colors.textMuted}
        maxFontSizeMultiplier={1.6}
        style={[styles.text, { fontFamily, fontSize, color: colors.text }]}
        onFocus={() => setHasFocus(true)}
        onBlur={(event) => {
          setHasFocus(false);
          onBlur?.(event);
        }}
        {...props}
      />
      {after}
    </Row>
  );
}

const styles = StyleSheet.create({
  frame: { borderWidth: BORDER, borderRadius: radius.control },
  text: { flex: 1, minWidth: 0, minHeight: size.control - 2 * BORDER, paddingHorizontal: 0 },
});
