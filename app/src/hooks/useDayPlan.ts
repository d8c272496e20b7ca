import { useNow } from './useNow';
import { useSettings } from '../contexts/SettingsContext';
import type { ForecastDay } from '../rules/weather/days';
import { type DayPlan, planDay } from '../rules/weather/windows';

export function useDayPlan(day: ForecastDay): DayPlan {
  return planDay(day, useSettings().windLimitMs, useNow());
}
