import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { useColors } from '../theme/colors';
import { radius } from '../theme/metrics';

const DIAMETER = 32;

/**
 * Marks a landmark on a map. The pin is navy, because a blue dot would look like a turbine or a
 * place.
 */
export function IconPin({ icon }: { icon: IconName }): ReactElement {
  const { onPanel } = useColors();

  return (
    <Column
      collapsable={false}
      background="panel"
      align="center"
      justify="center"
      style={{
        width: DIAMETER,
        height: DIAMETER,
        borderRadius: radius.full,
        borderWidth: 2,
        borderColor: onPanel,
      }}
    >
      <Icon name={icon} color="onPanel" size="inline" />
    </Column>
  );
}
