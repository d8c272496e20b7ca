import type { ReactElement } from 'react';

import { Column } from '../../components/Layout';
import { Text } from '../../components/Text';
import { WeatherCredit } from '../../components/weather/WeatherCredit';
import { useLinks } from '../../hooks/common/useLinks';
import { useNow } from '../../hooks/common/useNow';
import { useOldestWeather } from '../../hooks/weather/useCachedWeather';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { weatherAge } from '../../i18n/weatherTexts';

/** Gives the age and the provider of the oldest forecast that the windows come from. */
export function OldestForecast({ turbineIds }: { turbineIds: string[] }): ReactElement | null {
  const { t, format } = useLocalizer();
  const now = useNow();
  const { openWebPage } = useLinks();
  const weather = useOldestWeather(turbineIds);
  if (weather === null) return null;

  return (
    <Column>
      <Text variant="small" color="textMuted" align="center">
        {t('weather.fetched', { age: weatherAge({ weather, now }, format) })}
      </Text>
      <WeatherCredit source={weather.source} onOpen={openWebPage} />
    </Column>
  );
}
