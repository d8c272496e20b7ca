import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { JudgedGust } from './JudgedGust';
import { Panel } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { RefreshWeather } from '../../components/weather/RefreshWeather';
import { WeatherAge } from '../../components/weather/WeatherAge';
import { WeatherCredit } from '../../components/weather/WeatherCredit';
import { useLinks } from '../../hooks/common/useLinks';
import { useWeather } from '../../hooks/weather/useWeather';
import { space } from '../../theme/metrics';
import type { Job } from '../../types/job';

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
