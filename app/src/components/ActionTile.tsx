import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Text } from './Text';
import { Touchable } from './Touchable';
import { size, space } from '../theme/metrics';
import { useIsCompactLayout } from '../theme/useIsCompactLayout';

interface Props {
  icon: IconName;
  label: string;
  onPress: () => void;
}

/** The tile is sized so that up to four fit in a row, which wraps with large text. */
export function ActionTile({ icon, label, onPress }: Props): ReactElement {
  const flexBasis = useIsCompactLayout() ? '40%' : 'auto';

  return (
    <Touchable
      aria-label={label}
      background="surface"
      border="divider"
      corners="control"
      style={{
        flexGrow: 1,
        flexBasis,
        minWidth: size.largeControl,
        minHeight: size.tile,
        alignItems: 'center',
        gap: space.xs,
      }}
      onPress={onPress}
    >
      <Icon name={icon} color="primary" size="header" />
      <Text variant="small" weight="semibold">
        {label}
      </Text>
    </Touchable>
  );
}
