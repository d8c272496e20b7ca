import type { Weather } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { IconLine } from '../../components/IconLine';
import { Column, Row } from '../../components/Layout';
import { RefreshWeather } from '../../components/weather/RefreshWeather';
import { useFormat } from '../../i18n/LocaleProvider';
import { currentVerdict, currentWeather, limitCrossing } from '../../rules/weather/current';
import { space } from '../../theme/metrics';

const AGE_TEXTS = {
  fresh: 'weather.fetched',
  savedForecast: 'weather.savedForecast',
  none: 'weather.tooOld',
} as const;

interface Props {
  weather: Weather;
  limitMs: number;
  now: Date;
  isLoading: boolean;
  onRefresh: () => void;
}

/** How old the figures are, and for how long they will stay within the limit. */
export function Outlook({ weather, limitMs, now, isLoading, onRefresh }: Props): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const current = currentWeather(weather, now);
  const isAbove = currentVerdict(current, limitMs) === 'above';
  const crossing = isAbove ? null : limitCrossing(weather, limitMs, now);

  return (
    <Row gap="l">
      <Column grow gap="s">
        {crossing !== null && (
          <IconLine icon="alert" color="panelCaution">
            {t('weather.crossing', { time: format.time(crossing) })}
          </IconLine>
        )}
        <IconLine icon="update" color={current.basis === 'fresh' ? 'onPanelMuted' : 'panelCaution'}>
          {t(AGE_TEXTS[current.basis], { age: format.age(weather.snapshot.fetchedAt, now) })}
        </IconLine>
      </Column>
      <Column style={{ margin: -space.m }}>
        <RefreshWeather color="panelAccent" busy={isLoading} onPress={onRefresh} />
      </Column>
    </Row>
  );
}
