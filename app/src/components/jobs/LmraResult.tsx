import type { PropsWithChildren, ReactElement } from 'react';

import { resultText } from '../../i18n/lmra/result';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { uncheckedStatus, type LmraStatus } from '../../rules/lmra/status';
import { size } from '../../theme/metrics';
import type { LmraOutcome } from '../../types/lmra';
import { Icon } from '../Icon';
import { Column, Row } from '../Layout';
import { Text } from '../Text';
import { TONES } from '../tones';

interface Props extends PropsWithChildren {
  lmra: LmraOutcome;
  status?: LmraStatus;
  now: Date;
}

/** Shows an LMRA's result, always together with its activity and time. */
export function LmraResult({
  lmra,
  status = uncheckedStatus(lmra),
  now,
  children,
}: Props): ReactElement {
  const { title, detail, cautions } = resultText(lmra, status, now, useLocalizer());
  const { icon, background, color } = TONES[status.tone];

  return (
    <Row
      testID="lmra-result"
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
        {cautions.map((caution) => (
          <Text key={caution} variant="small" weight="semibold" color={color}>
            {caution}
          </Text>
        ))}
      </Column>
      {children}
    </Row>
  );
}
