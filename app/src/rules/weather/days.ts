import type { ForecastHour, Weather } from '@turmlog/contract';

import { FREE_FORECAST_DAYS } from '../access';
import { berlinDay, berlinHour, dayAfter } from '../berlin';

/** Further ahead than this, a forecast is a trend and no basis for a plan. */
export const PLANNING_DAYS = 7;

export interface ForecastDay {
  date: string;
  /** A day has 24 hours, or 23 or 25 when the clocks change. */
  hours: ForecastHour[];
  isTrend: boolean;
}

export interface ForecastDays {
  open: ForecastDay[];
  /** Days behind the paywall have only their dates, so that no screen can show their weather. */
  lockedDates: string[];
}

/** Groups the forecast's hours into days in Berlin, from today on. */
export function forecastDays(weather: Weather, today: string, maySeeAll: boolean): ForecastDays {
  const firstTrendDay = dayAfter(berlinDay(weather.snapshot.fetchedAt), PLANNING_DAYS);
  const firstLockedDay = dayAfter(today, FREE_FORECAST_DAYS);
  const isOpen = ({ date }: ForecastDay) => maySeeAll || date < firstLockedDay;

  const allDays: ForecastDay[] = [];
  for (const hour of weather.hours) {
    const last = allDays.at(-1);

    // Working out a date is slow on a phone, so it is done only for the first hour of each day.
    if (last && berlinHour(hour.time) !== 0) {
      last.hours.push(hour);
    } else {
      const date = berlinDay(hour.time);
      allDays.push({ date, hours: [hour], isTrend: date >= firstTrendDay });
    }
  }
  const days = allDays.filter(({ date }) => date >= today);

  return {
    open: days.filter(isOpen),
    lockedDates: days.filter((day) => !isOpen(day)).map((day) => day.date),
  };
}
