import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

import { type ColorName, useColors } from '../theme/colors';
import { type Space, space } from '../theme/metrics';

export interface LayoutProps extends ViewProps {
  gap?: Space;
  padding?: Space;
  paddingX?: Space;
  paddingY?: Space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  background?: ColorName;
  /** A growing view takes the remaining space in its parent. */
  grow?: boolean;
}

export function Column({
  gap,
  padding,
  paddingX = padding,
  paddingY = padding,
  align,
  justify,
  background,
  grow,
  style,
  ...props
}: LayoutProps): ReactElement {
  const colors = useColors();
  const layout: ViewStyle = {
    gap: gap && space[gap],
    paddingHorizontal: paddingX && space[paddingX],
    paddingVertical: paddingY && space[paddingY],
    alignItems: align,
    justifyContent: justify,
    backgroundColor: background && colors[background],
  };

  return <View style={[layout, grow && { flex: 1 }, style]} {...props} />;
}

export function Row({ wrap, style, ...props }: LayoutProps & { wrap?: boolean }): ReactElement {
  const direction: ViewStyle = { flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' };

  return <Column align="center" style={[direction, style]} {...props} />;
}

export function Divider({ color = 'divider' }: { color?: ColorName }): ReactElement {
  return <Column background={color} style={{ height: 1 }} />;
}
