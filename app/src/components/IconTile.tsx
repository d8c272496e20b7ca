import type { ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Column } from './Layout';
import { radius } from '../theme/metrics';

const SIDE = 44;

export function IconTile({ icon }: { icon: IconName }): ReactElement {
  return (
    <Column
      background="primarySoft"
      align="center"
      justify="center"
      style={{ width: SIDE, height: SIDE, borderRadius: radius.tile }}
    >
      <Icon name={icon} color="primary" size="tab" />
    </Column>
  );
}
