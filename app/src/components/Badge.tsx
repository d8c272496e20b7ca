import type { ReactElement } from 'react';

import { IconLine } from './IconLine';
import { Row } from './Layout';
import { TONES } from './tones';
import { radius, size } from '../theme/metrics';
import type { Tone } from '../types/tone';

export function Badge({ tone, label }: { tone: Tone; label: string }): ReactElement {
  const { icon, background, color } = TONES[tone];

  return (
    <Row
      background={background}
      paddingX="s"
      style={{
        alignSelf: 'flex-start',
        maxWidth: '100%',
        minHeight: size.badge,
        borderRadius: radius.badge,
      }}
    >
      <IconLine icon={icon} color={color}>
        {label}
      </IconLine>
    </Row>
  );
}
