import type { ReactElement } from 'react';

import { Icon } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

export function Hint({ children }: { children: string }): ReactElement {
  return (
    <Row align="flex-start" gap="s">
      <Icon name="information-outline" color="textMuted" />
      <Text variant="caption" color="textMuted">
        {children}
      </Text>
    </Row>
  );
}
