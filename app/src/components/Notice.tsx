import type { PropsWithChildren, ReactElement } from 'react';

import { Icon, type IconName } from './Icon';
import { Column, Row } from './Layout';
import { Text } from './Text';
import { TextButton } from './TextButton';
import { TONES } from './tones';
import { radius, space } from '../theme/metrics';
import type { Tone } from '../types/tone';

interface Props extends PropsWithChildren {
  tone: Tone;
  icon?: IconName;
  title: string;
  detail?: string;
  action?: { label: string; onPress: () => void };
}

export function Notice({ tone, icon, title, detail, action, children }: Props): ReactElement {
  const { background, color, icon: toneIcon } = TONES[tone];

  return (
    <Row
      background={background}
      align="flex-start"
      gap="s"
      padding="m"
      style={{ borderRadius: radius.control }}
    >
      <Icon name={icon ?? toneIcon} color={color} />
      <Column grow gap="hair">
        <Text variant="caption" weight="semibold" color={color}>
          {title}
        </Text>
        {detail !== undefined && (
          <Text variant="caption" color={color}>
            {detail}
          </Text>
        )}
        {children}
        {action && (
          <Row style={{ marginBottom: -space.m }}>
            <TextButton {...action} />
          </Row>
        )}
      </Column>
    </Row>
  );
}
