import type { ReactElement } from 'react';

import { Icon } from '../../components/Icon';
import { StopReasons } from '../../components/jobs/StopReasons';
import { Column } from '../../components/Layout';
import { Notice } from '../../components/Notice';
import { Text } from '../../components/Text';
import { lmraTone, TONES } from '../../components/tones';
import { resultText } from '../../i18n/lmra/result';
import { useWording } from '../../i18n/LocaleProvider';
import { isPast } from '../../rules/lmra/conclude';
import type { Lmra } from '../../types/lmra';

export function Banner({ lmra, now }: { lmra: Lmra; now: Date }): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const { title, detail } = resultText(lmra, now, wording);
  const { icon, background, color } = TONES[lmraTone(lmra, now)];
  const crossingAt =
    lmra.result === 'go' && !isPast(lmra, now) ? lmra.weather?.limitCrossingAt : null;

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
      {crossingAt && (
        <Notice tone="caution" title={t('lmra.crossing', { time: format.time(crossingAt) })} />
      )}
    </Column>
  );
}
