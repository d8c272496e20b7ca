import type { ReactElement } from 'react';

import { Icon } from '../../components/Icon';
import { Column } from '../../components/Layout';
import { useColors } from '../../theme/colors';
import { radius } from '../../theme/metrics';

const DIAMETER = 32;

/** Not the usual blue dot, which would look like a turbine. */
export function OwnPositionPin(): ReactElement {
  const { onPanel } = useColors();

  return (
    <Column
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
      <Icon name="account-hard-hat" color="onPanel" size="inline" />
    </Column>
  );
}
