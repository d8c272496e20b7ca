import type { ReactElement } from 'react';

import { Text } from './Text';

export function SmallPrint({ children }: { children: string }): ReactElement {
  return (
    <Text variant="small" weight="regular" color="textMuted" align="center">
      {children}
    </Text>
  );
}
