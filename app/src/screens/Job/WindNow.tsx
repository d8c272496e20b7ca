import { useNavigation } from '@react-navigation/native';
import { GROUND_WIND_HEIGHT_M } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Panel } from '../../components/Card';
import { IconLine } from '../../components/IconLine';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { gustTone, TONES } from '../../components/tones';
import { Touchable } from '../../components/Touchable';
import { FurtherHazards, ICON_LINE_INDENT, WorstHazard } from '../../components/weather/HazardLine';
import { RefreshWeather } from '../../components/weather/RefreshWeather';
import { WeatherAge } from '../../components/weather/WeatherAge';
import { WeatherCredit } from '../../components/weather/WeatherCredit';
import { useLinks } from '../../hooks/common/useLinks';
import { useWeather } from '../../hooks/weather/useWeather';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { heightBasis } from '../../i18n/weatherTexts';
import { judgeNow } from '../../rules/weather/judge';
import { activityOf } from '../../rules/weather/work';
import { space } from '../../theme/metrics';
import type { Job } from '../../types/job';
import type { WeatherContext } from '../../types/weather';

/** The placeholder is about as tall as the panel, so that little moves when the weather arrives. */
const PLACEHOLDER_HEIGHT = 160;

/** Shows the wind at the job's turbine, judged for its activity. A tap opens the forecast for it. */
export function WindNow({ job }: { job: Job }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { openWebPage } = useLinks();
  const work = { activity: job.activity, liftLimitMs: job.liftLimitMs };
  const { context, hasLimit, isLoading, refresh } = useWeather(job.turbine.id, work);
  const refreshButton = <RefreshWeather color="panelAccent" busy={isLoading} onPress={refresh} />;

  if (context === null) {
    return (
      <Panel
        testID="job-wind"
        justify="center"
        padding="l"
        style={{ minHeight: PLACEHOLDER_HEIGHT }}
      >
        <Row gap="s">
          <Column grow gap="xs">
            <Text variant="label" color="onPanel">
              {t(isLoading ? 'weather.loading' : 'weather.unavailable')}
            </Text>
            {!isLoading && (
              <Text variant="caption" color="onPanelMuted">
                {t('weather.unavailableHint')}
              </Text>
            )}
          </Column>
          {refreshButton}
        </Row>
      </Panel>
    );
  }

  return (
    <Column>
      <Panel testID="job-wind">
        <Touchable
          accessibilityHint={t('forecast.title')}
          onPress={() => navigation.navigate('Forecast', { turbineId: job.turbine.id, work })}
        >
          <JudgedGust job={job} context={context} hasLimit={hasLimit} />
        </Touchable>
        <Row
          background="panelRaised"
          justify="space-between"
          style={{ paddingLeft: space.l, paddingRight: space.xs }}
        >
          <WeatherAge context={context} />
          {refreshButton}
        </Row>
      </Panel>
      <WeatherCredit source={context.weather.source} onOpen={openWebPage} />
    </Column>
  );
}

interface GustProps {
  job: Job;
  context: WeatherContext;
  hasLimit: boolean;
}

function JudgedGust({ job, context, hasLimit }: GustProps): ReactElement {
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
