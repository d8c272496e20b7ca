import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Text } from '../../components/Text';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useFormat } from '../../i18n/LocaleProvider';
import { weatherAge } from '../../i18n/weatherTexts';
import type { WeatherContext } from '../../types/weather';

/** Shows the hub height and the age of the forecast, which accompany every wind figure. */
export function ForecastCaption({ context }: { context: WeatherContext }): ReactElement {
  const { t } = useTranslation();
  const format = useFormat();
  const { weather } = context;

  return (
    <Text variant="caption" color="onPanelMuted">
      {joinDistinct(
        t('weather.atHub', { height: format.length(weather.hubHeightM) }),
        t(weather.hubHeightEstimated ? 'weather.estimated' : 'weather.calculated'),
        weatherAge(context, format),
      )}
    </Text>
  );
}
