import type { PropsWithChildren, ReactElement, ReactNode } from 'react';

import { Column, Row } from './Layout';
import { Text } from './Text';
import { space } from '../theme/metrics';

interface Props extends PropsWithChildren {
  title: string;
  aside?: string;
  /** The action is a text button at the end of the heading's row. */
  action?: ReactNode;
}

export function Section({ title, aside, action, children }: Props): ReactElement {
  return (
    <Column gap="s" style={{ paddingTop: space.xs }}>
      <Row wrap justify="space-between" style={{ columnGap: space.s }}>
        <Text role="heading" variant="caption" weight="semibold" color="textMuted">
          {title}
        </Text>
        <Row gap="m">
          {aside !== undefined && (
            <Text variant="caption" color="textMuted">
              {aside}
            </Text>
          )}
          {action}
        </Row>
      </Row>
      {children}
    </Column>
  );
}
