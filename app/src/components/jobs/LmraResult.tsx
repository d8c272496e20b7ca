import type { PropsWithChildren, ReactElement } from 'react';

import { resultText } from '../../i18n/lmra/result';
import { useWording } from '../../i18n/LocaleProvider';
import { size } from '../../theme/metrics';
import type { LmraOutcome } from '../../types/lmra';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { lmraTone, TONES } from '../tones';

/** A result never shows without its activity and time. */
export function LmraResult({
  lmra,
  now,
  children,
}: PropsWithChildren<{ lmra: LmraOutcome; now: Date }>): ReactElement {
  const { title, detail } = resultText(lmra, now, useWording());
  const { icon, background, color } = TONES[lmraTone(lmra, now)];

  return (
    <Row
      background={background}
      gap="s"
      paddingX="l"
      paddingY="s"
      style={{ minHeight: size.control }}
    >
      <Icon name={icon} color={color} />
      <Column grow>
        <Text variant="caption" weight="semibold" color={color}>
          {title}
        </Text>
        <Text variant="small" weight="regular" color={color}>
          {detail}
        </Text>
      </Column>
      {children}
    </Row>
  );
}
