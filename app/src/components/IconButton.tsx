import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Spinner } from './Spinner';
import { Touchable } from './Touchable';
import type { ColorName } from '../theme/colors';

const DISABLED_OPACITY = 0.35;

interface Props {
  icon: IconName;
  label: string;
  color?: ColorName;
  background?: ColorName;
  disabled?: boolean;
  busy?: boolean;
  repeatable?: boolean;
  onPress: () => void;
}

export function IconButton({
  icon,
  label,
  color,
  background,
  disabled = false,
  busy = false,
  repeatable,
  onPress,
}: Props): ReactElement {
  return (
    <Touchable
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      background={background}
      corners="control"
      style={[{ alignItems: 'center' }, disabled && { opacity: DISABLED_OPACITY }]}
      repeatable={repeatable}
      onPress={onPress}
    >
      {busy ? <Spinner color={color} /> : <Icon name={icon} color={color} size="header" />}
    </Touchable>
  );
}
