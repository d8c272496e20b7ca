import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconLine } from '../../components/IconLine';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { HazardLine, WorstHazard } from '../../components/weather/HazardLine';
import { useFormat } from '../../i18n/LocaleProvider';
import type { Judgement } from '../../types/weather';

interface Props {
  /** `time` is the time at which the hour starts, or "now" for the current hour. */
  time: string;
  judgement: Judgement;
  limitMs: number;
  isTooDark?: boolean;
}

export function HourRow({ time, judgement, limitMs, isTooDark }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const isNow = time === 'now';

  return (
    <Row
      accessible
      role="listitem"
      background={isNow ? 'primarySoft' : 'surface'}
      gap="s"
      paddingX="l"
      paddingY="m"
    >
      <Text variant="label" weight={isNow ? 'semibold' : 'medium'} style={{ minWidth: 52 }}>
        {isNow ? t('forecast.now') : format.time(time)}
      </Text>
      <Column grow>
        <WorstHazard judgement={judgement} on="onSurface" />
        {judgement.hazards.slice(1).map((hazard) => (
          <HazardLine key={hazard.kind} hazard={hazard} on="onSurface" />
        ))}
        {isTooDark && (
          <IconLine icon="weather-night" color="textMuted">
            {t('windows.dark')}
          </IconLine>
        )}
      </Column>
      <Text variant="label">
        {format.gust(judgement.gustMs, limitMs)}
        <Text variant="caption" color="textMuted">{` ${format.windUnit}`}</Text>
      </Text>
    </Row>
  );
}
