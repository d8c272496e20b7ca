import type { ReactElement } from 'react';

import { Icon } from '../../components/Icon';
import { StopReasons } from '../../components/jobs/StopReasons';
import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TONES } from '../../components/tones';
import { resultText } from '../../i18n/lmra/result';
import { useLocalizer } from '../../i18n/LocaleProvider';
import type { LmraStatus } from '../../rules/lmra/status';
import type { Lmra } from '../../types/lmra';

interface Props {
  lmra: Lmra;
  status: LmraStatus;
  now: Date;
}

export function Banner({ lmra, status, now }: Props): ReactElement {
  const { title, detail, cautions } = resultText(lmra, status, now, useLocalizer());
  const { icon, background, color } = TONES[status.tone];

  return (
    <Column testID="lmra-banner" background={background} gap="m" padding="l">
      <Icon name={icon} color={color} size="hero" />
      <Column gap="xs">
        <Text role="alert" variant="title" color={color}>
          {title}
        </Text>
        <Text variant="caption" weight="medium" color={color}>
          {detail}
        </Text>
      </Column>
      <StopReasons assessment={lmra} />
      {cautions.map((caution) => (
        <Text key={caution} variant="label" color={color}>
          {caution}
        </Text>
      ))}
    </Column>
  );
}
