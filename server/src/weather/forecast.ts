import type { Turbine, Weather } from '@turmlog/contract';

export type Site = Pick<Turbine, 'lat' | 'lon' | 'offshore'>;

/** A reading is what a weather model says about one span of time. It knows nothing of a turbine. */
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
  /** The list has every WMO weather code that either model gives for any part of the span. */
  weatherCodes: number[];
  /** Only ICON can rule thunder out, and only if it covers the whole span. */
  hasIconCode: boolean;
}

export interface HourReading extends Reading {
  /** The time is in milliseconds since 1970. */
  startsAt: number;
}

export interface Forecast {
  current: Reading;
  /** The hours are in order and start two days back, because ice outlasts the frost. */
  hours: HourReading[];
  /** If the present gust comes from an older response, this is its time in milliseconds since 1970. */
  gustFetchedAt?: number;
}

export interface ProviderForecast extends Forecast {
  /** The value says why ICON's codes are missing, if they are. */
  iconError?: Error;
}

export interface WeatherProvider {
  source: Weather['source'];
  /** Rejects with a ProviderError. */
  fetchForecast: (site: Site) => Promise<ProviderForecast>;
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
  weatherCodes: [],
  hasIconCode: false,
};
