import { useMemo } from 'react';

import { berlinDay } from '../../rules/berlin';
import { type ForecastDays, forecastDays } from '../../rules/weather/days';
import { serverTime } from '../../rules/weather/freshness';
import type { WeatherContext } from '../../types/weather';
import { useAccess } from '../billing/useEntitlement';

/** Returns the days that this user may see, and the dates of the others. */
export function useForecastDays({
  weather,
  now,
}: WeatherContext): ForecastDays & { today: string } {
  const today = berlinDay(serverTime(weather, now));
  const { isAllowed } = useAccess('forecast');

  return useMemo(
    () => ({ today, ...forecastDays(weather, today, isAllowed) }),
    [weather, today, isAllowed],
  );
}
