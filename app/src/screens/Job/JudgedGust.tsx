import { GROUND_WIND_HEIGHT_M } from '@turmlog/contract';
import type { ReactElement } from 'react';

import { IconLine } from '../../components/IconLine';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { gustTone, TONES } from '../../components/tones';
import { FurtherHazards, ICON_LINE_INDENT, WorstHazard } from '../../components/weather/HazardLine';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { heightBasis } from '../../i18n/weatherTexts';
import { judgeNow } from '../../rules/weather/judge';
import { activityOf } from '../../rules/weather/work';
import type { Job } from '../../types/job';
import type { WeatherContext } from '../../types/weather';

interface Props {
  job: Job;
  context: WeatherContext;
  hasLimit: boolean;
}

export function JudgedGust({ job, context, hasLimit }: Props): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { weather, height, limitMs } = context;
  const judgement = judgeNow(context);
  const tone = gustTone(judgement);
  const label =
    height === 'hub'
      ? t('weather.gustAtHub', { height: format.length(weather.hubHeightM) })
      : t('weather.gustAt', { height: format.length(GROUND_WIND_HEIGHT_M) });

  return (
    <Column gap="xs" paddingX="l" paddingY="m">
      <Text variant="caption" weight="medium" color="onPanelMuted">
        {joinDistinct(label, heightBasis(context, localizer))}
      </Text>
      <Row wrap justify="space-between" gap="xs">
        <Row align="baseline" gap="xs">
          <Text variant="reading" color={tone ? TONES[tone].onPanel : 'onPanel'}>
            {format.gust(judgement.gustMs, limitMs)}
          </Text>
          <Text variant="caption" weight="medium" color="onPanelMuted">
            {format.windUnit}
          </Text>
        </Row>
        <Column style={{ maxWidth: '100%' }}>
          {hasLimit || judgement.hazards.length > 0 ? (
            <WorstHazard judgement={judgement} />
          ) : (
            <IconLine icon={TONES.unknown.icon} color="onPanelMuted" weight="semibold">
              {t('windows.notJudged')}
            </IconLine>
          )}
          <Text variant="caption" color="onPanelMuted" style={ICON_LINE_INDENT}>
            {t(`activities.${activityOf(job)}`)}
          </Text>
          <Text variant="caption" color="onPanelMuted" style={ICON_LINE_INDENT}>
            {hasLimit
              ? t('forecast.limit', { limit: format.speed(limitMs) })
              : t('windows.noPlan.noLimit')}
          </Text>
        </Column>
      </Row>
      <FurtherHazards hazards={judgement.hazards} />
    </Column>
  );
}
