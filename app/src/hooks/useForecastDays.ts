import type { Weather } from '@turmlog/contract';
import { useMemo } from 'react';

import { useAccess } from './useEntitlement';
import { useNow } from './useNow';
import { berlinDay } from '../rules/berlin';
import { type ForecastDays, forecastDays } from '../rules/weather/days';

/** The days that this user may see, and the dates of the others. */
export function useForecastDays(weather: Weather): ForecastDays & { today: string } {
  const today = berlinDay(useNow());
  const { isAllowed } = useAccess('forecast');

  return useMemo(
    () => ({ today, ...forecastDays(weather, today, isAllowed) }),
    [weather, today, isAllowed],
  );
}
