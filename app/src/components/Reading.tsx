import type { ReactElement } from 'react';

import { Column, Row } from './Layout';
import { Text } from './Text';
import type { ColorName } from '../theme/colors';

/** More characters than this do not fit a small phone at full size. */
const LONGEST_AT_FULL_SIZE = 6;

export interface ReadingProps {
  label: string;
  value: string;
  unit: string;
  color?: ColorName;
}

/** The one large figure of a panel. */
export function Reading({ label, value, unit, color = 'onPanel' }: ReadingProps): ReactElement {
  return (
    <Column accessible aria-label={`${label}: ${value} ${unit}`} style={{ flexShrink: 1 }}>
      <Text variant="caption" weight="medium" color="onPanelMuted">
        {label}
      </Text>
      <Row wrap align="baseline" gap="icon">
        <Text variant={value.length > LONGEST_AT_FULL_SIZE ? 'display' : 'reading'} color={color}>
          {value}
        </Text>
        <Text variant="heading" weight="medium" color="onPanelMuted">
          {unit}
        </Text>
      </Row>
    </Column>
  );
}
