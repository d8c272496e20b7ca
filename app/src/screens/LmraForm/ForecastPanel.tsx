import type { ReactElement } from 'react';

import { Panel } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { ListItemText } from '../../components/ListItemText';
import { Text } from '../../components/Text';
import { FurtherHazards, WorstHazard } from '../../components/weather/HazardLine';
import { RefreshWeather } from '../../components/weather/RefreshWeather';
import { WeatherAge } from '../../components/weather/WeatherAge';
import type { WeatherState } from '../../hooks/weather/useWeather';
import { joinDistinct } from '../../i18n/joinDistinct';
import { heightText } from '../../i18n/lmra/gusts';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { hazardTone, worstTone } from '../../rules/weather/hazards';
import { space } from '../../theme/metrics';
import type { Assessment, LmraWeather } from '../../types/lmra';

interface Props {
  assessment: Assessment;
  weatherState: WeatherState;
}

/** Shows the weather at the height of the work, judged against the limit of the activity. */
export function ForecastPanel({
  assessment: { activity, weather, limitMs },
  weatherState: { context, isLoading, refresh },
}: Props): ReactElement {
  const { t, format } = useLocalizer();

  return (
    <Panel testID="wind-panel">
      <Row paddingY="m" style={{ paddingLeft: space.l, paddingRight: space.xs }}>
        {weather ? (
          <Gust weather={weather} limitMs={limitMs} />
        ) : (
          <ListItemText
            color="onPanel"
            title={t(isLoading ? 'weather.loading' : 'weather.unavailable')}
            detail={t(
              activity === 'crane' ? 'lmra.reasons.needsCraneReading' : 'weather.unavailableHint',
            )}
          />
        )}
        <RefreshWeather color="panelAccent" busy={isLoading} onPress={refresh} />
      </Row>
      <Column background="panelRaised" gap="xs" paddingX="l" paddingY="s">
        {weather && <FurtherHazards hazards={weather.hazards} />}
        <Row wrap justify="space-between" gap="xs">
          <Text variant="caption" weight="medium" color="onPanel">
            {limitMs === null
              ? t('lmraForm.gaps.liftLimit')
              : t('lmraForm.limitIs', { limit: format.speed(limitMs) })}
          </Text>
          {context && <WeatherAge context={context} />}
        </Row>
      </Column>
    </Panel>
  );
}

function Gust({
  weather,
  limitMs,
}: {
  weather: LmraWeather;
  limitMs: number | null;
}): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { hazards } = weather;
  // A lift without a limit gets no verdict, because the gust cannot be called "below limit".
  const isJudged = limitMs !== null || hazards.length > 0;

  return (
    <Column grow gap="hair">
      <Row wrap justify="space-between" gap="xs">
        <Text variant="figure" color="onPanel">
          {format.gust(weather.gustMs, limitMs ?? Infinity)}
          <Text variant="caption" color="onPanelMuted">
            {' '}
            {format.windUnit}
          </Text>
        </Text>
        {isJudged && (
          <WorstHazard judgement={{ hazards, tone: worstTone(hazards.map(hazardTone)) }} />
        )}
      </Row>
      <Text variant="caption" color="onPanelMuted">
        {joinDistinct(t('report.gust'), heightText(weather, localizer))}
      </Text>
    </Column>
  );
}
