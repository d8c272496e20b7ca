import type { Conditions } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconLine } from '../../components/IconLine';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TONES, VERDICT_TONES } from '../../components/tones';
import { useSettings } from '../../contexts/SettingsContext';
import { useFormat } from '../../i18n/LocaleProvider';
import type { Verdict } from '../../types/wind';

interface Props {
  /** When the hour starts, or "now". */
  time: string;
  conditions: Conditions;
  verdict: Verdict;
}

export function HourRow({ time, conditions, verdict }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { windLimitMs } = useSettings();
  const tone = TONES[VERDICT_TONES[verdict]];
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
        <IconLine icon={tone.icon} color={tone.onSurface}>
          {t(`verdict.${verdict}`)}
        </IconLine>
        {conditions.thunder && (
          <IconLine icon="weather-lightning" color="stop">
            {t('forecast.obstacle.thunder')}
          </IconLine>
        )}
        {conditions.icing === 'likely' && (
          <IconLine icon="snowflake" color="caution">
            {t('hazards.icing.likely')}
          </IconLine>
        )}
      </Column>
      <Text variant="label">
        {format.gust(conditions.gustHubMs, windLimitMs)}
        <Text variant="caption" color="textMuted">{` ${format.windUnit}`}</Text>
      </Text>
    </Row>
  );
}
