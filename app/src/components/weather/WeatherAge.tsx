import type { ReactElement } from 'react';

import { useLocalizer } from '../../i18n/LocaleProvider';
import { weatherAge } from '../../i18n/weatherTexts';
import { isFresh, serverTime } from '../../rules/weather/freshness';
import { isInHour } from '../../rules/weather/judge';
import type { WeatherContext } from '../../types/weather';
import { IconLine } from '../IconLine';

/** Shows the age of the current weather figures, in colours for the navy panel. */
export function WeatherAge({ context }: { context: WeatherContext }): ReactElement {
  const { t, format } = useLocalizer();
  const { weather, now } = context;
  const age = weatherAge(context, format);

  return (
    <IconLine icon="update" color={isFresh(weather, now) ? 'onPanelMuted' : 'panelCaution'}>
      {t(`weather.${textKey(context)}`, { age })}
    </IconLine>
  );
}

function textKey({ weather, now }: WeatherContext) {
  if (isFresh(weather, now)) return 'fetched';
  if (weather.hubHeightChanged) return 'hubHeightChanged';

  const time = serverTime(weather, now);
  return weather.hours.some((hour) => isInHour(hour, time)) ? 'cachedForecast' : 'tooOld';
}
