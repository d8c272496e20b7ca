import type { ReactElement } from 'react';
import { Text, type TextAnchor } from 'react-native-svg';

import { type ColorName, useColors } from '../theme/colors';
import { fonts, textStyles } from '../theme/typography';

interface Props {
  x: number;
  y: number;
  anchor?: TextAnchor;
  color: ColorName;
  children: string;
}

export function CanvasText({ anchor = 'middle', color, ...props }: Props): ReactElement {
  const colors = useColors();

  return (
    <Text
      textAnchor={anchor}
      fill={colors[color]}
      fontFamily={fonts.semibold}
      fontSize={textStyles.small.fontSize}
      {...props}
    />
  );
}
