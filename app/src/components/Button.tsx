import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Spinner } from './Spinner';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { ColorName } from '../theme/colors';
import { size } from '../theme/metrics';

interface Look {
  background: ColorName;
  color: ColorName;
  border?: ColorName;
}

const LOOKS = {
  primary: { background: 'primary', color: 'onPrimary' },
  soft: { background: 'primarySoft', color: 'primary' },
  outline: { background: 'surface', color: 'text', border: 'outline' },
  onPanel: { background: 'panelRaised', color: 'onPanel' },
} satisfies Record<string, Look>;

const DISABLED: Look = { background: 'surfaceMuted', color: 'textMuted' };

interface Props {
  label: string;
  icon?: IconName;
  variant?: keyof typeof LOOKS;
  disabled?: boolean;
  busy?: boolean;
  /** A growing button shares the width of its row with other buttons. */
  grow?: boolean;
  repeatable?: boolean;
  onPress: () => void;
}

export function Button({
  label,
  icon,
  variant = 'primary',
  disabled = false,
  busy = false,
  grow,
  repeatable,
  onPress,
}: Props): ReactElement {
  const { color, ...containerColors }: Look = disabled ? DISABLED : LOOKS[variant];

  return (
    <Touchable
      {...containerColors}
      corners="control"
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy}
      style={[{ minHeight: size.control }, grow && { flexGrow: 1 }]}
      repeatable={repeatable}
      onPress={onPress}
    >
      <Row gap="s" justify="center" paddingX="l" paddingY="s">
        {busy ? <Spinner color={color} /> : icon && <Icon name={icon} color={color} />}
        <Text variant="label" color={color} align="center">
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}
