import type { PropsWithChildren, ReactElement } from 'react';

import { Column, Row } from './Layout';
import { Text } from './Text';
import { space } from '../theme/metrics';

interface Props extends PropsWithChildren {
  title: string;
  aside?: string;
}

export function Section({ title, aside, children }: Props): ReactElement {
  return (
    <Column gap="s" style={{ paddingTop: space.xs }}>
      <Row wrap justify="space-between" style={{ columnGap: space.s }}>
        <Text role="heading" variant="caption" weight="semibold" color="textMuted">
          {title}
        </Text>
        {aside !== undefined && (
          <Text variant="caption" color="textMuted">
            {aside}
          </Text>
        )}
      </Row>
      {children}
    </Column>
  );
}
