import { GROUND_WIND_HEIGHT_M } from '@turmlog/contract';
import type { ReactElement } from 'react';

import { Text } from '../../components/Text';
import { joinDistinct } from '../../i18n/joinDistinct';
import { useLocalizer } from '../../i18n/LocaleProvider';
import { heightBasis, weatherAge } from '../../i18n/weatherTexts';
import type { WeatherContext } from '../../types/weather';

/** Shows the height and the age of the forecast, which accompany every wind figure. */
export function ForecastCaption({ context }: { context: WeatherContext }): ReactElement {
  const localizer = useLocalizer();
  const { t, format } = localizer;
  const { weather, height } = context;

  return (
    <Text variant="caption" color="onPanelMuted">
      {joinDistinct(
        height === 'hub'
          ? t('weather.atHub', { height: format.length(weather.hubHeightM) })
          : t('weather.atHeight', { height: format.length(GROUND_WIND_HEIGHT_M) }),
        heightBasis(context, localizer),
        weatherAge(context, format),
      )}
    </Text>
  );
}
