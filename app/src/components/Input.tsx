import { useState, type ReactElement, type ReactNode, type Ref } from 'react';
import { StyleSheet, TextInput, type TextInputInstance, type TextInputProps } from 'react-native';

import { Row } from './Layout';
import { useColors } from '../theme/colors';
import { radius, size, space } from '../theme/metrics';
import { textStyles } from '../theme/typography';

const BORDER = 1.5;

export interface InputProps extends TextInputProps {
  ref?: Ref<TextInputInstance>;
  variant?: 'body' | 'figure';
  invalid?: boolean;
  /** A multiline input starts one line high instead of three. */
  startsShort?: boolean;
  before?: ReactNode;
  after?: ReactNode;
}

export function Input({
  variant = 'body',
  invalid,
  startsShort,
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
        // The input grows with its text, and the screen scrolls instead.
        scrollEnabled={false}
        style={[
          styles.text,
          props.multiline && styles.lines,
          props.multiline && !startsShort && styles.tall,
          { fontFamily, fontSize, color: colors.text },
        ]}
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
  tall: { minHeight: 96 },
  lines: { paddingTop: space.m, paddingBottom: space.m, textAlignVertical: 'top' },
});
