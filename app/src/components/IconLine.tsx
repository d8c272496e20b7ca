import type { ComponentProps, ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Row } from './Layout';
import { Text } from './Text';

/** Shows an icon followed by a short text of the same colour. */
export function IconLine({
  icon,
  ...text
}: ComponentProps<typeof Text> & { icon: IconName }): ReactElement {
  return (
    <Row gap="icon" style={{ flexShrink: 1 }}>
      <Icon name={icon} color={text.color} size="inline" />
      <Text variant="caption" weight="medium" {...text} />
    </Row>
  );
}
