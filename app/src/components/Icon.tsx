import {
  MaterialDesignIcons,
  type MaterialDesignIconsIconName,
} from '@react-native-vector-icons/material-design-icons/static';
import type { ReactElement } from 'react';

import { type ColorName, useColors } from '../theme/colors';
import { iconSize } from '../theme/metrics';

export type IconName = MaterialDesignIconsIconName;

interface Props {
  name: IconName;
  color?: ColorName;
  size?: keyof typeof iconSize;
}

/** Screen readers skip the icon, so it always needs a text or a label beside it. */
export function Icon({ name, color = 'text', size = 'button' }: Props): ReactElement {
  const colors = useColors();

  return (
    <MaterialDesignIcons aria-hidden name={name} color={colors[color]} size={iconSize[size]} />
  );
}
