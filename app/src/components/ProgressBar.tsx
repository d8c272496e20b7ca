import type { ReactElement } from 'react';

import { Column } from './Layout';
import { Text } from './Text';
import { radius } from '../theme/metrics';

const HEIGHT = 10;

export function ProgressBar({ share, label }: { share: number; label: string }): ReactElement {
  const percent = Math.round(share * 100);

  return (
    <Column
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      gap="s"
    >
      <Column background="surfaceMuted" style={{ borderRadius: radius.bar, overflow: 'hidden' }}>
        <Column background="primary" style={{ height: HEIGHT, width: `${percent}%` }} />
      </Column>
      <Text variant="caption" color="textMuted">
        {label}
      </Text>
    </Column>
  );
}
