import type { Turbine, Weather } from '@turmlog/contract';

export type Site = Pick<Turbine, 'lat' | 'lon' | 'offshore'>;

/** What a weather model says about one span of time. It knows nothing of a turbine. */
export interface Reading {
  wind10Ms: number | null;
  wind80Ms: number | null;
  wind120Ms: number | null;
  wind180Ms: number | null;
  gust10Ms: number | null;
  windDirectionDeg: number | null;
  tempC: number | null;
  humidityPercent: number | null;
  precipMm: number | null;
  precipProb: number | null;
  visibilityM: number | null;
  /** These are all WMO weather codes that touch the span. A null means that thunder may be missed. */
  weatherCodes: (number | null)[];
}

export interface HourReading extends Reading {
  /** In milliseconds since 1970. */
  startsAt: number;
}

export interface Forecast {
  current: Reading;
  /** In order, and from two days back, because ice outlasts the frost. */
  hours: HourReading[];
}

export interface WeatherProvider {
  source: Weather['source'];
  /** Rejects with a ProviderError. */
  fetchForecast: (site: Site) => Promise<Forecast>;
}

export const UNKNOWN_READING: Reading = {
  wind10Ms: null,
  wind80Ms: null,
  wind120Ms: null,
  wind180Ms: null,
  gust10Ms: null,
  windDirectionDeg: null,
  tempC: null,
  humidityPercent: null,
  precipMm: null,
  precipProb: null,
  visibilityM: null,
  weatherCodes: [null],
};
