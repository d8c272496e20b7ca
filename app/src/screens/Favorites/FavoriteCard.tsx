import { useNavigation } from '@react-navigation/native';
import type { Weather } from '@turmlog/contract';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { WeekStrip } from './WeekStrip';
import { Badge } from '../../components/Badge';
import { ListCard } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { Text } from '../../components/Text';
import { TONES, VERDICT_TONES } from '../../components/tones';
import { Touchable } from '../../components/Touchable';
import { useSettings } from '../../contexts/SettingsContext';
import type { ListedFavorite } from '../../hooks/useFavorites';
import { useNow } from '../../hooks/useNow';
import { useSavedWeather } from '../../hooks/useWeather';
import { useFormat } from '../../i18n/LocaleProvider';
import { dotted } from '../../rules/dotted';
import { siteOf } from '../../rules/turbineLabels';
import { currentVerdict, currentWeather } from '../../rules/weather/current';
import { isWithinLimit } from '../../rules/weather/verdict';
import { standingWarnings, warningsCheck } from '../../rules/weather/warnings';
import { useIsCramped } from '../../theme/useIsCramped';

export function FavoriteCard({
  favorite: { turbine, isRegistered },
}: {
  favorite: ListedFavorite;
}): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isCramped = useIsCramped();
  const saved = useSavedWeather(turbine.id);
  const weather = isRegistered ? saved.data : null;
  const params = { turbineId: turbine.id };

  return (
    <ListCard>
      <Touchable onPress={() => navigation.navigate('Turbine', params)}>
        <Column gap="s" paddingX="l" paddingY="m">
          <Row align="flex-start" gap="s">
            <Column grow>
              <Text variant="heading">{turbine.name}</Text>
              <Text variant="caption" color="textMuted">
                {siteOf(turbine)}
              </Text>
            </Column>
            {weather && !isCramped && <Gust weather={weather} />}
          </Row>
          {weather && isCramped && <Gust weather={weather} />}
          {weather && <Standing weather={weather} />}
          {weather === null && (
            <Badge
              tone="unknown"
              label={t(isRegistered ? 'weather.unavailable' : 'turbine.gone')}
            />
          )}
        </Column>
      </Touchable>
      {weather && (
        <Touchable onPress={() => navigation.navigate('Forecast', params)}>
          <WeekStrip weather={weather} />
        </Touchable>
      )}
    </ListCard>
  );
}

function useCurrent(weather: Weather) {
  const now = useNow();
  const { windLimitMs } = useSettings();
  const current = currentWeather(weather, now);

  return { now, current, windLimitMs, verdict: currentVerdict(current, windLimitMs) };
}

function Gust({ weather }: { weather: Weather }): ReactElement {
  const format = useFormat();
  const { current, verdict, windLimitMs } = useCurrent(weather);

  return (
    <Text
      variant="display"
      weight="medium"
      color={isWithinLimit(verdict) ? 'text' : TONES[VERDICT_TONES[verdict]].onSurface}
    >
      {format.gust(current.gustHubMs, windLimitMs)}
      <Text variant="caption" weight="medium" color="textMuted">{` ${format.windUnit}`}</Text>
    </Text>
  );
}

function Standing({ weather }: { weather: Weather }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { now, current, verdict } = useCurrent(weather);

  return (
    <Column gap="icon">
      <Row wrap gap="xs">
        <Badge tone={VERDICT_TONES[verdict]} label={t(`verdict.${verdict}`)} />
        {standingWarnings(weather.warnings, now).length > 0 && (
          <Badge tone="caution" label={t('hazards.untitledWarning')} />
        )}
        {warningsCheck(weather.warnings, now) === 'notChecked' && (
          <Badge tone="unknown" label={t('favorites.warningsNotChecked')} />
        )}
        {current.thunder && <Badge tone="caution" label={t('forecast.obstacle.thunder')} />}
        {current.icing === 'likely' && <Badge tone="caution" label={t('forecast.obstacle.ice')} />}
      </Row>
      <Text variant="small" color="textMuted">
        {dotted(
          t('favorites.hubGust', { height: format.length(weather.hubHeightM) }),
          t(weather.hubHeightEstimated ? 'weather.estimated' : 'weather.calculated'),
          format.age(weather.snapshot.fetchedAt, now),
        )}
      </Text>
    </Column>
  );
}
