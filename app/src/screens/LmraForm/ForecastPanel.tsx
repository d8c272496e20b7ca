import type { ReactElement } from 'react';

import { Panel } from '../../components/Card';
import { IconLine } from '../../components/IconLine';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TONES, VERDICT_TONES } from '../../components/tones';
import { TwoLines } from '../../components/TwoLines';
import { RefreshWeather } from '../../components/weather/RefreshWeather';
import type { WeatherState } from '../../hooks/useWeather';
import { heightText } from '../../i18n/lmra/gusts';
import { useWording } from '../../i18n/LocaleProvider';
import { dotted } from '../../rules/dotted';
import { judgeGustOfAge } from '../../rules/weather/verdict';
import { space } from '../../theme/metrics';
import type { Assessment, LmraWeather } from '../../types/lmra';

interface Props {
  assessment: Assessment;
  weatherState: WeatherState;
  now: Date;
}

/** The forecast gust at the height of the work, against the limit of the activity. */
export function ForecastPanel({
  assessment: { activity, weather, limitMs },
  weatherState,
  now,
}: Props): ReactElement {
  const { t, format } = useWording();
  const { isLoading, refresh } = weatherState;

  return (
    <Panel>
      <Row paddingY="m" style={{ paddingLeft: space.l, paddingRight: space.xs }}>
        {weather ? (
          <Gust weather={weather} limitMs={limitMs} now={now} />
        ) : (
          <TwoLines
            color="onPanel"
            title={t(isLoading ? 'weather.loading' : 'weather.unavailable')}
            detail={t(
              activity === 'crane' ? 'lmra.reasons.needsCraneReading' : 'weather.unavailableHint',
            )}
          />
        )}
        <RefreshWeather color="panelAccent" busy={isLoading} onPress={refresh} />
      </Row>
      {limitMs !== null && (
        <Row
          wrap
          background="panelRaised"
          justify="space-between"
          gap="xs"
          paddingX="l"
          paddingY="s"
        >
          <Text variant="caption" weight="medium" color="onPanel">
            {t('lmraForm.limitIs', { limit: format.speed(limitMs) })}
          </Text>
          {weather?.limitCrossingAt && (
            <IconLine icon="alert" color="panelCaution">
              {t('lmra.crossing', { time: format.time(weather.limitCrossingAt) })}
            </IconLine>
          )}
        </Row>
      )}
    </Panel>
  );
}

function Gust({
  weather,
  limitMs,
  now,
}: {
  weather: LmraWeather;
  limitMs: number | null;
  now: Date;
}): ReactElement {
  const wording = useWording();
  const { t, format } = wording;
  const verdict =
    limitMs === null ? null : judgeGustOfAge(weather.gustMs, limitMs, weather.isFresh);
  const tone = TONES[VERDICT_TONES[verdict ?? 'unknown']];
  const oldText = weather.gustMs === null ? 'weather.tooOld' : 'weather.savedForecast';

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
        {verdict && (
          <IconLine icon={tone.icon} color={tone.onPanel}>
            {t(`verdict.${verdict}`)}
          </IconLine>
        )}
      </Row>
      <Text variant="caption" color="onPanelMuted">
        {dotted(t('report.gust'), heightText(weather, wording))}
      </Text>
      <Text variant="caption" color={weather.isFresh ? 'onPanelMuted' : 'panelCaution'}>
        {t(weather.isFresh ? 'weather.fetched' : oldText, {
          age: format.age(weather.fetchedAt, now),
        })}
      </Text>
    </Column>
  );
}
