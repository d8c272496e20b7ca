import type { ReactElement } from 'react';
import { Text as NativeText, type TextProps } from 'react-native';

import { type ColorName, useColors } from '../theme/colors';
import { fonts, textStyles } from '../theme/typography';

/**
 * Text scales with the user's font size up to this size, so that a large figure still fits its
 * line.
 */
const MAX_SCALED_FONT_SIZE = 40;

interface Props extends TextProps {
  variant?: keyof typeof textStyles;
  weight?: keyof typeof fonts;
  color?: ColorName;
  align?: 'center' | 'right';
  /** A growing text takes the remaining width of its row. */
  grow?: boolean;
}

export function Text({
  variant = 'body',
  weight,
  color = 'text',
  align,
  grow,
  style,
  ...props
}: Props): ReactElement {
  const colors = useColors();
  const base = textStyles[variant];

  return (
    <NativeText
      maxFontSizeMultiplier={Math.max(1, MAX_SCALED_FONT_SIZE / base.fontSize)}
      style={[
        base,
        { color: colors[color], textAlign: align, flexShrink: 1 },
        weight && { fontFamily: fonts[weight] },
        grow && { flex: 1 },
        style,
      ]}
      {...props}
    />
  );
}
