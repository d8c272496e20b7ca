import type { ReactElement } from 'react';
import { Pressable, type PressableProps, type ViewProps } from 'react-native';

import { type ColorName, useColors } from '../theme/colors';
import { radius, size } from '../theme/metrics';

const PRESSED_OPACITY = 0.65;

interface Props extends Omit<PressableProps, 'style'> {
  background?: ColorName;
  border?: ColorName;
  corners?: keyof typeof radius;
  style?: ViewProps['style'];
}

/** Whatever can be tapped: large enough for a glove, and visibly pressed. */
export function Touchable({ background, border, corners, style, ...props }: Props): ReactElement {
  const colors = useColors();

  return (
    <Pressable
      role="button"
      style={({ pressed }) => [
        { minHeight: size.target, minWidth: size.target, justifyContent: 'center' },
        background && { backgroundColor: colors[background] },
        border && { borderColor: colors[border], borderWidth: border === 'divider' ? 1 : 1.5 },
        corners && { borderRadius: radius[corners] },
        style,
        pressed && { opacity: PRESSED_OPACITY },
      ]}
      {...props}
    />
  );
}
