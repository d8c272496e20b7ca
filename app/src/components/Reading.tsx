import type { ReactElement } from 'react';

import { Column, Row } from './Layout';
import { Text } from './Text';
import type { ColorName } from '../theme/colors';

/** A value with more characters is set smaller, so that it fits a small phone. */
const MAX_FULL_SIZE_LENGTH = 6;

export interface ReadingProps {
  label: string;
  value: string;
  unit: string;
  color?: ColorName;
}

/** Shows the main figure of a panel in large type, with its label and unit. */
export function Reading({ label, value, unit, color = 'onPanel' }: ReadingProps): ReactElement {
  return (
    <Column accessible aria-label={`${label}: ${value} ${unit}`} style={{ flexShrink: 1 }}>
      <Text variant="caption" weight="medium" color="onPanelMuted">
        {label}
      </Text>
      <Row wrap align="baseline" gap="icon">
        <Text variant={value.length > MAX_FULL_SIZE_LENGTH ? 'display' : 'reading'} color={color}>
          {value}
        </Text>
        <Text variant="heading" weight="medium" color="onPanelMuted">
          {unit}
        </Text>
      </Row>
    </Column>
  );
}
