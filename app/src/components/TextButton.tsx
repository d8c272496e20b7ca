import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';
import { Touchable } from './Touchable';
import type { ColorName } from '../theme/colors';

interface Props {
  label: string;
  icon?: IconName;
  color?: ColorName;
  onPress: () => void;
}

export function TextButton({ label, icon, color = 'primary', onPress }: Props): ReactElement {
  return (
    <Touchable aria-label={label} style={{ maxWidth: '100%' }} onPress={onPress}>
      <Row gap="icon" justify="center">
        {icon && <Icon name={icon} color={color} />}
        <Text variant="caption" weight="semibold" color={color}>
          {label}
        </Text>
      </Row>
    </Touchable>
  );
}
